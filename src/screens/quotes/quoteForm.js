import { z } from 'zod';

import { addToDate, getToday } from '../../utils/dates';
import { createIntegerSchema, dateSchema } from '../../utils/schemas';
import { createEmptyLine, lineItemsSchema, toLineValues } from './lineItems';

const DEFAULT_VALIDITY = { days: 7 };

export const quoteSchema = z
  .object({
    items: lineItemsSchema,
    days: createIntegerSchema({ min: 1, max: 365 }),
    valid_until: dateSchema,
    supplierQuote: z.custom(),
    pay_supplier: z.boolean(),
  })
  .transform(({ supplierQuote, pay_supplier, ...terms }) =>
    supplierQuote ? { ...terms, supplier_quote_id: supplierQuote.id, pay_supplier } : terms,
  );

/** Starts from the artisan's previous quote on the job, because revising is withdrawing and resending. */
export function buildQuoteValues({ quotes: [previousQuote] }) {
  const previousItems = previousQuote?.items.filter(item => !item.from_supplier);
  return {
    items: previousItems?.map(toLineValues) ?? [createEmptyLine('labour')],
    days: String(previousQuote?.days ?? ''),
    valid_until: addToDate(getToday(), DEFAULT_VALIDITY),
    supplierQuote: null,
    pay_supplier: false,
  };
}
