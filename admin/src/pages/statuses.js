// The label and tone of each value of the API's enums, in the order that filters show them.

export const VERIFICATION_STATUSES = {
  pending: { label: 'Pending', tone: 'warning' },
  verified: { label: 'Verified', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

export const DISPUTE_STATUSES = { open: { label: 'Open' }, resolved: { label: 'Resolved' } };

export const CREDIT_STATUSES = {
  unmatched: { label: 'Unmatched' },
  matched: { label: 'Matched' },
  voided: { label: 'Voided' },
};

export const PAYOUT_STATUSES = {
  pending: { label: 'To send' },
  paid: { label: 'Paid' },
  failed: { label: 'Failed' },
};

export const ESCROW_STATUSES = {
  pending_payment: { label: 'Awaiting payment', tone: 'warning' },
  held: { label: 'Held', tone: 'escrow' },
  partially_released: { label: 'Partly released', tone: 'escrow' },
  released: { label: 'Released', tone: 'success' },
  refunded: { label: 'Refunded', tone: 'info' },
  disputed: { label: 'Disputed', tone: 'danger' },
  expired: { label: 'Never paid', tone: 'neutral' },
};

export const JOB_STATUSES = {
  awaiting_owner_approval: { label: 'Awaiting approval', tone: 'warning' },
  open: { label: 'Open', tone: 'info' },
  quoted: { label: 'Quoted', tone: 'info' },
  accepted: { label: 'Funded', tone: 'escrow' },
  in_progress: { label: 'In progress', tone: 'escrow' },
  awaiting_confirmation: { label: 'Awaiting confirmation', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  rated: { label: 'Rated', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

/** What an escrow pays for, and what its two sides are called. */
export const REF_TYPES = {
  job: { label: 'Job', clientLabel: 'Client', professionalLabel: 'Artisan' },
  order: { label: 'Order', clientLabel: 'Buyer', professionalLabel: 'Supplier' },
};
