// The form has one line for each requested item. A line with no `catalogItem` is left out of the quote.
import { z } from 'zod';

import { addToDate, getToday } from '../../utils/dates';
import { formatAmountInput } from '../../utils/money';
import { formatQuantity } from '../../utils/quantity';
import {
  createAmountSchema,
  createIntegerSchema,
  dateSchema,
  quantitySchema,
} from '../../utils/schemas';
import { isSameUnit } from '../../utils/units';

const DEFAULT_VALIDITY_DAYS = 3;
export const MAX_VALIDITY_DAYS = 90;

const OMITTED_LINE = { catalogItem: null, qty: '', unit_kobo: '' };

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

/** Starts from the supplier's last quote on `request` if there is one, or else from the best suggestions. */
export function buildQuoteValues(request, suggestions) {
  const [lastQuote] = request.quotes;
  const lines = request.items.map((requestedItem, index) => {
    const suggestedItems = suggestions[index].catalog_items;
    const values = lastQuote
      ? copyQuotedLine(
          lastQuote.items.find(line => line.request_item_index === index),
          suggestedItems,
        )
      : buildLineValues(requestedItem, suggestedItems[0]);
    return { request_item_index: index, ...values };
  });
  return {
    lines,
    delivery_kobo: lastQuote ? formatAmountInput(lastQuote.delivery_kobo) : '',
    delivery_days: String(lastQuote?.delivery_days ?? 1),
    valid_until: getDefaultValidity(),
  };
}

function getDefaultValidity() {
  return addToDate(getToday(), { days: DEFAULT_VALIDITY_DAYS });
}

/** Gives edited `values` the current suggested items, and a date that has not passed. */
export function refreshQuoteValues(values, suggestions) {
  const currentItems = suggestions.flatMap(suggestion => suggestion.catalog_items);
  const lines = values.lines.map(line => refreshLine(line, currentItems));
  const hasExpired = values.valid_until < getToday();
  return { ...values, lines, valid_until: hasExpired ? getDefaultValidity() : values.valid_until };
}

/** A price that the supplier has not changed follows the catalogue. */
function refreshLine(line, currentItems) {
  const catalogItem = currentItems.find(({ id }) => id === line.catalogItem?.id);
  if (!catalogItem) {
    return line;
  }
  const hasCatalogPrice = line.unit_kobo === formatAmountInput(line.catalogItem.price_kobo);
  const unit_kobo = hasCatalogPrice ? formatAmountInput(catalogItem.price_kobo) : line.unit_kobo;
  return { ...line, catalogItem, unit_kobo };
}

/** Offers `catalogItem` at its price. In another unit, the supplier must work out the quantity. */
export function buildLineValues(requestedItem, catalogItem) {
  if (!catalogItem) {
    return OMITTED_LINE;
  }
  const qty = isSameUnit(catalogItem.unit, requestedItem.unit)
    ? formatQuantity(requestedItem.qty)
    : '';
  return { catalogItem, qty, unit_kobo: formatAmountInput(catalogItem.price_kobo) };
}

/** The server suggests the item of `line` unless it has been deleted. */
function copyQuotedLine(line, suggestedItems) {
  const catalogItem = suggestedItems.find(item => item.id === line?.catalog_item_id);
  if (!catalogItem) {
    return OMITTED_LINE;
  }
  return {
    catalogItem,
    qty: formatQuantity(line.qty),
    unit_kobo: formatAmountInput(line.unit_kobo),
  };
}

export function listQuotedIndexes(lines) {
  return lines.filter(line => line.catalogItem).map(line => line.request_item_index);
}

/** Returns the form's field for each field of the API, whose `items` are only the quoted lines. */
export function buildFieldNames(quotedIndexes) {
  return Object.fromEntries(
    quotedIndexes.flatMap((lineIndex, itemIndex) => [
      [`items.${itemIndex}.catalog_item_id`, `lines.${lineIndex}.catalogItem`],
      [`items.${itemIndex}.qty`, `lines.${lineIndex}.qty`],
      [`items.${itemIndex}.unit_kobo`, `lines.${lineIndex}.unit_kobo`],
    ]),
  );
}
