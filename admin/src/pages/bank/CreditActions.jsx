import { Plus } from 'lucide-react';
import { z } from 'zod';

import { formatNaira } from '../../../../src/utils/money';
import { createAmountSchema, createTextSchema } from '../../../../src/utils/schemas';
import { useMatchCredit, useRecordCredit, useVoidCredit } from '../../api/bankTransfers';
import { useCurrentAdmin } from '../../api/session';
import { DecisionButton } from '../../components/Decision';
import { Field } from '../../components/Field';
import { useToast } from '../../components/ToastProvider';
import { TransactionIdField, transactionIdSchema } from './TransactionIdField';

const recordSchema = z.object({
  bank_transaction_id: transactionIdSchema,
  reference: createTextSchema('Enter the narration, or the name of the sender.', 200),
  amount_kobo: createAmountSchema({ minKobo: 1 }),
});

const matchSchema = z.object({ reference: createTextSchema('Enter the payment reference.', 200) });

export function RecordCreditButton() {
  const recordCredit = useRecordCredit();
  const showToast = useToast();

  function showResult(credit) {
    const amount = formatNaira(credit.amount_kobo);
    showToast(
      credit.status === 'matched'
        ? { message: `${amount} matched to ${credit.reference}.` }
        : {
            tone: 'warning',
            message: `${amount} recorded. Nobody is credited until a second admin matches it.`,
          },
    );
  }

  return (
    <DecisionButton
      label="Record a credit"
      icon={Plus}
      variant="primary"
      title="Record a credit"
      message="Copy these from the bank statement, never from a payer's receipt. If the reference and the amount agree, the payment is confirmed at once."
      confirmLabel="Record credit"
      isCreating
      schema={recordSchema}
      defaultValues={{ bank_transaction_id: '', reference: '', amount_kobo: '' }}
      onConfirm={recordCredit.mutateAsync}
      onSuccess={showResult}
    >
      <TransactionIdField />
      <Field
        name="reference"
        label="Narration"
        hint="Paste all of it. We find the payment reference."
      />
      <Field name="amount_kobo" label="Amount received (₦)" inputMode="decimal" />
    </DecisionButton>
  );
}

export function UnmatchedCreditActions({ credit }) {
  const { data: admin } = useCurrentAdmin();
  const matchCredit = useMatchCredit(credit.id);
  const voidCredit = useVoidCredit(credit.id);
  const amount = formatNaira(credit.amount_kobo);

  return (
    <>
      <DecisionButton
        label="Void"
        title="Void this credit?"
        message={`Void this entry of ${amount} if it was mistyped or the money was sent back. Its transaction can then be recorded again.`}
        confirmLabel="Void credit"
        isDestructive
        successMessage="Credit voided."
        onConfirm={() => voidCredit.mutateAsync()}
      />
      {admin?.id === credit.recorded_by.id ? (
        <small className="nowrap">Needs another admin</small>
      ) : (
        <DecisionButton
          label="Match"
          variant="primary"
          title="Match this credit?"
          message={`Check that ${credit.bank_transaction_id} is on the statement for ${amount}. If the payment expects another amount or has closed, the money goes to the payer's wallet. This cannot be undone.`}
          confirmLabel={`Match ${amount}`}
          schema={matchSchema}
          defaultValues={{ reference: credit.expected_kobo ? credit.reference : '' }}
          successMessage={`${amount} matched.`}
          onConfirm={matchCredit.mutateAsync}
        >
          <Field
            name="reference"
            label="Payment reference"
            hint="Look up the payer's name to find it."
          />
        </DecisionButton>
      )}
    </>
  );
}
