/** Builds ₦13,000 that the default user has paid for a job and that is still held. */
export function buildEscrow(overrides) {
  return {
    id: 'escrow-1',
    ref_type: 'job',
    ref_id: 'job-1',
    title: 'Leaking kitchen sink',
    status: 'held',
    amount_kobo: 1_300_000,
    released_kobo: 0,
    refunded_kobo: 0,
    balance_kobo: 1_300_000,
    payer: { id: 'user-1', name: 'Ada Obi' },
    payee: { id: 'artisan-1', name: 'Chinedu Okafor' },
    gateway_ref: 'UFX7K3M9QPA2D',
    receipt_number: 'UF-000042',
    funded_at: '2027-01-05T10:00:00Z',
    created_at: '2027-01-05T09:58:00Z',
    ...overrides,
  };
}

export function buildCheckout(overrides) {
  return {
    id: 'checkout-1',
    purpose: 'quote',
    source_id: 'quote-1',
    status: 'open',
    amount_kobo: 1_300_000,
    expires_at: '2027-01-05T10:28:00Z',
    charge_status: 'pending',
    ...overrides,
  };
}

/** Builds what accepting a quote returns. */
export function buildUnpaidEscrow(checkoutOverrides) {
  return buildEscrow({
    status: 'pending_payment',
    balance_kobo: 0,
    receipt_number: undefined,
    funded_at: undefined,
    checkout: buildCheckout(checkoutOverrides),
  });
}
