const FAST_POLL_INTERVAL_MS = 1500;
const FAST_POLL_COUNT = 20;
const SLOW_POLL_INTERVAL_MS = 20_000;

export const CHECKOUT_STAGES = {
  paid: { icon: 'check-decagram', tone: 'success', title: 'Payment received' },
  closed: {
    icon: 'timer-off-outline',
    tone: 'neutral',
    title: 'This payment has closed',
    message: 'If you already paid, the money goes to your Ulofix wallet when it arrives.',
  },
  failed: {
    icon: 'close-circle-outline',
    tone: 'danger',
    title: 'Payment failed',
    message: 'It did not go through. Check with your bank, then try again.',
  },
  wrongAmount: {
    icon: 'alert-outline',
    tone: 'warning',
    title: 'We got a different amount',
    message: 'That money is in your Ulofix wallet. Pay the exact amount to continue.',
  },
  notStarted: {
    icon: 'alert-outline',
    tone: 'warning',
    title: 'Payment has not started',
    message: 'We could not reach the payment service.',
  },
  paymentPage: {
    icon: 'open-in-new',
    tone: 'escrow',
    title: 'Finish on the payment page',
    message: 'Come back here when you have paid. This screen updates by itself.',
  },
  processing: {
    icon: 'timer-sand',
    tone: 'escrow',
    title: 'Confirming your payment',
    message: 'You can leave this screen. We will notify you when it arrives.',
  },
};

/** Returns a key of `CHECKOUT_STAGES`, or `bankTransfer` while a transfer is awaited. */
export function getCheckoutStage({ checkout }) {
  // Only the payer gets a checkout, and everyone else sees an escrow only once it is funded.
  if (!checkout || checkout.status === 'paid') {
    return 'paid';
  }
  if (checkout.status === 'closed') {
    return 'closed';
  }
  if (checkout.bank_transfer && checkout.charge_status !== 'failed') {
    return 'bankTransfer';
  }
  if (checkout.charge_status !== 'pending') {
    return { failed: 'failed', succeeded: 'wrongAmount' }[checkout.charge_status] ?? 'notStarted';
  }
  return checkout.checkout_url ? 'paymentPage' : 'processing';
}

/** A `refetchInterval` that slows down to save data. A person confirms a bank transfer, so it starts slow. */
export function getPollInterval({ state }) {
  const checkout = state.data?.checkout;
  if (checkout?.status !== 'open') {
    return false;
  }
  const isResultImminent = !checkout.bank_transfer && state.dataUpdateCount <= FAST_POLL_COUNT;
  return isResultImminent && checkout.charge_status === 'pending'
    ? FAST_POLL_INTERVAL_MS
    : SLOW_POLL_INTERVAL_MS;
}
