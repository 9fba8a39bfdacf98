import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useOrderAction } from '../../api/orders';
import { ListRow, ReasonSheet, RowGroup, Section } from '../../components';
import { formatNaira } from '../../utils/money';

/** Cancellation and disputes. It renders nothing when neither is allowed. */
export function OrderProblemActions({ order }) {
  const navigation = useNavigation();
  const cancelOrder = useOrderAction(order.id, 'cancel');
  const [isCancelling, setIsCancelling] = useState(false);
  const canCancel = order.allowed_actions.includes('cancel');
  const canDispute = order.allowed_actions.includes('raise_dispute');
  if (!canCancel && !canDispute) {
    return null;
  }
  return (
    <Section title="Something wrong?">
      <RowGroup>
        {canCancel && (
          <ListRow
            aria-label="Cancel order"
            icon="close-circle-outline"
            tone="danger"
            title="Cancel order"
            subtitle="Refund the buyer in full"
            onPress={() => setIsCancelling(true)}
          />
        )}
        {canDispute && (
          <ListRow
            aria-label="Raise dispute"
            icon="scale-balance"
            tone="danger"
            title="Raise dispute"
            subtitle="Ask Ulofix to decide"
            onPress={() => navigation.navigate('RaiseDispute', { escrowId: order.escrow.id })}
          />
        )}
      </RowGroup>
      {isCancelling && (
        <ReasonSheet
          title="Cancel this order?"
          message={`${formatNaira(order.escrow.balance_kobo)} goes back to ${order.buyer.name}, and the items return to your stock.`}
          submitLabel="Cancel and refund"
          submitVariant="danger"
          successMessage="Order cancelled and refunded."
          onSubmit={reason => cancelOrder.mutateAsync({ reason })}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Section>
  );
}
