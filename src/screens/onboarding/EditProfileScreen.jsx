import { ProfileForm } from './ProfileForm';

export function EditProfileScreen({ navigation }) {
  return (
    <ProfileForm
      submitLabel="Save"
      successMessage="Profile saved."
      onSuccess={() => navigation.goBack()}
    />
  );
}
