// The sample data is paid through the fake gateway, so it has no bank credits or payouts.

const OTHER_ADMIN = { id: 'admin-2', name: 'Halima Yusuf', email: 'halima@ulofix.test' };
const CREATED_AT = '2027-01-05T09:00:00Z';

const CREDIT = { status: 'unmatched', recorded_by: OTHER_ADMIN, created_at: CREATED_AT };
const PAYOUT = { status: 'pending', created_at: CREATED_AT };

export const BANK_CREDITS = [
  {
    ...CREDIT,
    id: 'credit-1',
    bank_transaction_id: '000013270105091502000482916375',
    reference: 'UFXMGTJ6Q8B3G',
    amount_kobo: 1_200_000,
    expected_kobo: 1_300_000,
  },
  {
    ...CREDIT,
    id: 'credit-2',
    bank_transaction_id: '100004270105101133000127740918',
    reference: 'TRF FROM ADAEZE OKAFOR FOR PLUMBER',
    amount_kobo: 4_500_000,
  },
];

export const BANK_PAYOUTS = [
  {
    ...PAYOUT,
    id: 'payout-1',
    amount_kobo: 5_000_000,
    bank_account: {
      bank_name: 'Guaranty Trust Bank',
      account_number: '******6789',
      account_name: 'Emeka Nwosu',
    },
  },
  {
    ...PAYOUT,
    id: 'payout-2',
    amount_kobo: 2_250_000,
    bank_account: {
      bank_name: 'OPay',
      account_number: '******4567',
      account_name: 'Umeh Building Supplies',
    },
    claimed_by: OTHER_ADMIN,
    claimed_at: CREATED_AT,
  },
];

/** Returns a rewrite under which the server takes bank transfers and lists `items`. */
export function listBankRecords(items) {
  return ({ status, body }) => ({
    status,
    body: body.items ? { items } : { ...body, has_bank_transfer_gateway: true },
  });
}
