import { isSameUnit } from '../../utils/units';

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

/** Only complete quotes compete on price, because an incomplete one buys less. */
export function isLowestPrice(quote, quotes) {
  const competitors = quotes.filter(other => other.is_complete && other.id !== quote.id);
  return (
    quote.is_complete &&
    competitors.length > 0 &&
    competitors.every(other => quote.total_kobo < other.total_kobo)
  );
}
