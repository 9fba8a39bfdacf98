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
    message: 'The landlord or a manager must approve this before it can be paid.',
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

// Someone who can approve needs telling only when nobody else can.
const OWN_APPROVAL_STATES = {
  awaiting_owner: {
    ...APPROVAL_STATES.awaiting_owner,
    message: 'This takes the job above your spending limit, so only you can approve it.',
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
  if (job.viewer_side !== 'client' || !isSent(offer)) {
    return undefined;
  }
  const states = offer.allowed_actions.includes('approve') ? OWN_APPROVAL_STATES : APPROVAL_STATES;
  return states[offer.approval_state];
}
