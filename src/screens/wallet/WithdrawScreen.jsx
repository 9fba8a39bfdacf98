import { useState } from 'react';

import { useWallet } from '../../api/wallet';
import { QueryGate } from '../../components';
import { WithdrawalForm } from './WithdrawalForm';
import { WithdrawalResult } from './WithdrawalResult';

export function WithdrawScreen() {
  const query = useWallet();
  const [withdrawal, setWithdrawal] = useState(null);

  if (withdrawal) {
    return <WithdrawalResult withdrawal={withdrawal} />;
  }
  return (
    <QueryGate query={query}>
      {wallet => <WithdrawalForm wallet={wallet} onCreate={setWithdrawal} />}
    </QueryGate>
  );
}
