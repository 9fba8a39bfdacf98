import { createTextSchema } from '../../../../src/utils/schemas';
import { Field } from '../../components/Field';

export const transactionIdSchema = createTextSchema('Enter the transaction ID.', 100);

export function TransactionIdField() {
  return (
    <Field
      name="bank_transaction_id"
      label="Bank transaction ID"
      hint="The session ID or transaction reference on the statement."
    />
  );
}
