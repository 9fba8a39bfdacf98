import { useOrder } from '../../api/orders';
import { getVisibleData, QueryScreen, Section } from '../../components';
import { ChatButton } from '../chat/ChatButton';
import { QuoteLinesCard } from '../materials/QuoteLinesCard';
import { EscrowCard } from '../payments/EscrowCard';
import { ReviewSection } from '../professionals/ReviewSection';
import { OrderDeliveryCard } from './OrderDeliveryCard';
import { OrderParties } from './OrderParties';
import { renderPrimaryAction } from './OrderPrimaryAction';
import { OrderProblemActions } from './OrderProblemActions';
import { OrderStatusCard } from './OrderStatusCard';

export function OrderDetailScreen({ route }) {
  const query = useOrder(route.params.orderId);
  const threadId = getVisibleData(query)?.thread_id;
  const chatButton = Boolean(threadId) && <ChatButton threadId={threadId} />;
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
          <ReviewSection reviews={order.reviews} />
          <OrderProblemActions order={order} />
        </>
      )}
    </QueryScreen>
  );
}
