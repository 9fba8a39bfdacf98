import { AppText, Card, PhotoStrip, Row, StatusPill, Stepper } from '../../components';
import { formatDay } from '../../utils/dates';
import { ORDER_STATUSES, ORDER_STEPS } from './orderStatuses';

export function OrderStatusCard({ order }) {
  const { label, tone, stepIndex, guidance } = ORDER_STATUSES[order.status];
  const message = order.cancellation_reason
    ? `Supplier's reason: ${order.cancellation_reason}`
    : guidance?.[order.viewer_side];
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <StatusPill label={label} tone={tone} />
        <AppText variant="caption">{formatDay(order.created_at)}</AppText>
      </Row>
      <AppText role="heading" variant="heading">
        {order.title}
      </AppText>
      {stepIndex !== undefined && <Stepper steps={ORDER_STEPS} currentIndex={stepIndex} />}
      {Boolean(message) && <AppText variant="caption">{message}</AppText>}
      {order.delivery_photo && (
        <Row gap="md">
          <PhotoStrip photos={[order.delivery_photo]} size={64} />
          <AppText variant="label" isFlexible>
            Photo of the delivery
          </AppText>
        </Row>
      )}
    </Card>
  );
}
