import { z } from 'zod';

import { useJob, useRequestAdvance } from '../../api/jobs';
import {
  Amount,
  AmountField,
  AppText,
  Card,
  FormScreen,
  Notice,
  QueryGate,
  Row,
  Screen,
  Section,
  StatusPill,
  useZodForm,
} from '../../components';
import { formatDateTime } from '../../utils/dates';
import { formatNaira } from '../../utils/money';
import { createAmountSchema } from '../../utils/schemas';
import { ADVANCE_STATUSES } from './advanceStatuses';
import { isAllowed, isDisputed } from './detail/jobFacts';

export function AdvanceRequestScreen({ route }) {
  const query = useJob(route.params.jobId);
  return (
    <QueryGate query={query}>
      {job =>
        isAllowed(job, 'request_advance') ? (
          <AdvanceForm job={job} />
        ) : (
          <Screen subtitle={job.title} onRefresh={query.refetch}>
            <Notice message={explainUnavailability(job)} />
            <AdvanceHistory advances={job.advances} />
          </Screen>
        )
      }
    </QueryGate>
  );
}

function explainUnavailability(job) {
  if (job.advances.some(advance => advance.status === 'requested')) {
    return 'Ulofix is reviewing your request. Once it is approved, the money goes to your wallet.';
  }
  if (isDisputed(job)) {
    return 'Advances are not available during a dispute.';
  }
  return job.status === 'accepted'
    ? 'You have reached the limit for advances on this job.'
    : 'An advance can be requested only before the first progress update.';
}

function createAdvanceSchema(availableKobo) {
  const maxMessage = `Advances are limited to 30% of the labour. You can request up to ${formatNaira(availableKobo)} on this job.`;
  return z.object({
    amount_kobo: createAmountSchema({ minKobo: 1, maxKobo: availableKobo, maxMessage }),
  });
}

function AdvanceForm({ job }) {
  const requestAdvance = useRequestAdvance(job.id);
  const form = useZodForm(createAdvanceSchema(job.advance_available_kobo), { amount_kobo: '' });
  return (
    <FormScreen
      subtitle={job.title}
      form={form}
      submitLabel="Send request"
      successMessage="Your request was sent."
      onSubmit={requestAdvance.mutateAsync}
      onSuccess={() => form.reset()}
    >
      <Card tone="escrow" gap="xs">
        <AppText variant="label" color="escrow">
          You can ask for up to
        </AppText>
        <Amount kobo={job.advance_available_kobo} variant="display" color="escrow" />
        <AppText variant="caption" color="text">
          Ulofix reviews each request, and it comes off your final payment. Advances end with your
          first progress update.
        </AppText>
      </Card>
      <AmountField name="amount_kobo" label="Amount" submitsForm />
      <AdvanceHistory advances={job.advances} />
    </FormScreen>
  );
}

function AdvanceHistory({ advances }) {
  if (advances.length === 0) {
    return null;
  }
  return (
    <Section title="Your requests">
      {[...advances].reverse().map(advance => (
        <Card key={advance.id} gap="xs">
          <Row isWrapping justify="space-between">
            <Amount kobo={advance.amount_kobo} variant="heading" />
            <StatusPill {...ADVANCE_STATUSES[advance.status]} />
          </Row>
          <AppText variant="caption">{formatDateTime(advance.created_at)}</AppText>
          {Boolean(advance.rejection_reason) && <AppText>{advance.rejection_reason}</AppText>}
        </Card>
      ))}
    </Section>
  );
}
