import { formatCount } from '../../utils/text';

const COMPLETED = { label: 'Completed', tone: 'success' };

const JOB_STATUSES = {
  awaiting_owner_approval: { label: 'Awaiting approval', tone: 'warning' },
  open: { label: 'No quotes yet', tone: 'info' },
  accepted: { label: 'Ready to start', tone: 'escrow' },
  in_progress: { label: 'In progress', tone: 'escrow' },
  awaiting_confirmation: { label: 'Awaiting confirmation', tone: 'warning' },
  completed: COMPLETED,
  rated: COMPLETED,
  rejected: { label: 'Not approved', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

// An artisan who was not hired follows their quote, not somebody else's work.
const OWN_QUOTE_STATUSES = {
  sent: { label: 'Quote sent', tone: 'info' },
  declined: { label: 'Not chosen', tone: 'neutral' },
  expired: { label: 'Quote expired', tone: 'neutral' },
  withdrawn: { label: 'Quote withdrawn', tone: 'neutral' },
};

/** Returns the `StatusPill` props of a `JobSummary`. */
export function describeJobStatus({ status, quote_count, own_quote_status, is_disputed }) {
  if (is_disputed) {
    return { label: 'In dispute', tone: 'danger' };
  }
  if (own_quote_status in OWN_QUOTE_STATUSES && status !== 'cancelled') {
    return OWN_QUOTE_STATUSES[own_quote_status];
  }
  if (status === 'quoted') {
    return { label: formatCount(quote_count, 'quote'), tone: 'primary' };
  }
  return JOB_STATUSES[status];
}

export function isWorkOutstanding({ status }) {
  return ['awaiting_owner_approval', 'open', 'quoted', 'accepted', 'in_progress'].includes(status);
}
