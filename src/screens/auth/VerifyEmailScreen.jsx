import { z } from 'zod';

import { useResendSignupCode, useVerifySignup } from '../../api/auth';
import { useSession } from '../../auth/SessionContext';
import { FormScreen, Intro, useZodForm } from '../../components';
import { CodeField, codeSchema, ResendCodePrompt } from './EmailCode';
import { useResumableRoute } from './resumableRoute';

const verifySchema = z.object({ code: codeSchema });

export function VerifyEmailScreen({ route }) {
  const { signupId, email } = route.params;
  const { startSession } = useSession();
  const form = useZodForm(verifySchema, { code: '' });
  const verifySignup = useVerifySignup();
  const resendCode = useResendSignupCode();
  useResumableRoute();
  return (
    <FormScreen
      form={form}
      submitLabel="Verify email"
      isGuarded={false}
      onSubmit={({ code }) => verifySignup.mutateAsync({ signup_id: signupId, code })}
      onSuccess={startSession}
    >
      <Intro title="Enter your code" message={`We sent it to ${email}.`} />
      <CodeField submitsForm />
      <ResendCodePrompt onResend={() => resendCode.mutateAsync({ signup_id: signupId })} />
    </FormScreen>
  );
}
