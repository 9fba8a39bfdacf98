// The form values and rules of the lines of a quote or a change order.
import { z } from 'zod';

import { calculateLineTotal, formatAmountInput, parseAmount } from '../../utils/money';
import { formatQuantity, parseQuantity } from '../../utils/quantity';
import { createAmountSchema, createTextSchema, quantitySchema } from '../../utils/schemas';

export const MAX_LINE_COUNT = 100;

export const LINE_TYPE_LABELS = { labour: 'Labour', material: 'Material' };

export const lineItemsSchema = z.array(
  z.object({
    desc: createTextSchema('Say what this line is for.', 200),
    type: z.enum(Object.keys(LINE_TYPE_LABELS)),
    qty: quantitySchema,
    unit_kobo: createAmountSchema(),
  }),
);

export function createEmptyLine(type) {
  return { desc: '', type, qty: '1', unit_kobo: '' };
}

/** Converts the API's `QuoteItem` to form values. */
export function toLineValues({ desc, type, qty, unit_kobo }) {
  return { desc, type, qty: formatQuantity(qty), unit_kobo: formatAmountInput(unit_kobo) };
}

/** Totals lines as they are being typed. A line that cannot be read yet counts as nothing. */
export function calculateLinesTotal(lines) {
  return lines
    .map(line => calculateLineTotal(parseQuantity(line.qty) ?? 0, parseAmount(line.unit_kobo) ?? 0))
    .reduce((sum, lineKobo) => sum + lineKobo, 0);
}
