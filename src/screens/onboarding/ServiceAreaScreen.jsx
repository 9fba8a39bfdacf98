import { useCurrentUser } from '../../auth/SessionContext';
import { findProfessionalProfile } from '../../utils/roles';
import { ServiceAreaForm } from './ServiceAreaForm';

export function ServiceAreaScreen({ navigation, route }) {
  const { kind } = route.params;
  const profile = findProfessionalProfile(useCurrentUser(), kind);
  return (
    <ServiceAreaForm
      kind={kind}
      successMessage={profile ? 'Details saved.' : 'Sent for verification.'}
      onSuccess={() => navigation.goBack()}
    />
  );
}
