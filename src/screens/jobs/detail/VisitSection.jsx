import { useNavigation } from '@react-navigation/native';

import { useAcceptVisit, useCancelVisit } from '../../../api/jobs';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Section,
  useConfirmation,
  useToast,
} from '../../../components';
import { formatDay, formatTimeRange } from '../../../utils/dates';
import { isAllowed } from './jobFacts';

function isFuture(instant) {
  return Date.parse(instant) > Date.now();
}

function isUpcoming({ status, ends_at }) {
  return (status === 'proposed' || status === 'accepted') && isFuture(ends_at);
}

function formatVisitTime({ starts_at, ends_at }) {
  return `${formatDay(starts_at)}\n${formatTimeRange(starts_at, ends_at)}`;
}

export function VisitSection({ job }) {
  const visits = job.visits.filter(isUpcoming);
  if (visits.length === 0) {
    return null;
  }
  return (
    <Section title="Visits">
      {visits.map(visit =>
        visit.can_accept ? (
          <ReceivedProposal key={visit.id} visit={visit} job={job} />
        ) : (
          <ScheduledVisit key={visit.id} visit={visit} job={job} />
        ),
      )}
    </Section>
  );
}

function ReceivedProposal({ visit, job }) {
  const navigation = useNavigation();
  const toast = useToast();
  const acceptVisit = useAcceptVisit(visit.id);
  return (
    <Card gap="xs">
      <ListRow
        icon="calendar-clock-outline"
        tone="warning"
        title={formatVisitTime(visit)}
        subtitle={`Proposed by ${visit.proposer.name}`}
      />
      <Row>
        {isAllowed(job, 'propose_visit') && (
          <Button
            label="Propose another"
            variant="secondary"
            isCompact
            isFlexible
            onPress={() => navigation.navigate('VisitProposal', { jobId: job.id })}
          />
        )}
        <Button
          label="Accept time"
          variant="tinted"
          isCompact
          isFlexible
          isPending={acceptVisit.isPending}
          onPress={() => acceptVisit.mutate(undefined, { onError: toast.showError })}
        />
      </Row>
    </Card>
  );
}

/** An agreed visit, or one that the viewer's side proposed. */
function ScheduledVisit({ visit, job }) {
  const confirm = useConfirmation();
  const cancelVisit = useCancelVisit(visit.id);
  const isAgreed = visit.status === 'accepted';
  const otherSide = job.viewer_side === 'client' ? 'artisan' : 'client';

  function confirmCancellation() {
    confirm({
      title: 'Cancel this visit?',
      message: `We will tell the ${otherSide}. The job itself continues.`,
      confirmLabel: 'Yes, cancel visit',
      cancelLabel: 'Keep visit',
      isDestructive: true,
      onConfirm: cancelVisit.mutateAsync,
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon={isAgreed ? 'calendar-check-outline' : 'calendar-clock-outline'}
        tone={isAgreed ? 'success' : 'warning'}
        title={formatVisitTime(visit)}
        subtitle={isAgreed ? 'Agreed' : `Waiting for the ${otherSide}`}
        trailing={
          isFuture(visit.starts_at) && (
            <IconButton
              icon="close"
              label="Cancel visit"
              variant="plain"
              onPress={confirmCancellation}
            />
          )
        }
      />
    </RowGroup>
  );
}
