import { z } from 'zod';

import { useChangePassword } from '../../api/account';
import { useSession } from '../../auth/SessionContext';
import { FormScreen, PasswordField, useZodForm } from '../../components';
import { newPasswordSchema, passwordSchema } from '../../utils/schemas';

const changePasswordSchema = z.object({
  current_password: passwordSchema,
  password: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }) {
  const { replaceSession } = useSession();
  const form = useZodForm(changePasswordSchema, { current_password: '', password: '' });
  const changePassword = useChangePassword();
  return (
    <FormScreen
      form={form}
      submitLabel="Change password"
      successMessage="Password changed."
      onSubmit={values => replaceSession(() => changePassword.mutateAsync(values))}
      onSuccess={() => navigation.goBack()}
    >
      <PasswordField name="current_password" label="Current password" nextName="password" />
      <PasswordField
        name="password"
        label="New password"
        placeholder="At least 8 characters"
        hint="You will be signed out on your other phones."
        isNew
        submitsForm
      />
    </FormScreen>
  );
}
