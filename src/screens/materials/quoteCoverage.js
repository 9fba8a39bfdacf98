import { isSameUnit } from '../../utils/units';
import { listQuoteTags } from '../quotes/quoteTags';

/**
 * Returns how `quote` answers each of `requestedItems`, in their order.
 * @returns {{ requestedItem: object, line?: object, coverage: 'full' | 'short' | 'otherUnit' | 'outOfStock' | 'missing' }[]}
 */
export function matchQuoteLines(quote, requestedItems) {
  return requestedItems.map((requestedItem, index) => {
    const line = quote.items.find(item => item.request_item_index === index);
    return { requestedItem, line, coverage: getCoverage(line, requestedItem) };
  });
}

function getCoverage(line, requestedItem) {
  if (!line) {
    return 'missing';
  }
  if (!line.in_stock) {
    return 'outOfStock';
  }
  if (!isSameUnit(line.unit, requestedItem.unit)) {
    return 'otherUnit';
  }
  return line.qty < requestedItem.qty ? 'short' : 'full';
}

/** Tags such as `Lowest price`. Only complete quotes compete, because an incomplete one buys less. */
export function listSupplierQuoteTags(quote, quotes) {
  const completeQuotes = quotes.filter(other => other.is_complete);
  return quote.is_complete ? listQuoteTags(toJobQuote(quote), completeQuotes.map(toJobQuote)) : [];
}

function toJobQuote({ total_kobo, delivery_days, supplier }) {
  return { total_kobo, days: delivery_days, artisan: supplier };
}
