import { patchCheckout } from '../rewrites';
import { fillField } from './steps';

const OPEN_CHECKOUT = {
  user: 'pendingPayment.client',
  url: '/checkouts/{pendingPayment.escrow.id}',
};
const BANK_TRANSFER = {
  bank_name: 'Example Bank',
  account_name: 'Ulofix Escrow',
  account_number: '0123456789',
  reference: 'ULF7K2M9QX4',
};
const DISPUTE_URL = '/disputes/{disputedJob.escrow.dispute_id}';

// prettier-ignore
export const MONEY_SCREENS = [
  { name: 'Checkout-pending', ...OPEN_CHECKOUT },
  { name: 'Checkout-declined', ...OPEN_CHECKOUT, rewrite: patchCheckout({ charge_status: 'failed' }) },
  { name: 'Checkout-closed', ...OPEN_CHECKOUT, rewrite: patchCheckout({ status: 'closed' }) },
  { name: 'Checkout-bank-transfer', ...OPEN_CHECKOUT, rewrite: patchCheckout({ bank_transfer: BANK_TRANSFER }) },
  { name: 'Checkout-wrong-amount', ...OPEN_CHECKOUT, rewrite: patchCheckout({ bank_transfer: BANK_TRANSFER, charge_status: 'succeeded' }) },
  { name: 'Checkout-paid', user: 'client', url: '/checkouts/{acceptedJob.escrow.id}' },
  { name: 'Rate', user: 'completed.client', url: '/jobs/{completed.job.id}', steps: ['Rate the artisan', '4 stars'] },
  { name: 'History', user: 'client', url: '/history', newUser: 'newClient' },
  { name: 'Receipt', user: 'client', url: '/receipts/{ratedJob.escrow.id}' },

  { name: 'WalletTab', user: 'artisan', url: '/tabs/wallet', newUser: 'newArtisan' },
  { name: 'Wallet', user: 'resolved.client', url: '/wallet', newUser: 'newClient' },
  { name: 'Withdraw', user: 'artisan', url: '/wallet/withdraw', newUser: 'newArtisan' },
  { name: 'Withdraw-confirm', user: 'artisan', url: '/wallet/withdraw', steps: [fillField('Amount', '5,000'), 'Withdraw'] },
  { name: 'BankAccount', user: 'artisan', url: '/wallet/bank-account', newUser: 'newArtisan' },
  { name: 'BankAccount-banks', user: 'newArtisan', url: '/wallet/bank-account', steps: [/^Bank/] },

  { name: 'RaiseDispute', user: 'client', url: '/escrows/{doneJob.escrow.id}/dispute' },
  { name: 'DisputeDetail', user: 'client', url: DISPUTE_URL },
  { name: 'DisputeDetail-resolved', user: 'resolved.client', url: '/disputes/{resolved.dispute.id}' },
  { name: 'DisputeResponse', user: 'client', url: DISPUTE_URL, steps: ['Add a response'] },
];
