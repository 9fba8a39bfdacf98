import { useOrder } from '../../api/orders';
import { IconButton, QueryScreen, Section } from '../../components';
import { QuoteLinesCard } from '../materials/QuoteLinesCard';
import { EscrowCard } from '../payments/EscrowCard';
import { ReviewCard } from '../professionals/ReviewCard';
import { OrderDeliveryCard } from './OrderDeliveryCard';
import { OrderParties } from './OrderParties';
import { renderPrimaryAction } from './OrderPrimaryAction';
import { OrderProblemActions } from './OrderProblemActions';
import { OrderStatusCard } from './OrderStatusCard';

export function OrderDetailScreen({ navigation, route }) {
  const query = useOrder(route.params.orderId);
  const threadId = query.data?.thread_id;
  const chatButton = Boolean(threadId) && (
    <IconButton
      icon="message-text-outline"
      label="Chat"
      onPress={() => navigation.navigate('Chat', { threadId })}
    />
  );
  return (
    <QueryScreen query={query} headerRight={chatButton} renderFooter={renderPrimaryAction}>
      {order => (
        <>
          <OrderStatusCard order={order} />
          <EscrowCard
            escrow={order.escrow}
            canViewReceipt={order.allowed_actions.includes('view_receipt')}
          />
          <Section title="Items">
            <QuoteLinesCard quote={order} />
          </Section>
          <Section title="Delivery">
            <OrderDeliveryCard order={order} />
            <OrderParties order={order} />
          </Section>
          {order.reviews.length > 0 && (
            <Section title="Ratings">
              {order.reviews.map(review => (
                <ReviewCard key={review.id} review={review} />
              ))}
            </Section>
          )}
          <OrderProblemActions order={order} />
        </>
      )}
    </QueryScreen>
  );
}
