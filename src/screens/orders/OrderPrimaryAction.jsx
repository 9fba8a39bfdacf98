import { useState } from 'react';

import { useOrderAction } from '../../api/orders';
import { Button, useConfirmation } from '../../components';
import { RateButton, ReleaseButton } from '../payments/SettlementButtons';
import { DeliverySheet } from './DeliverySheet';

const BUTTONS_BY_ACTION = {
  dispatch: DispatchButton,
  deliver: DeliverButton,
  confirm: ConfirmReceiptButton,
  rate: RateOrderButton,
};

/** Renders the viewer's one next step, or null. During a dispute, confirmation stays in view but disabled. */
export function renderPrimaryAction(order) {
  const isConfirmationFrozen =
    order.status === 'disputed' &&
    order.viewer_side === 'client' &&
    order.allowed_actions.includes('view_receipt');
  const action = isConfirmationFrozen
    ? 'confirm'
    : order.allowed_actions.find(name => name in BUTTONS_BY_ACTION);
  const ActionButton = BUTTONS_BY_ACTION[action];
  return ActionButton ? <ActionButton order={order} /> : null;
}

function DispatchButton({ order }) {
  const confirm = useConfirmation();
  const dispatchOrder = useOrderAction(order.id, 'dispatch');
  const confirmation = {
    title: 'Are the materials on the way?',
    message: `We will tell ${order.buyer.name}. You cannot cancel the order after this.`,
    confirmLabel: 'Yes, dispatched',
    onConfirm: dispatchOrder.mutateAsync,
  };
  return (
    <Button
      label="Mark as dispatched"
      icon="truck-fast-outline"
      onPress={() => confirm(confirmation)}
    />
  );
}

function DeliverButton({ order }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Mark as delivered" icon="camera-outline" onPress={() => setIsOpen(true)} />
      {isOpen && <DeliverySheet orderId={order.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ConfirmReceiptButton({ order }) {
  const confirmOrder = useOrderAction(order.id, 'confirm');
  return (
    <ReleaseButton
      label="Confirm receipt"
      escrow={order.escrow}
      isDisabled={!order.allowed_actions.includes('confirm')}
      onConfirm={confirmOrder.mutateAsync}
    />
  );
}

function RateOrderButton({ order }) {
  return <RateButton escrow={order.escrow} side={order.viewer_side} />;
}
