import { useState } from 'react';

import { useWallet } from '../../api/wallet';
import { AppText, Button, QueryGate, Screen } from '../../components';
import { BankAccountForm } from './BankAccountForm';
import { BankAccountRow } from './BankAccountRow';
import { WithdrawalHoldNotice } from './WithdrawalHoldNotice';

export function BankAccountScreen() {
  const query = useWallet();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <QueryGate query={query}>
      {wallet =>
        wallet.bank_account && !isEditing ? (
          <SavedBankAccount wallet={wallet} onEdit={() => setIsEditing(true)} />
        ) : (
          <BankAccountForm savedAccount={wallet.bank_account} />
        )
      }
    </QueryGate>
  );
}

function SavedBankAccount({ wallet, onEdit }) {
  return (
    <Screen footer={<Button label="Change account" variant="secondary" onPress={onEdit} />}>
      <AppText color="textSecondary">Your withdrawals go to this account.</AppText>
      <BankAccountRow account={wallet.bank_account} />
      <WithdrawalHoldNotice wallet={wallet} />
    </Screen>
  );
}
