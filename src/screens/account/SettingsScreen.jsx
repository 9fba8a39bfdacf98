import { useCurrentUser } from '../../auth/SessionContext';
import { ListRow, RowGroup, Screen } from '../../components';
import {
  findProfessionalProfile,
  isProfessionalRole,
  ROLE_OPTIONS,
  ROLES,
} from '../../utils/roles';
import { formatServiceArea, PROFESSIONAL_COPY } from '../onboarding/professionalCopy';
import { useSignOutConfirmation } from './useSignOutConfirmation';

export function SettingsScreen({ navigation }) {
  const user = useCurrentUser();
  const confirmSignOut = useSignOutConfirmation();
  const roleLabels = user.roles.map(role => ROLES[role].label).join(', ');

  function renderServiceAreaRow(kind) {
    const profile = findProfessionalProfile(user, kind);
    return (
      <ListRow
        key={kind}
        icon={ROLES[kind].icon}
        title={PROFESSIONAL_COPY[kind].profileTitle}
        subtitle={profile ? formatServiceArea(profile) : 'Not set up yet'}
        onPress={() => navigation.navigate('ServiceArea', { kind })}
      />
    );
  }

  return (
    <Screen>
      <RowGroup>
        <ListRow
          icon="account-edit-outline"
          title="Edit profile"
          subtitle="Name and phone number"
          onPress={() => navigation.navigate('EditProfile')}
        />
        {user.roles.filter(isProfessionalRole).map(renderServiceAreaRow)}
        {user.roles.length < ROLE_OPTIONS.length && (
          <ListRow
            icon="account-plus-outline"
            title="Add a role"
            subtitle={`Your roles: ${roleLabels}`}
            onPress={() => navigation.navigate('AddRole')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="lock-outline"
          tone="neutral"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow icon="logout" tone="neutral" title="Sign out" onPress={confirmSignOut} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={user.deletion_requested_at ? 'Cancel account deletion' : 'Delete account'}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </RowGroup>
    </Screen>
  );
}
