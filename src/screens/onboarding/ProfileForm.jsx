import { z } from 'zod';

import { useUpdateCurrentUser } from '../../api/account';
import { useCurrentUser } from '../../auth/SessionContext';
import { FormScreen, TextField, useZodForm } from '../../components';
import { formatPhoneNumber } from '../../utils/phone';
import { createTextSchema } from '../../utils/schemas';
import { NAME_CHANGE_HINT } from './professionalCopy';

const profileSchema = z.object({
  name: createTextSchema('Enter your name.', 100),
  phone: createTextSchema('Enter your phone number.', 40),
});

/** Takes the props of `FormScreen`. `children` appear above the fields. */
export function ProfileForm({ children, ...screenProps }) {
  const { name, phone, professional_profiles: profiles } = useCurrentUser();
  const isVerified = profiles.some(profile => profile.verification === 'verified');
  const form = useZodForm(profileSchema, { name, phone: formatPhoneNumber(phone) });
  const updateUser = useUpdateCurrentUser();
  return (
    <FormScreen form={form} onSubmit={updateUser.mutateAsync} {...screenProps}>
      {children}
      <TextField
        name="name"
        label="Full name"
        hint={isVerified ? NAME_CHANGE_HINT : undefined}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        nextName="phone"
      />
      <TextField
        name="phone"
        label="Phone number"
        placeholder="0803 123 4567"
        hint="Shown only to people on your paid jobs and orders, your leases or your team."
        inputMode="tel"
        autoComplete="tel"
        submitsForm
      />
    </FormScreen>
  );
}
