import { Row, StatusPill } from '../../components';
import { describeJobStatus, isWorkOutstanding } from './jobStatus';

/** The status of a `JobSummary`, and its urgency while that still matters. */
export function JobPills({ job }) {
  return (
    <Row isWrapping isFlexible gap="xs">
      <StatusPill {...describeJobStatus(job)} />
      {job.urgency === 'urgent' && isWorkOutstanding(job) && <UrgentPill />}
    </Row>
  );
}

export function UrgentPill() {
  return <StatusPill label="Urgent" tone="danger" icon="lightning-bolt" />;
}
