import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '../../auth/SessionContext';
import { AppText, Button, Card, Column, DetailRow, Icon, Row } from '../../components';
import { describeEscrow, ESCROW_STATUSES } from './escrowCopy';

/** Says where the money of a job or order is, with links to its checkout, dispute and receipt. */
export function EscrowCard({ escrow, canViewReceipt = false }) {
  const user = useCurrentUser();
  const { label, icon } = ESCROW_STATUSES[escrow.status];
  const { headline, detail } = describeEscrow(escrow, user.id);
  const tone = escrow.status === 'disputed' ? 'danger' : 'escrow';
  const hasAdvance = escrow.released_kobo > 0 && !escrow.settled_at;

  return (
    <Card tone={tone}>
      <Column gap="xs">
        <Row gap="xs">
          <Icon name={icon} size={18} color={tone} />
          <AppText variant="label" color={tone} isFlexible>
            {label}
          </AppText>
        </Row>
        <AppText variant="heading">{headline}</AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="text">
            {detail}
          </AppText>
        )}
      </Column>
      {hasAdvance && (
        <Column gap="xs">
          <DetailRow label="Paid into escrow" amountKobo={escrow.amount_kobo} />
          <DetailRow label="Advance paid out" amountKobo={escrow.released_kobo} />
        </Column>
      )}
      <EscrowLinks escrow={escrow} canViewReceipt={canViewReceipt} />
    </Card>
  );
}

function EscrowLinks({ escrow, canViewReceipt }) {
  const navigation = useNavigation();
  const links = [
    escrow.checkout?.status === 'open' && {
      label: escrow.checkout.bank_transfer ? 'Transfer details' : 'Finish payment',
      variant: 'primary',
      onPress: () => navigation.navigate('Checkout', { escrowId: escrow.id }),
    },
    escrow.dispute_id && {
      label: 'View dispute',
      icon: 'scale-balance',
      onPress: () => navigation.navigate('DisputeDetail', { disputeId: escrow.dispute_id }),
    },
    canViewReceipt && {
      label: 'Receipt',
      icon: 'receipt-text-outline',
      onPress: () => navigation.navigate('Receipt', { escrowId: escrow.id }),
    },
  ].filter(Boolean);

  if (links.length === 0) {
    return null;
  }
  return (
    <Row isWrapping>
      {links.map(link => (
        <Button key={link.label} variant="secondary" isCompact {...link} />
      ))}
    </Row>
  );
}
