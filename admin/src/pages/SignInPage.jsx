import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { useZodForm } from '../../../src/components/form/useZodForm';
import { emailSchema, passwordSchema } from '../../../src/utils/schemas';
import { useSignIn } from '../api/session';
import { useSession } from '../auth/SessionProvider';
import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { Notice } from '../components/StateViews';
import { Wordmark } from '../components/Wordmark';
import { useFormSubmit } from '../hooks/useFormSubmit';

const schema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInPage() {
  const { hasExpired, startSession } = useSession();
  const signIn = useSignIn();
  const form = useZodForm(schema, { email: '', password: '' });
  const { errors, isSubmitting } = form.formState;
  const handleSubmit = useFormSubmit(form, async values => {
    const { token } = await signIn.mutateAsync(values);
    startSession(token);
  });

  return (
    <main className="sign-in">
      <Wordmark />
      <FormProvider {...form}>
        <form className="card" noValidate onSubmit={handleSubmit}>
          <h1>Sign in</h1>
          {hasExpired && <Notice tone="info" message="Your session has ended. Sign in again." />}
          <Field name="email" label="Email" type="email" autoComplete="username" />
          <Field name="password" label="Password" type="password" autoComplete="current-password" />
          {errors.root && <Notice tone="danger" message={errors.root.message} />}
          <Button type="submit" label="Sign in" variant="primary" isPending={isSubmitting} />
        </form>
      </FormProvider>
      <p className="muted">For Ulofix staff. Every decision is recorded.</p>
    </main>
  );
}
