import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { useCreateWithdrawal } from '../../api/wallet';
import {
  Amount,
  AmountField,
  AppText,
  Button,
  Card,
  Column,
  FieldFrame,
  FormScreen,
  Notice,
  Row,
  useZodForm,
} from '../../components';
import { useStableId } from '../../hooks/useStableId';
import { formatAmountInput, formatNaira } from '../../utils/money';
import { createAmountSchema } from '../../utils/schemas';
import { BankAccountRow } from './BankAccountRow';
import { WithdrawalHoldNotice } from './WithdrawalHoldNotice';

export function WithdrawalForm({ wallet, onCreate }) {
  const navigation = useNavigation();
  const id = useStableId();
  const createWithdrawal = useCreateWithdrawal();
  const form = useZodForm(createSchema(wallet, createWithdrawal.variables?.amount_kobo), {
    amount_kobo: '',
  });
  const account = wallet.bank_account;

  function fillWholeBalance() {
    form.setValue('amount_kobo', formatAmountInput(wallet.balance_kobo), { shouldValidate: true });
  }

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      submitLabel="Withdraw"
      isSubmitDisabled={!account || Boolean(wallet.withdrawals_blocked_until)}
      getConfirmation={values => ({
        title: 'Send to your bank?',
        amountKobo: values.amount_kobo,
        recipientName: account.account_name,
        message: `${account.bank_name}, account ${account.account_number}. A transfer cannot be undone.`,
        confirmLabel: 'Send money',
      })}
      onSubmit={values => createWithdrawal.mutateAsync({ id, ...values })}
      onSuccess={withdrawal => onCreate(withdrawal)}
    >
      <AvailableBalance wallet={wallet} onChooseAll={fillWholeBalance} />
      <WithdrawalHoldNotice wallet={wallet} />
      <AmountField
        name="amount_kobo"
        label="Amount"
        hint={`At least ${formatNaira(wallet.minimum_withdrawal_kobo)}. There is no fee.`}
      />
      <FieldFrame label="Send to">
        <BankAccountRow account={account} onPress={() => navigation.navigate('BankAccount')} />
      </FieldFrame>
    </FormScreen>
  );
}

/** A request whose response was lost may have lowered the balance, so its `sentKobo` stays valid. */
function createSchema(wallet, sentKobo = 0) {
  return z.object({
    amount_kobo: createAmountSchema({
      minKobo: wallet.minimum_withdrawal_kobo,
      minMessage: `The minimum withdrawal is ${formatNaira(wallet.minimum_withdrawal_kobo)}.`,
      maxKobo: Math.max(wallet.balance_kobo, sentKobo),
      maxMessage: `You have only ${formatNaira(wallet.balance_kobo)} to withdraw.`,
    }),
  });
}

function AvailableBalance({ wallet, onChooseAll }) {
  const shortfallKobo = wallet.minimum_withdrawal_kobo - wallet.balance_kobo;
  return (
    <>
      <Card tone="escrow">
        <Row justify="space-between" isWrapping>
          <Column gap="none">
            <AppText variant="caption" color="text">
              Available balance
            </AppText>
            <Amount kobo={wallet.balance_kobo} variant="title" color="escrow" />
          </Column>
          {shortfallKobo <= 0 && (
            <Button label="Use all" variant="secondary" isCompact onPress={onChooseAll} />
          )}
        </Row>
      </Card>
      {shortfallKobo > 0 && (
        <Notice
          tone="warning"
          message={`You need ${formatNaira(shortfallKobo)} more to reach the ${formatNaira(wallet.minimum_withdrawal_kobo)} minimum.`}
        />
      )}
    </>
  );
}
