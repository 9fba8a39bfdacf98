import { z } from 'zod';

import { useRecordRentPayment } from '../../api/leases';
import { AmountField, DateField, FormSheet, TextField, useZodForm } from '../../components';
import { useStableId } from '../../hooks/useStableId';
import { getToday } from '../../utils/dates';
import { formatAmountInput } from '../../utils/money';
import { createAmountSchema, createOptionalTextSchema, dateSchema } from '../../utils/schemas';
import { suggestPaymentAmount } from './rentPeriods';

// Above the limit for one period's rent, because a tenant may pay several years at once.
const MAX_PAYMENT_KOBO = 100_000_000_000;

const paymentSchema = z.object({
  amount_kobo: createAmountSchema({ minKobo: 1, maxKobo: MAX_PAYMENT_KOBO }),
  paid_on: dateSchema,
  note: createOptionalTextSchema(300),
});

export function RecordRentSheet({ detail, onClose }) {
  const id = useStableId();
  const record = useRecordRentPayment(detail.lease.id);
  const form = useZodForm(paymentSchema, {
    amount_kobo: formatAmountInput(suggestPaymentAmount(detail)),
    paid_on: getToday(),
    note: '',
  });
  return (
    <FormSheet
      title="Record rent"
      form={form}
      submitLabel="Save payment"
      successMessage="Rent recorded."
      onSubmit={values => record.mutateAsync({ id, ...values })}
      onClose={onClose}
    >
      <AmountField
        name="amount_kobo"
        label="Amount received"
        hint="Part payments are fine."
        selectTextOnFocus
      />
      <DateField name="paid_on" label="Paid on" maximumDate={getToday()} />
      <TextField
        name="note"
        label="Note (optional)"
        hint="The tenant sees it."
        placeholder="Such as GTBank transfer"
        submitsForm
      />
    </FormSheet>
  );
}
