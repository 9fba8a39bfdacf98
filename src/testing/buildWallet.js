export function buildWallet(overrides) {
  return {
    balance_kobo: 1_300_000,
    incoming_escrow_kobo: 0,
    outgoing_escrow_kobo: 0,
    earned_kobo: 0,
    pending_withdrawal_kobo: 0,
    minimum_withdrawal_kobo: 100_000,
    bank_account: {
      bank_code: '058',
      bank_name: 'Guaranty Trust Bank (GTBank)',
      account_number: '0123456789',
      account_name: 'Ada Obi',
    },
    ...overrides,
  };
}

export function buildWithdrawal(overrides) {
  return {
    id: 'withdrawal-1',
    kind: 'withdrawal',
    amount_kobo: 500_000,
    status: 'paid',
    title: 'Guaranty Trust Bank (GTBank) ending 6789',
    at: '2027-01-06T10:00:00Z',
    ...overrides,
  };
}
