import { useCancelJob } from '../../../api/jobs';
import { Button, useConfirmation } from '../../../components';

export function CancelJobButton({ jobId }) {
  const confirm = useConfirmation();
  const cancelJob = useCancelJob(jobId);

  function confirmCancellation() {
    confirm({
      title: 'Cancel this job?',
      message: 'It costs nothing. Artisans will no longer see it, and any quotes are closed.',
      confirmLabel: 'Yes, cancel job',
      cancelLabel: 'Keep job',
      isDestructive: true,
      onConfirm: cancelJob.mutateAsync,
    });
  }

  return <Button label="Cancel job" variant="dangerText" onPress={confirmCancellation} />;
}
