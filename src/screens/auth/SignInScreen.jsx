import { z } from 'zod';

import { useSignIn } from '../../api/auth';
import { useSession } from '../../auth/SessionContext';
import { Button, EmailField, FormScreen, Intro, PasswordField, useZodForm } from '../../components';
import { emailSchema, passwordSchema } from '../../utils/schemas';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({ navigation }) {
  const { startSession } = useSession();
  const form = useZodForm(signInSchema, { email: '', password: '' });
  const signIn = useSignIn();
  return (
    <FormScreen
      form={form}
      submitLabel="Sign in"
      isGuarded={false}
      onSubmit={signIn.mutateAsync}
      onSuccess={startSession}
    >
      <Intro title="Welcome back" message="Use the email you signed up with." />
      <EmailField name="email" label="Email" nextName="password" />
      <PasswordField name="password" label="Password" submitsForm />
      <Button
        label="Forgot your password?"
        variant="text"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}
