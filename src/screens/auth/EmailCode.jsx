import { z } from 'zod';

import { AppText, Button, Column, ErrorNotice, TextField, useToast } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';

// A pasted code can carry spaces or a hyphen.
export const codeSchema = z
  .string()
  .transform(text => text.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Enter the 6 digits from the email.'));

export function CodeField(props) {
  return (
    <TextField
      name="code"
      label="6-digit code"
      hint="It works for 10 minutes."
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}

export function ResendCodePrompt({ onResend }) {
  const toast = useToast();
  const { run, isPending, error } = useAsyncAction(async () => {
    await onResend();
    toast.showSuccess('We sent a new code.');
  });
  return (
    <Column gap="xs">
      <AppText variant="caption" align="center">
        No email? Look in your spam folder.
      </AppText>
      <Button label="Resend code" variant="text" isPending={isPending} onPress={run} />
      <ErrorNotice error={error} />
    </Column>
  );
}
