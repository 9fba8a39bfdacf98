import { formatNaira } from '../../utils/money';

/** `StatusPill` props by escrow status. */
export const ESCROW_STATUSES = {
  pending_payment: { label: 'Awaiting payment', tone: 'warning', icon: 'clock-outline' },
  held: { label: 'Held in escrow', tone: 'escrow', icon: 'shield-lock' },
  partially_released: { label: 'Held in escrow', tone: 'escrow', icon: 'shield-lock' },
  disputed: { label: 'In dispute', tone: 'danger', icon: 'shield-alert' },
  released: { label: 'Released', tone: 'success', icon: 'shield-check' },
  refunded: { label: 'Refunded', tone: 'info', icon: 'cash-refund' },
  expired: { label: 'Not paid', tone: 'neutral', icon: 'timer-off-outline' },
};

export const PAYEE_LABELS = { job: 'Artisan', order: 'Supplier' };

/** Returns the route name, its params and the button label for the job or order of `escrow`. */
export function getWorkRoute(escrow) {
  return escrow.ref_type === 'job'
    ? { name: 'JobDetail', params: { jobId: escrow.ref_id }, label: 'View job' }
    : { name: 'OrderDetail', params: { orderId: escrow.ref_id }, label: 'View order' };
}

/** Tells `userId` where the money of `escrow` is, as a `headline` and an optional `detail`. */
export function describeEscrow(escrow, userId) {
  switch (escrow.status) {
    case 'pending_payment':
      return describeUnpaidEscrow(escrow, userId);
    case 'expired':
      return { headline: 'No payment arrived in time' };
    case 'disputed':
      return {
        headline: `${formatNaira(escrow.balance_kobo)} is frozen`,
        detail: 'It stays in escrow until Ulofix decides the dispute.',
      };
    case 'released':
      return { headline: describeRelease(escrow, userId), detail: describeRefund(escrow, userId) };
    case 'refunded':
      return { headline: describeRefund(escrow, userId), detail: describeRelease(escrow, userId) };
    default:
      return describeHeldEscrow(escrow, userId);
  }
}

function describeUnpaidEscrow(escrow, userId) {
  const amount = formatNaira((escrow.checkout ?? escrow).amount_kobo);
  if (escrow.checkout?.bank_transfer) {
    return {
      headline: `We are waiting for your ${amount} transfer`,
      detail: 'If you have sent it, do not send it again. We will notify you when it arrives.',
    };
  }
  const payment = escrow.payer.id === userId ? 'your payment' : 'the payment';
  return {
    headline: `${amount} is not paid yet`,
    detail: `The ${escrow.ref_type} starts when ${payment} reaches escrow.`,
  };
}

function describeHeldEscrow(escrow, userId) {
  const balance = formatNaira(escrow.balance_kobo);
  const subject = escrow.ref_type === 'job' ? 'the work' : 'the delivery';
  if (escrow.payee.id === userId) {
    return {
      headline: `${balance} is held for you`,
      detail: `It goes to your wallet when ${subject} is confirmed.`,
    };
  }
  const condition = escrow.payer.id === userId ? 'you confirm' : `${subject} is confirmed`;
  return {
    headline: `${balance} is held until ${condition}`,
    detail: `Only then is it paid to ${escrow.payee.name}.`,
  };
}

function describeRelease(escrow, userId) {
  return describeTransfer(escrow.released_kobo, 'paid', escrow.payee, userId);
}

function describeRefund(escrow, userId) {
  return describeTransfer(escrow.refunded_kobo, 'refunded', escrow.payer, userId);
}

function describeTransfer(kobo, verb, recipient, userId) {
  if (kobo === 0) {
    return undefined;
  }
  const destination = recipient.id === userId ? 'your wallet' : recipient.name;
  return `${formatNaira(kobo)} was ${verb} to ${destination}`;
}
