import { z } from 'zod';

import { useRequestDeletion } from '../../api/account';
import { useWallet } from '../../api/wallet';
import { AppText, FormSheet, PasswordField, TransferSummary, useZodForm } from '../../components';
import { passwordSchema } from '../../utils/schemas';

const deletionSchema = z.object({ password: passwordSchema });

/** The request also pays out `balanceKobo`, so the sheet names the amount and the bank account. */
export function DeletionSheet({ balanceKobo, onClose }) {
  const form = useZodForm(deletionSchema, { password: '' });
  const requestDeletion = useRequestDeletion();
  return (
    <FormSheet
      title="Delete your account?"
      form={form}
      submitLabel="Request deletion"
      submitVariant="danger"
      onSubmit={requestDeletion.mutateAsync}
      onClose={onClose}
    >
      {balanceKobo > 0 && <ClosingWithdrawal amountKobo={balanceKobo} />}
      <PasswordField name="password" label="Password" hint="So we know it is you." submitsForm />
    </FormSheet>
  );
}

function ClosingWithdrawal({ amountKobo }) {
  const account = useWallet().data?.bank_account;
  const recipientName = account
    ? `${account.account_name}, ${account.bank_name} ${account.account_number}`
    : 'your saved bank account';
  return (
    <>
      <AppText color="textSecondary">We will first pay out everything in your wallet.</AppText>
      <TransferSummary amountKobo={amountKobo} recipientName={recipientName} />
    </>
  );
}
