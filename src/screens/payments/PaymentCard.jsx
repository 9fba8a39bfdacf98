import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '../../auth/SessionContext';
import { Amount, AppText, Card, Column, Icon, IconTile, Row, StatusPill } from '../../components';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { ESCROW_STATUSES } from './escrowCopy';

/** A funded escrow in the payment history. It opens the receipt. */
export function PaymentCard({ escrow }) {
  const navigation = useNavigation();
  const isPayer = useCurrentUser().id === escrow.payer.id;
  const counterpart = isPayer ? `To ${escrow.payee.name}` : `From ${escrow.payer.name}`;
  return (
    <Card onPress={() => navigation.navigate('Receipt', { escrowId: escrow.id })}>
      <Row gap="md">
        <IconTile
          icon={isPayer ? 'arrow-top-right' : 'arrow-bottom-left'}
          tone={isPayer ? 'neutral' : 'success'}
        />
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {escrow.title}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {joinParts(formatDate(escrow.funded_at), counterpart)}
          </AppText>
        </Column>
        <Icon name="chevron-right" size={22} />
      </Row>
      <Row justify="space-between" isWrapping>
        <StatusPill {...ESCROW_STATUSES[escrow.status]} />
        <Amount kobo={escrow.amount_kobo} />
      </Row>
    </Card>
  );
}
