import { z } from 'zod';

import { useCompletePasswordReset, useStartPasswordReset } from '../../api/auth';
import { useSession } from '../../auth/SessionContext';
import { FormScreen, Intro, PasswordField, useZodForm } from '../../components';
import { newPasswordSchema } from '../../utils/schemas';
import { CodeField, codeSchema, ResendCodePrompt } from './EmailCode';
import { useResumableRoute } from './resumableRoute';

const resetSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { startSession } = useSession();
  const form = useZodForm(resetSchema, { code: '', password: '' });
  const startReset = useStartPasswordReset();
  const completeReset = useCompletePasswordReset();
  useResumableRoute();
  return (
    <FormScreen
      form={form}
      submitLabel="Save and sign in"
      isGuarded={false}
      onSubmit={values => completeReset.mutateAsync({ email, ...values })}
      onSuccess={startSession}
    >
      <Intro
        title="Set a new password"
        message={`If ${email} has an account, we sent a code to it.`}
      />
      <CodeField nextName="password" />
      <PasswordField
        name="password"
        label="New password"
        placeholder="At least 8 characters"
        hint="To protect your money, withdrawals pause for 24 hours after a reset."
        isNew
        submitsForm
      />
      <ResendCodePrompt onResend={() => startReset.mutateAsync({ email })} />
    </FormScreen>
  );
}
