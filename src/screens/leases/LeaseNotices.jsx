import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components';
import { formatDate } from '../../utils/dates';
import { SentInvitationNotice } from '../team/SentInvitationNotice';

export function LeaseTermNotices({ lease }) {
  const navigation = useNavigation();
  const canRenew = lease.allowed_actions.includes('renew');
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
      {lease.is_expiring && (
        <Notice
          tone="warning"
          icon="calendar-alert-outline"
          title={`Ends on ${formatDate(lease.end_date)}`}
          message={
            canRenew
              ? 'Renew it, or line up the next tenant.'
              : 'To stay on, ask your landlord to renew it.'
          }
          actions={canRenew ? [renewAction] : []}
        />
      )}
    </>
  );
}

export function TenantInvitationNotice({ lease }) {
  if (!lease.allowed_actions.includes('resend_invitation')) {
    return null;
  }
  return (
    <SentInvitationNotice
      invitation={{
        id: lease.invitation_id,
        email: lease.invite_email,
        status: lease.invitation_status,
      }}
      message="Rent is tracked whether or not they accept."
      canRevoke={lease.allowed_actions.includes('revoke_invitation')}
      revokeMessage="This cancels the lease and frees the unit. No rent will be owed on it."
    />
  );
}
