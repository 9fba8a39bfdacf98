import { useNavigation } from '@react-navigation/native';

import { useWallet, useWalletTransactions } from '../../api/wallet';
import { useActiveRole } from '../../auth/SessionContext';
import { Button, PagedList, QueryContent, Row, Screen, SectionHeader } from '../../components';
import { isProfessionalRole } from '../../utils/roles';
import { BalanceCard } from './BalanceCard';
import { TransactionCard } from './TransactionCard';
import { WithdrawalHoldNotice } from './WithdrawalHoldNotice';

export function WalletScreen() {
  const { activeRole } = useActiveRole();
  const walletQuery = useWallet();
  const transactionsQuery = useWalletTransactions();

  function refetch(options) {
    return Promise.all([walletQuery.refetch(options), transactionsQuery.refetch(options)]);
  }

  // Without a balance to show, the list's own skeleton or error stands for both requests.
  const hasSummary = Boolean(walletQuery.data ?? transactionsQuery.data);
  return (
    <Screen isScrollable={false}>
      <PagedList
        query={{ ...transactionsQuery, refetch }}
        header={
          hasSummary && (
            <QueryContent query={walletQuery}>
              {wallet => <WalletSummary wallet={wallet} />}
            </QueryContent>
          )
        }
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

function WalletSummary({ wallet }) {
  const navigation = useNavigation();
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
      <SectionHeader title="Transactions" />
    </>
  );
}
