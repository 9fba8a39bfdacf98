import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '../../auth/SessionContext';
import { Notice } from '../../components';

export function PendingDeletionNotice() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (!user.deletion_requested_at) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title="Your account is due to be deleted"
      message="You cannot start new jobs, requests or quotes unless you cancel the deletion."
      actions={[
        { label: 'Review deletion', onPress: () => navigation.navigate('AccountDeletion') },
      ]}
    />
  );
}
