import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useSetSpendingLimit } from '../../api/properties';
import { AmountField, CheckboxField, FormSheet, useZodForm } from '../../components';
import { formatAmountInput } from '../../utils/money';
import { createAmountSchema } from '../../utils/schemas';

const limitSchema = z.discriminatedUnion('hasLimit', [
  z.object({ hasLimit: z.literal(false) }),
  z.object({ hasLimit: z.literal(true), spending_limit_kobo: createAmountSchema({ minKobo: 0 }) }),
]);

export function SpendingLimitSheet({ property, onClose }) {
  const limitKobo = property.spending_limit_kobo;
  const form = useZodForm(limitSchema, {
    hasLimit: true,
    spending_limit_kobo: limitKobo === undefined ? '' : formatAmountInput(limitKobo),
  });
  const hasLimit = useWatch({ control: form.control, name: 'hasLimit' });
  const setLimit = useSetSpendingLimit(property.id);
  return (
    <FormSheet
      title="Spending limit"
      form={form}
      submitLabel="Save"
      onSubmit={values => setLimit.mutateAsync({ spending_limit_kobo: values.spending_limit_kobo })}
      onClose={onClose}
    >
      <CheckboxField
        name="hasLimit"
        label="Ask me about costly jobs"
        hint="Your managers approve the rest."
      />
      {hasLimit && (
        <AmountField
          name="spending_limit_kobo"
          label="Limit for one job"
          hint="Extra work counts too. Enter 0 to be asked about every job."
          submitsForm
        />
      )}
    </FormSheet>
  );
}
