// An offer is a quote or a change order.

const OFFER_STATUSES = {
  sent: { label: 'Awaiting a decision', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Not accepted', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

const APPROVAL_STATES = {
  awaiting_approver: {
    label: 'Needs approval',
    tone: 'warning',
    message: 'Your landlord or property manager must approve this before it can be paid.',
  },
  awaiting_owner: {
    label: 'Over the limit',
    tone: 'warning',
    message:
      "This takes the job above the property's spending limit, so the owner must approve it.",
  },
  approved: {
    label: 'Approved',
    tone: 'success',
    message: 'Approved. It can now be paid into escrow.',
  },
};

export function isSent(offer) {
  return offer.status === 'sent';
}

/** Returns `StatusPill` props. */
export function describeOfferStatus(offer) {
  return OFFER_STATUSES[offer.status];
}

/** Returns `{ label, tone, message }` when an offer's approval concerns the viewer of `job`. */
export function describeApproval(offer, job) {
  const isOwnDecision =
    offer.approval_state === 'awaiting_approver' && offer.allowed_actions.includes('approve');
  if (job.viewer_side !== 'client' || !isSent(offer) || isOwnDecision) {
    return undefined;
  }
  return APPROVAL_STATES[offer.approval_state];
}
