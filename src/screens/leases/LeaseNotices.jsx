import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components';
import { formatDate } from '../../utils/dates';
import { SentInvitationNotice } from '../team/SentInvitationNotice';

export function LeaseNotices({ lease }) {
  const navigation = useNavigation();
  const isAllowed = action => lease.allowed_actions.includes(action);
  const renewAction = {
    label: 'Renew',
    onPress: () => navigation.navigate('RenewLease', { leaseId: lease.id }),
  };
  return (
    <>
      {lease.is_cancelled && (
        <Notice
          tone="neutral"
          icon="cancel"
          title="This lease was cancelled"
          message="No rent is owed on it."
        />
      )}
      {isAllowed('resend_invitation') && (
        <SentInvitationNotice
          invitation={{
            id: lease.invitation_id,
            email: lease.invite_email,
            status: lease.invitation_status,
          }}
          message="Rent is tracked whether or not they accept."
          canRevoke={isAllowed('revoke_invitation')}
          revokeMessage="This cancels the lease and frees the unit. No rent will be owed on it."
        />
      )}
      {lease.is_expiring && (
        <Notice
          tone="warning"
          icon="calendar-alert-outline"
          title={`Ends on ${formatDate(lease.end_date)}`}
          message={
            isAllowed('renew')
              ? 'Renew it, or line up the next tenant.'
              : 'To stay on, ask your landlord to renew it.'
          }
          actions={isAllowed('renew') ? [renewAction] : []}
        />
      )}
    </>
  );
}
