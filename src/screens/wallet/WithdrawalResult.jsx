import { useNavigation } from '@react-navigation/native';

import { Amount, AppText, Button, Card, Screen } from '../../components';
import { ResultHeader } from '../payments/ResultHeader';
import { describeFailure } from './TransactionCard';

const RESULTS = {
  paid: { icon: 'check-decagram', tone: 'success', title: 'Money sent' },
  pending: {
    icon: 'timer-sand',
    tone: 'warning',
    title: 'Withdrawal pending',
    message: 'We will notify you when it is paid. If it fails, it returns to your wallet.',
  },
  failed: { icon: 'close-circle-outline', tone: 'danger', title: 'Withdrawal failed' },
};

export function WithdrawalResult({ withdrawal }) {
  const navigation = useNavigation();
  const result = RESULTS[withdrawal.status];
  const hasFailed = withdrawal.status === 'failed';
  const footer = (
    <>
      {hasFailed && (
        <Button label="Check bank account" onPress={() => navigation.replace('BankAccount')} />
      )}
      <Button
        label="Done"
        variant={hasFailed ? 'secondary' : 'primary'}
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ResultHeader
        {...result}
        message={hasFailed ? describeFailure(withdrawal) : result.message}
      />
      <Card gap="xs">
        <Amount kobo={withdrawal.amount_kobo} variant="display" align="center" />
        <AppText color="textSecondary" align="center">{`to ${withdrawal.title}`}</AppText>
      </Card>
    </Screen>
  );
}
