import { useNavigation } from '@react-navigation/native';

import { useWallet, useWalletTransactions } from '../../api/wallet';
import { useActiveRole } from '../../auth/SessionContext';
import { Button, PagedList, Row, Screen, Section } from '../../components';
import { isProfessionalRole } from '../../utils/roles';
import { BalanceCard } from './BalanceCard';
import { TransactionCard } from './TransactionCard';
import { WithdrawalHoldNotice } from './WithdrawalHoldNotice';

export function WalletScreen() {
  const { activeRole } = useActiveRole();
  const { wallet, query } = useWalletWithTransactions();
  return (
    <Screen isScrollable={false}>
      <PagedList
        query={query}
        header={wallet && <WalletSummary wallet={wallet} />}
        empty={{
          icon: 'wallet-outline',
          tone: 'escrow',
          title: 'No transactions yet',
          message: isProfessionalRole(activeRole)
            ? 'Your payment arrives here as soon as a client confirms.'
            : 'Refunds arrive here, and you can send them to your bank.',
        }}
        renderItem={({ item }) => <TransactionCard transaction={item} />}
      />
    </Screen>
  );
}

/** Joins both requests into one list query, so the screen has one skeleton, error and refresh. */
function useWalletWithTransactions() {
  const summary = useWallet();
  const transactions = useWalletTransactions();
  const query = {
    ...(summary.data ? transactions : summary),
    isRefetchError: summary.isRefetchError || transactions.isRefetchError,
    refetch: options => Promise.all([summary.refetch(options), transactions.refetch(options)]),
  };
  return { wallet: summary.data, query };
}

function WalletSummary({ wallet }) {
  const navigation = useNavigation();
  const isProfessional = isProfessionalRole(useActiveRole().activeRole);
  return (
    <>
      <BalanceCard wallet={wallet} />
      <Row>
        <Button
          label="Withdraw"
          icon="bank-transfer-out"
          isFlexible
          onPress={() => navigation.navigate('Withdraw')}
        />
        <Button
          label={wallet.bank_account ? 'Bank account' : 'Add bank'}
          icon={wallet.bank_account ? 'bank-outline' : 'bank-plus'}
          variant="secondary"
          isFlexible
          onPress={() => navigation.navigate('BankAccount')}
        />
      </Row>
      <WithdrawalHoldNotice wallet={wallet} />
      <Section
        title="Transactions"
        actionLabel="Earnings"
        onAction={isProfessional ? () => navigation.navigate('EarningsReport') : undefined}
      />
    </>
  );
}
