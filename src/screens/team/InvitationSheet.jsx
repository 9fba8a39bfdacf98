import { z } from 'zod';

import { AppText, EmailField, FormSheet, useZodForm } from '../../components';
import { emailSchema } from '../../utils/schemas';

const invitationSchema = z.object({ email: emailSchema });

/** Asks for the address to invite, and passes `{ email }` to `onSubmit`. */
export function InvitationSheet({ message, label, hint, ...sheetProps }) {
  const form = useZodForm(invitationSchema, { email: '' });
  return (
    <FormSheet
      form={form}
      submitLabel="Send invitation"
      successMessage="Invitation sent."
      {...sheetProps}
    >
      <AppText color="textSecondary">{message}</AppText>
      <EmailField name="email" label={label} hint={hint} autoComplete="off" submitsForm />
    </FormSheet>
  );
}
