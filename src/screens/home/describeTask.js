import { formatDate } from '../../utils/dates';
import { formatNaira } from '../../utils/money';
import { joinParts } from '../../utils/text';

const TASK_KINDS = {
  compare_quotes: { action: 'Review your quote', icon: 'scale-balance', tone: 'primary' },
  finish_payment: {
    action: 'Finish your payment',
    icon: 'credit-card-clock-outline',
    tone: 'warning',
  },
  confirm_work: { action: 'Confirm the work', icon: 'shield-check-outline', tone: 'escrow' },
  rate_work: { action: 'Leave a rating', icon: 'star-outline', tone: 'warning' },
  answer_question: { action: 'Answer a question', icon: 'comment-question-outline', tone: 'info' },
  respond_to_visit: { action: 'Agree a visit time', icon: 'calendar-clock-outline', tone: 'info' },
  review_change_order: { action: 'Review extra work', icon: 'playlist-plus', tone: 'primary' },
  respond_to_dispute: {
    action: 'Respond to a dispute',
    icon: 'alert-octagon-outline',
    tone: 'danger',
  },
  start_work: { action: 'Start the work', icon: 'hammer-wrench', tone: 'escrow' },
  dispatch_order: { action: 'Dispatch the order', icon: 'truck-outline', tone: 'escrow' },
  confirm_receipt: {
    action: 'Confirm your delivery',
    icon: 'package-variant-closed-check',
    tone: 'escrow',
  },
  rent_due: { action: 'Unpaid rent', icon: 'cash-clock', tone: 'danger' },
  lease_expiring: { action: 'Lease ends soon', icon: 'calendar-alert-outline', tone: 'warning' },
};

/** Returns the icon, tone and words of the API's `HomeTask`. */
export function describeTask({ kind, count, amount_kobo: amountKobo, date }) {
  const { action, icon, tone } = TASK_KINDS[kind];
  return {
    icon,
    tone,
    action: kind === 'compare_quotes' && count > 1 ? `Compare ${count} quotes` : action,
    detail: joinParts(amountKobo && formatNaira(amountKobo), date && formatDate(date)),
  };
}
