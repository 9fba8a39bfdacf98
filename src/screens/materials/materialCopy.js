import { formatNaira } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { formatUnitQuantity } from '../../utils/units';

/** `StatusPill` props by quote status. */
export const QUOTE_STATUS_PILLS = {
  sent: { label: 'Quote sent', tone: 'info' },
  accepted: { label: 'Quote accepted', tone: 'success' },
  declined: { label: 'Not chosen', tone: 'neutral' },
  expired: { label: 'Quote expired', tone: 'neutral' },
  withdrawn: { label: 'Quote withdrawn', tone: 'neutral' },
};

const CANCELLED_PILL = { label: 'Cancelled', tone: 'neutral' };

/** Returns the `StatusPill` props of a request, as a viewer on `side` sees it. */
export function getRequestStatusPill({ status, quote_count, own_quote_status }, side) {
  if (status === 'cancelled') {
    return CANCELLED_PILL;
  }
  if (own_quote_status) {
    return QUOTE_STATUS_PILLS[own_quote_status];
  }
  if (side === 'professional') {
    return status === 'ordered'
      ? { label: 'Closed', tone: 'neutral' }
      : { label: 'Open for quotes', tone: 'primary' };
  }
  return {
    open: { label: 'Waiting for quotes', tone: 'info' },
    quoted: { label: formatCount(quote_count, 'quote'), tone: 'primary' },
    ordered: { label: 'Ordered', tone: 'success' },
  }[status];
}

export function formatDeliveryTime(dayCount) {
  return dayCount === 0 ? 'Same day' : formatCount(dayCount, 'day');
}

/** `5 bags at ₦9,500.00` */
export function formatLinePrice({ qty, unit, unit_kobo }) {
  return `${formatUnitQuantity(qty, unit)} at ${formatNaira(unit_kobo)}`;
}
