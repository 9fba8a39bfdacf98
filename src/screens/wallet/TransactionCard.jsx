import { StyleSheet } from 'react-native';

import { AppText, Card, Column, IconTile, Row, StatusPill } from '../../components';
import { useOpenLink } from '../../hooks/useOpenLink';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { formatNaira } from '../../utils/money';

const KINDS = {
  credit: { label: 'Payment', icon: 'arrow-bottom-left', tone: 'success' },
  advance: { label: 'Advance', icon: 'cash-fast', tone: 'success' },
  refund: { label: 'Refund', icon: 'cash-refund', tone: 'info' },
  withdrawal: { label: 'Withdrawal', icon: 'arrow-top-right', tone: 'neutral' },
};

const WITHDRAWAL_STATUSES = {
  pending: { label: 'Pending', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function TransactionCard({ transaction }) {
  const openLink = useOpenLink();
  const { kind, status, title, link, at } = transaction;
  const { label, icon, tone } = KINDS[kind];
  return (
    <Card onPress={link ? () => openLink(link) : undefined} style={styles.card}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" isFlexible>
          <Row gap="none" justify="space-between" isWrapping>
            <AppText variant="bodyStrong">{label}</AppText>
            <SignedAmount transaction={transaction} />
          </Row>
          <AppText variant="caption" color="text" numberOfLines={2}>
            {title}
          </AppText>
          <Row justify="space-between" isWrapping>
            <AppText variant="caption" isFlexible>
              {formatDayAndTime(at)}
            </AppText>
            {kind === 'withdrawal' && <StatusPill {...WITHDRAWAL_STATUSES[status]} />}
          </Row>
          {status === 'failed' && (
            <AppText variant="caption" color="danger">
              {describeFailure(transaction)}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}

export function describeFailure({ failure_reason: reason }) {
  return [reason, 'The money is back in your wallet.'].filter(Boolean).join('\n');
}

function SignedAmount({ transaction }) {
  const isDebit = transaction.kind === 'withdrawal';
  return (
    <AppText
      variant="bodyStrong"
      color={isDebit ? 'text' : 'success'}
      style={[styles.amount, transaction.status === 'failed' && styles.reversed]}
    >
      {`${isDebit ? '−' : '+'}${formatNaira(transaction.amount_kobo)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  amount: { fontVariant: ['tabular-nums'] },
  reversed: { textDecorationLine: 'line-through' },
});
