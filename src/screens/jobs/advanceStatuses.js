/** `StatusPill` props by the API's `AdvanceStatus`. */
export const ADVANCE_STATUSES = {
  requested: { label: 'Under review', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  paid: { label: 'Paid to wallet', tone: 'success' },
  rejected: { label: 'Not approved', tone: 'danger' },
};
