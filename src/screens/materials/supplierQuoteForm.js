// The form has one line for each requested item. A line with no `catalogItem` is left out of the quote.
import { z } from 'zod';

import { addToDate, getToday } from '../../utils/dates';
import { calculateLineTotal, formatAmountInput, parseAmount } from '../../utils/money';
import { formatQuantity, parseQuantity } from '../../utils/quantity';
import {
  createAmountSchema,
  createIntegerSchema,
  dateSchema,
  quantitySchema,
} from '../../utils/schemas';

const DEFAULT_VALIDITY_DAYS = 3;
export const MAX_VALIDITY_DAYS = 90;

const lineSchema = z.preprocess(
  ({ catalogItem, ...line }) => catalogItem && { ...line, catalog_item_id: catalogItem.id },
  z
    .object({
      request_item_index: z.number(),
      catalog_item_id: z.string(),
      qty: quantitySchema,
      unit_kobo: createAmountSchema(),
    })
    .nullable(),
);

/** Outputs the API's `CreateSupplierQuoteRequest`. */
export const quoteSchema = z
  .object({
    lines: z.array(lineSchema),
    delivery_kobo: z.preprocess(text => text.trim() || '0', createAmountSchema({ minKobo: 0 })),
    delivery_days: createIntegerSchema({ min: 0, max: 90 }),
    valid_until: dateSchema,
  })
  .transform(({ lines, ...terms }) => ({ items: lines.filter(Boolean), ...terms }));

/** Starts each line with its best suggestion, at the catalogue's price. */
export function buildQuoteValues(requestedItems, suggestions) {
  const lines = requestedItems.map(({ qty }, index) => {
    const [catalogItem = null] = suggestions[index].catalog_items;
    return {
      request_item_index: index,
      catalogItem,
      qty: formatQuantity(qty),
      unit_kobo: catalogItem ? formatAmountInput(catalogItem.price_kobo) : '',
    };
  });
  return {
    lines,
    delivery_kobo: '',
    delivery_days: '1',
    valid_until: addToDate(getToday(), { days: DEFAULT_VALIDITY_DAYS }),
  };
}

/**
 * Prices the form's lines as the server will: lines of one catalogue item share its stock in order,
 * a part of a unit uses a whole one, and a line that is out of stock is not charged.
 * @returns {{ isInStock: boolean, totalKobo: number }[]}
 */
export function priceLines(lines) {
  const usedStockByItemId = new Map();
  return lines.map(({ catalogItem, qty, unit_kobo }) => {
    const thousandths = parseQuantity(qty) ?? 0;
    const usedStock = (usedStockByItemId.get(catalogItem?.id) ?? 0) + Math.ceil(thousandths / 1000);
    if (!catalogItem || usedStock > catalogItem.stock) {
      return { isInStock: false, totalKobo: 0 };
    }
    usedStockByItemId.set(catalogItem.id, usedStock);
    return {
      isInStock: true,
      totalKobo: calculateLineTotal(thousandths, parseAmount(unit_kobo) ?? 0),
    };
  });
}

/** Returns `priceLines(lines)[index]` without pricing the lines of other catalogue items. */
export function priceLine(lines, index) {
  const itemId = lines[index].catalogItem?.id;
  return priceLines(
    lines.slice(0, index + 1).filter(line => line.catalogItem?.id === itemId),
  ).pop();
}

export function calculateQuoteTotal(lines, deliveryText) {
  return priceLines(lines).reduce(
    (sum, line) => sum + line.totalKobo,
    parseAmount(deliveryText) ?? 0,
  );
}
