import { formatNaira } from '../../../utils/money';
import { findLatestEvent, isAllowed, isDisputed, isParty } from './jobFacts';

const FAVOURITES_LINK = { label: 'Ask a favourite to quote', routeName: 'Favourites' };

function describePendingIssue(job) {
  if (isAllowed(job, 'approve')) {
    return {
      tone: 'warning',
      title: 'Your approval is needed',
      message: 'Artisans see it only after you approve.',
    };
  }
  return {
    tone: 'warning',
    icon: 'clock-outline',
    title: 'Waiting for approval',
    message: 'Artisans can quote once the landlord or a manager approves this.',
  };
}

function describeOpenJob(job) {
  return {
    icon: 'clock-outline',
    title: 'Waiting for quotes',
    message: 'Verified artisans nearby can see this job. We will tell you when one quotes.',
    link: isAllowed(job, 'invite_artisan') ? FAVOURITES_LINK : undefined,
  };
}

function describeWork(job) {
  const refund = findLatestEvent(job, 'materials_refunded', 'change_order_proposed');
  if (refund?.kind === 'materials_refunded' && isAllowed(job, 'propose_change_order')) {
    return {
      tone: 'warning',
      title: 'The materials were refunded',
      message: `${formatNaira(refund.amount_kobo)} went back to the client. If you still need those materials, propose them as extra work.`,
      link: {
        label: 'Propose the materials',
        routeName: 'ChangeOrderEditor',
        params: { jobId: job.id },
      },
    };
  }
  const rework = findLatestEvent(job, 'rework_requested', 'marked_done');
  if (rework?.kind === 'rework_requested') {
    return {
      tone: 'warning',
      icon: 'restore',
      title: 'Sent back for rework',
      message: rework.note,
    };
  }
  return undefined;
}

function describeDoneWork(job) {
  if (isAllowed(job, 'confirm')) {
    return {
      title: 'Check the work',
      message: 'The artisan says it is done. Confirm only if you are satisfied.',
    };
  }
  const message =
    job.viewer_side === 'client'
      ? `The artisan says it is done. ${job.escrow.payer.name} paid, so their side confirms it.`
      : 'If the client does not respond in 7 days, Ulofix reminds them and reviews the job.';
  return { icon: 'clock-outline', title: 'Waiting for confirmation', message };
}

function describeRejection(job) {
  const { actor, note } = findLatestEvent(job, 'rejected');
  return { tone: 'danger', title: `${actor.name} did not approve this`, message: note };
}

function describeQuoteLimit(job) {
  if (job.status !== 'quoted' || job.quotes.length > 0 || isAllowed(job, 'send_quote')) {
    return undefined;
  }
  return {
    title: 'No room for more quotes',
    message: `This job has ${job.quote_count} quotes. You can send yours if one is withdrawn or expires.`,
  };
}

const DESCRIBERS = {
  awaiting_owner_approval: describePendingIssue,
  open: describeOpenJob,
  accepted: describeWork,
  in_progress: describeWork,
  awaiting_confirmation: describeDoneWork,
  rejected: describeRejection,
};

/** Returns `Notice` props and an optional `link`, unless the rest of the screen says it all. */
export function describeNextStep(job) {
  if (!isParty(job)) {
    return describeQuoteLimit(job);
  }
  return isDisputed(job) ? undefined : DESCRIBERS[job.status]?.(job);
}
