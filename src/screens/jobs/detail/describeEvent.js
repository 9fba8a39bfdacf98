import { formatNaira } from '../../../utils/money';

// `{amount}` stands for the event's amount.
const EVENT_KINDS = {
  reported: { title: 'Issue reported', icon: 'flag-outline', tone: 'neutral' },
  approved: { title: 'Issue approved', icon: 'check', tone: 'success' },
  rejected: { title: 'Issue not approved', icon: 'close', tone: 'danger' },
  cancelled: { title: 'Job cancelled', icon: 'close', tone: 'neutral' },
  quote_approved: { title: 'Quote of {amount} approved', icon: 'check', tone: 'success' },
  quote_rejected: { title: 'Quote of {amount} rejected', icon: 'close', tone: 'neutral' },
  funded: { title: '{amount} paid into escrow', icon: 'shield-lock-outline', tone: 'escrow' },
  progress: { title: 'Progress update', icon: 'camera-outline', tone: 'primary' },
  advance_paid: { title: 'Advance of {amount} paid', icon: 'cash-fast', tone: 'escrow' },
  change_order_proposed: {
    title: 'Extra work of {amount} proposed',
    icon: 'playlist-plus',
    tone: 'primary',
  },
  change_order_approved: {
    title: 'Extra work of {amount} approved',
    icon: 'check',
    tone: 'success',
  },
  change_order_rejected: {
    title: 'Extra work of {amount} rejected',
    icon: 'close',
    tone: 'neutral',
  },
  change_order_funded: {
    title: '{amount} added to escrow',
    icon: 'shield-lock-outline',
    tone: 'escrow',
  },
  materials_refunded: {
    title: '{amount} for materials refunded',
    icon: 'cash-refund',
    tone: 'warning',
  },
  visit_agreed: { title: 'Visit agreed', icon: 'calendar-check-outline', tone: 'info' },
  marked_done: { title: 'Marked as done', icon: 'flag-checkered', tone: 'primary' },
  rework_requested: { title: 'Rework requested', icon: 'restore', tone: 'warning' },
  disputed: { title: 'Dispute raised', icon: 'scale-balance', tone: 'danger' },
  dispute_resolved: { title: 'Dispute decided: {amount} refunded', icon: 'gavel', tone: 'info' },
  completed: { title: 'Completed: {amount} released', icon: 'check-all', tone: 'success' },
};

/** Returns the title, icon and tone of the API's `JobEvent`. */
export function describeEvent({ kind, amount_kobo: amountKobo }) {
  const { title, icon, tone } = EVENT_KINDS[kind];
  return { icon, tone, title: title.replace('{amount}', () => formatNaira(amountKobo)) };
}
