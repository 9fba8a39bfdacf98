import { useInviteOwner } from '../../api/invitations';
import { InvitationSheet } from '../team/InvitationSheet';

export function InviteOwnerSheet({ property, onClose }) {
  const invite = useInviteOwner(property.id);
  return (
    <InvitationSheet
      title="Invite the owner"
      message={`${property.owner_name} will own this property on Ulofix, and can set a spending limit or change its manager. You stay on as manager.`}
      label="Owner's email"
      hint="Check it carefully: whoever accepts becomes the owner."
      onSubmit={invite.mutateAsync}
      onClose={onClose}
    />
  );
}
