import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '../../auth/SessionContext';
import { Amount, AppText, Card, Column, IconTile, Row, StatusPill } from '../../components';
import { formatDay } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { ORDER_STATUSES } from './orderStatuses';

/** An `OrderSummary` that opens its order. */
export function OrderCard({ order }) {
  const navigation = useNavigation();
  const isSupplier = useCurrentUser().id === order.supplier.id;
  const { label, tone, icon } = ORDER_STATUSES[order.status];
  return (
    <Card onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} size={48} />
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {order.title}
          </AppText>
          <AppText variant="caption" color="text" numberOfLines={1}>
            {isSupplier ? order.buyer.name : order.supplier.name}
          </AppText>
          <AppText variant="caption">
            {joinParts(order.area_name, formatDay(order.created_at))}
          </AppText>
        </Column>
      </Row>
      <Row justify="space-between" isWrapping>
        <StatusPill label={label} tone={tone} />
        <Amount kobo={order.total_kobo} />
      </Row>
    </Card>
  );
}
