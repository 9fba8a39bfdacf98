import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useUserStorage } from '../../auth/SessionContext';
import { useZodForm } from '../../components';
import { addToDate, getToday } from '../../utils/dates';
import { createIntegerSchema, dateSchema } from '../../utils/schemas';
import { createEmptyLine, lineItemsSchema, toLineValues } from './lineItems';

const DEFAULT_VALIDITY = { days: 7 };
const DRAFTS_KEY = 'quoteDrafts';
const MAX_DRAFT_COUNT = 20;

const schema = z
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
function buildDefaultValues({ quotes: [previousQuote] }) {
  const previousItems = previousQuote?.items.filter(item => !item.from_supplier);
  return {
    items: previousItems?.map(toLineValues) ?? [createEmptyLine('labour')],
    days: String(previousQuote?.days ?? ''),
    valid_until: addToDate(getToday(), DEFAULT_VALIDITY),
    supplierQuote: null,
    pay_supplier: false,
  };
}

function listDrafts(storage) {
  return storage.getJson(DRAFTS_KEY) ?? [];
}

/** Replaces the draft of `jobId` with `values`, or removes it when there are none. */
function writeDraft(storage, jobId, values) {
  const otherDrafts = listDrafts(storage).filter(draft => draft.jobId !== jobId);
  const drafts = values ? [{ jobId, values }, ...otherDrafts] : otherDrafts;
  storage.setJson(DRAFTS_KEY, drafts.slice(0, MAX_DRAFT_COUNT));
}

/**
 * The form of a quote on `job`. Every edit is saved on the phone until `removeDraft` is called,
 * because suppliers' prices can take days to arrive.
 */
export function useQuoteForm(job) {
  const storage = useUserStorage();
  const [initialValues] = useState(
    () =>
      listDrafts(storage).find(draft => draft.jobId === job.id)?.values ?? buildDefaultValues(job),
  );
  const form = useZodForm(schema, initialValues);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => writeDraft(storage, job.id, values),
      }),
    [form, storage, job.id],
  );

  return { form, removeDraft: () => writeDraft(storage, job.id) };
}
