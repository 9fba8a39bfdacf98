import { z } from 'zod';

import { useInviteOwner } from '../../api/invitations';
import { AppText, EmailField, FormSheet, useZodForm } from '../../components';
import { emailSchema } from '../../utils/schemas';

const ownerSchema = z.object({ email: emailSchema });

export function InviteOwnerSheet({ property, onClose }) {
  const form = useZodForm(ownerSchema, { email: '' });
  const invite = useInviteOwner(property.id);
  return (
    <FormSheet
      title="Invite the owner"
      form={form}
      submitLabel="Send invitation"
      successMessage="Invitation sent."
      onSubmit={invite.mutateAsync}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        {`${property.owner_name} will own this property on Ulofix, and can set a spending limit or change its manager. You stay on as manager.`}
      </AppText>
      <EmailField
        name="email"
        label="Owner's email"
        hint="Check it carefully: whoever accepts becomes the owner."
        autoComplete="off"
        submitsForm
      />
    </FormSheet>
  );
}
