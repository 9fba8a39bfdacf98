import { z } from 'zod';

import { addToDate } from '../../utils/dates';
import { createAmountSchema, dateSchema, emailSchema } from '../../utils/schemas';

export const renewalSchema = z.object({
  rent_kobo: createAmountSchema(),
  rent_cycle: z.string(),
  end_date: dateSchema,
});

function createLeaseSchema(inviteEmailSchema) {
  return z
    .object({ invite_email: inviteEmailSchema, start_date: dateSchema, ...renewalSchema.shape })
    .refine(lease => lease.end_date >= lease.start_date, {
      path: ['end_date'],
      error: 'The lease cannot end before it starts.',
    });
}

export const newLeaseSchema = createLeaseSchema(emailSchema);

/** An imported lease may have no email, and its terms can be corrected without adding one. */
export const correctedLeaseSchema = createLeaseSchema(
  z
    .string()
    .transform(text => text.trim() || undefined)
    .pipe(emailSchema.optional()),
);

export function getDefaultEndDate(startDate) {
  return addToDate(addToDate(startDate, { years: 1 }), { days: -1 });
}
