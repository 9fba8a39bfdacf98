import { CheckoutScreen } from './CheckoutScreen';
import { HistoryScreen } from './HistoryScreen';
import { RateScreen } from './RateScreen';
import { ReceiptScreen } from './ReceiptScreen';

export const stackRoutes = [
  { name: 'Checkout', component: CheckoutScreen, title: 'Payment', path: 'checkouts/:escrowId' },
  { name: 'History', component: HistoryScreen, title: 'History', path: 'history' },
  { name: 'Receipt', component: ReceiptScreen, title: 'Receipt', path: 'receipts/:escrowId' },
  { name: 'Rate', component: RateScreen, title: 'Leave a rating' },
];
