import { Button } from '../Button';
import { ErrorNotice } from '../Notice';

/** Runs `submission` (from `useAsyncAction` or `useFormSubmit`) and shows its failure above it. */
export function SubmitButton({ label, retryLabel = 'Try again', submission, ...buttonProps }) {
  const { run, isPending, error } = submission;
  const isRetry = error?.isRetryable && error.code !== 'offline';
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={isRetry ? retryLabel : label}
        isPending={isPending}
        onPress={run}
        {...buttonProps}
      />
    </>
  );
}
