import { useResendInvitation, useRevokeInvitation } from '../../api/invitations';
import { Notice, useConfirmation, useToast } from '../../components';

/** A pending or declined invitation, as its sender sees it. It needs `id`, `email` and `status`. */
export function SentInvitationNotice({
  invitation: { id, email, status },
  message,
  canRevoke = true,
  revokeMessage = `${email} will no longer be able to accept it.`,
}) {
  const confirm = useConfirmation();
  const toast = useToast();
  const resend = useResendInvitation(id);
  const revoke = useRevokeInvitation(id);
  const isDeclined = status === 'declined';

  const resendAction = {
    label: 'Resend',
    isPending: resend.isPending,
    onPress: () =>
      resend.mutate(undefined, {
        onSuccess: () => toast.showSuccess('Invitation sent again.'),
        onError: toast.showError,
      }),
  };
  const revokeAction = {
    label: 'Revoke',
    variant: 'dangerText',
    onPress: () =>
      confirm({
        title: 'Revoke this invitation?',
        message: revokeMessage,
        confirmLabel: 'Revoke invitation',
        isDestructive: true,
        onConfirm: revoke.mutateAsync,
      }),
  };

  return (
    <Notice
      tone={isDeclined ? 'warning' : 'info'}
      icon={isDeclined ? 'email-remove-outline' : 'email-fast-outline'}
      title={isDeclined ? 'Invitation declined' : 'Waiting for an answer'}
      message={`${email}\n${message}`}
      actions={canRevoke ? [resendAction, revokeAction] : [resendAction]}
    />
  );
}
