import { AppText, Column, IconLabel, Row, Stepper } from '../../../components';
import { formatJobLocation } from '../formatJobLocation';
import { JobPills } from '../JobPills';
import { isDisputed, isParty } from './jobFacts';

const STEPS = ['Report', 'Quotes', 'Payment', 'Work', 'Confirm'];

// A rejected or cancelled job has no step.
const STEP_INDEXES = {
  awaiting_owner_approval: 0,
  open: 1,
  quoted: 1,
  accepted: 3,
  in_progress: 3,
  awaiting_confirmation: 4,
  completed: STEPS.length,
  rated: STEPS.length,
};

function getStepIndex(job) {
  const isBeingPaid = job.escrow?.status === 'pending_payment';
  return isBeingPaid ? STEPS.indexOf('Payment') : STEP_INDEXES[job.status];
}

export function JobHeader({ job }) {
  const stepIndex = getStepIndex(job);
  const ownQuote = job.viewer_side === 'professional' ? job.quotes[0] : undefined;
  const summary = { ...job, is_disputed: isDisputed(job), own_quote_status: ownQuote?.status };
  return (
    <>
      <Column gap="xs">
        <Row>
          <JobPills job={summary} />
        </Row>
        <AppText role="heading" variant="title">
          {job.title}
        </AppText>
        <IconLabel icon="map-marker-outline" label={formatJobLocation(job)} />
      </Column>
      {isParty(job) && stepIndex !== undefined && (
        <Stepper steps={STEPS} currentIndex={stepIndex} />
      )}
    </>
  );
}
