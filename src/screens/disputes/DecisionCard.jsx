import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '../../auth/SessionContext';
import { AppText, Button, Card, Column, DetailRow, Divider, IconTile, Row } from '../../components';
import { formatDateTime } from '../../utils/dates';
import { PAYEE_LABELS } from '../payments/escrowCopy';

/** How an admin split the escrow of a resolved dispute, and why. */
export function DecisionCard({ dispute }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { payer, payee, ref_type: refType } = dispute.escrow;
  const shares = [
    {
      verb: 'Refunded',
      party: 'client',
      isOwn: payer.id === user.id,
      kobo: dispute.resolution_kobo_to_client,
    },
    {
      verb: 'Paid',
      party: PAYEE_LABELS[refType].toLowerCase(),
      isOwn: payee.id === user.id,
      kobo: dispute.resolution_kobo_to_professional,
    },
  ];

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="gavel" tone="success" />
        <Column gap="none" isFlexible>
          <AppText role="heading" variant="heading">
            Ulofix has decided
          </AppText>
          <AppText variant="caption">{formatDateTime(dispute.resolved_at)}</AppText>
        </Column>
      </Row>
      <Column gap="sm">
        {shares.map(({ verb, party, isOwn, kobo }) => (
          <DetailRow
            key={party}
            label={`${verb} to ${isOwn ? 'you' : `the ${party}`}`}
            amountKobo={kobo}
          />
        ))}
      </Column>
      <Divider />
      <AppText selectable>{dispute.resolution_note}</AppText>
      {shares.some(share => share.isOwn && share.kobo > 0) && (
        <Button
          label="Open wallet"
          icon="wallet-outline"
          variant="tinted"
          onPress={() => navigation.navigate('Wallet')}
        />
      )}
    </Card>
  );
}
