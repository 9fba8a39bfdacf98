export const ORDER_STEPS = ['Payment', 'Dispatch', 'Delivery', 'Confirm'];

/**
 * `stepIndex` is the next of `ORDER_STEPS`, and is absent when the order has left that sequence.
 * `guidance` is by the viewer's side.
 */
export const ORDER_STATUSES = {
  pending_payment: {
    label: 'Awaiting payment',
    tone: 'warning',
    icon: 'credit-card-clock-outline',
    stepIndex: 0,
    guidance: { client: 'The stock is kept for you while you pay.' },
  },
  paid: {
    label: 'Awaiting dispatch',
    tone: 'primary',
    icon: 'package-variant-closed',
    stepIndex: 1,
    guidance: {
      client: 'The supplier is getting the materials ready.',
      professional: 'The buyer has paid. Send the materials, then mark the order as dispatched.',
    },
  },
  dispatched: {
    label: 'On the way',
    tone: 'info',
    icon: 'truck-fast-outline',
    stepIndex: 2,
    guidance: {
      client: 'Receipt can be confirmed once the supplier marks it as delivered.',
      professional: 'Take a photo of the materials when they arrive.',
    },
  },
  delivered: {
    label: 'Awaiting confirmation',
    tone: 'warning',
    icon: 'package-variant',
    stepIndex: 3,
    guidance: {
      client: 'Count the materials and check their condition.',
      professional: 'If the buyer has not confirmed after 7 days, Ulofix reviews the order.',
    },
  },
  received: {
    label: 'Completed',
    tone: 'success',
    icon: 'package-variant-closed-check',
    stepIndex: 4,
  },
  disputed: { label: 'In dispute', tone: 'danger', icon: 'scale-balance' },
  expired: { label: 'Not paid', tone: 'neutral', icon: 'timer-off-outline' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'package-variant-closed-remove' },
};
