import { z } from 'zod';

import { addToDate } from '../../utils/dates';
import {
  createAmountSchema,
  createOptionalTextSchema,
  dateSchema,
  emailSchema,
} from '../../utils/schemas';

export const renewalSchema = z.object({
  rent_kobo: createAmountSchema(),
  rent_cycle: z.string(),
  end_date: dateSchema,
});

const termsSchema = renewalSchema
  .extend({ start_date: dateSchema })
  .refine(terms => terms.end_date >= terms.start_date, {
    path: ['end_date'],
    error: 'The lease cannot end before it starts.',
  });

const optionalEmailSchema = z
  .string()
  .transform(text => text.trim() || undefined)
  .pipe(emailSchema.optional());

export const leaseSchema = termsSchema
  .safeExtend({
    offplatform_tenant_name: createOptionalTextSchema(120),
    invite_email: optionalEmailSchema,
  })
  .refine(lease => lease.offplatform_tenant_name || lease.invite_email, {
    path: ['offplatform_tenant_name'],
    error: "Enter the tenant's name or email.",
  });

/** A tenant who has accepted supplies their own details, and an invited email can change but not be removed. */
export function selectCorrectionSchema(lease) {
  if (lease.tenant) {
    return termsSchema;
  }
  return lease.invite_email ? leaseSchema.safeExtend({ invite_email: emailSchema }) : leaseSchema;
}

export function getDefaultEndDate(startDate) {
  return addToDate(addToDate(startDate, { years: 1 }), { days: -1 });
}
