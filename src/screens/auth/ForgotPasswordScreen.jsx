import { z } from 'zod';

import { useStartPasswordReset } from '../../api/auth';
import { EmailField, FormScreen, Intro, useZodForm } from '../../components';
import { emailSchema } from '../../utils/schemas';

const forgotPasswordSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ navigation, route }) {
  const form = useZodForm(forgotPasswordSchema, { email: route.params.email });
  const startReset = useStartPasswordReset();
  return (
    <FormScreen
      form={form}
      submitLabel="Send code"
      isGuarded={false}
      onSubmit={startReset.mutateAsync}
      onSuccess={(_result, { email }) => navigation.navigate('ResetPassword', { email })}
    >
      <Intro title="Get a reset code" message="We will email you a code to set a new password." />
      <EmailField name="email" label="Email" submitsForm />
    </FormScreen>
  );
}
