import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { useSaveBankAccount } from '../../api/wallet';
import { useCurrentUser } from '../../auth/SessionContext';
import { FormScreen, Notice, PasswordField, TextField, useZodForm } from '../../components';
import { createTextSchema, passwordSchema } from '../../utils/schemas';
import { BankField } from './BankField';

// Besides spaces and dashes, a pasted number can carry invisible formatting characters.
const SEPARATORS = /[\s\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]/g;

const schema = z.object({
  bank_code: z.string().min(1, 'Choose your bank.'),
  account_number: z
    .string()
    .overwrite(text => text.replace(SEPARATORS, ''))
    .refine(text => !/^0\d{10}$/.test(text), 'Use 10 digits. For a phone number, drop the first 0.')
    .regex(/^\d{10}$/, 'An account number has exactly 10 digits.'),
  account_name: createTextSchema('Enter the name on the account.', 120),
  password: passwordSchema,
});

export function BankAccountForm({ savedAccount }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const saveBankAccount = useSaveBankAccount();
  const form = useZodForm(schema, {
    bank_code: savedAccount?.bank_code ?? '',
    account_number: savedAccount?.account_number ?? '',
    account_name: savedAccount?.account_name ?? user.name,
    password: '',
  });

  return (
    <FormScreen
      form={form}
      submitLabel="Save account"
      onSubmit={saveBankAccount.mutateAsync}
      successMessage="Bank account saved."
      onSuccess={() => navigation.goBack()}
    >
      {savedAccount && (
        <Notice
          tone="warning"
          message="For your safety, changing your account pauses withdrawals for 24 hours."
        />
      )}
      <BankField name="bank_code" label="Bank" />
      <TextField
        name="account_number"
        label="Account number"
        placeholder="10 digits"
        inputMode="numeric"
        autoComplete="off"
        nextName="account_name"
      />
      <TextField
        name="account_name"
        label="Account name"
        hint="As your bank has it."
        autoCapitalize="words"
        autoComplete="name"
        nextName="password"
      />
      <PasswordField
        name="password"
        label="Ulofix password"
        hint="To confirm it is you. Never enter your bank PIN."
        submitsForm
      />
    </FormScreen>
  );
}
