import { useNavigation } from '@react-navigation/native';

import { useCancelJob } from '../../../api/jobs';
import { Button, ListRow, RowGroup, useConfirmation } from '../../../components';
import { formatNaira } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { ADVANCE_STATUSES } from '../advanceStatuses';
import { isAllowed } from './jobFacts';

function describeAdvanceLink(job) {
  const link = { icon: 'cash-fast', tone: 'escrow', routeName: 'AdvanceRequest' };
  const latest = job.advances.at(-1);
  if (isAllowed(job, 'request_advance')) {
    const subtitle =
      latest?.status === 'rejected'
        ? 'Your last request was not approved'
        : `Up to ${formatNaira(job.advance_available_kobo)}, before your first progress update`;
    return { ...link, title: 'Request advance', subtitle };
  }
  if (!latest || job.viewer_side === 'client') {
    return undefined;
  }
  const subtitle = joinParts(
    formatNaira(latest.amount_kobo),
    ADVANCE_STATUSES[latest.status].label,
  );
  return { ...link, title: 'Advances', subtitle };
}

function listWorkLinks(job) {
  return [
    describeAdvanceLink(job),
    isAllowed(job, 'propose_visit') && {
      icon: 'calendar-plus',
      tone: 'info',
      title: 'Propose a visit',
      subtitle: 'Agree on a day and time',
      routeName: 'VisitProposal',
    },
    isAllowed(job, 'propose_change_order') && {
      icon: 'playlist-plus',
      tone: 'primary',
      title: 'Propose extra work',
      subtitle: 'Add to the price with a change order',
      routeName: 'ChangeOrderEditor',
    },
    isAllowed(job, 'post_progress') && {
      icon: 'package-variant-closed',
      tone: 'warning',
      title: 'Get materials',
      subtitle: 'Ask suppliers to deliver here',
      routeName: 'MaterialRequestForm',
    },
  ].filter(Boolean);
}

/** The side steps of a funded job, each of which has a screen of its own. */
export function WorkActions({ job }) {
  const navigation = useNavigation();
  const links = listWorkLinks(job);
  if (links.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {links.map(({ routeName, ...rowProps }) => (
        <ListRow
          key={routeName}
          aria-label={rowProps.title}
          accessibilityHint={rowProps.subtitle}
          onPress={() => navigation.navigate(routeName, { jobId: job.id })}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
}

/** The way out of a job: cancelling before it is paid for, or a dispute after. */
export function ExitActions({ job }) {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const cancelJob = useCancelJob(job.id);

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

  if (isAllowed(job, 'raise_dispute')) {
    const openDispute = () => navigation.navigate('RaiseDispute', { escrowId: job.escrow.id });
    return (
      <Button
        label="Raise dispute"
        icon="scale-balance"
        variant="dangerText"
        onPress={openDispute}
      />
    );
  }
  // An approver rejects instead, which gives the tenant a reason.
  if (isAllowed(job, 'cancel') && !isAllowed(job, 'reject')) {
    return <Button label="Cancel job" variant="dangerText" onPress={confirmCancellation} />;
  }
  return null;
}
