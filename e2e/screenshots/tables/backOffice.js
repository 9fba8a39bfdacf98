import { removeListItems } from '../rewrites';
import { BANK_CREDITS, BANK_PAYOUTS, listBankRecords } from './bankRecords';

const ADMIN = { user: 'admin' };
const QUEUE = { user: 'admin', emptyRewrite: removeListItems };

// prettier-ignore
export const BACK_OFFICE_SCREENS = [
  { name: 'SignInPage', url: '/' },
  { name: 'DashboardPage', ...ADMIN, url: '/' },
  { name: 'VerificationsPage', ...QUEUE, url: '/verifications' },
  { name: 'VerificationsPage-drawer', ...ADMIN, url: '/verifications', steps: [/^Review/] },
  { name: 'AdvancesPage', ...QUEUE, url: '/advances' },
  { name: 'AdvancesPage-approve', ...ADMIN, url: '/advances', steps: ['Approve'] },
  { name: 'DisputesPage', ...QUEUE, url: '/disputes' },
  { name: 'UnconfirmedPage', ...QUEUE, url: '/unconfirmed' },
  { name: 'CasePage-dispute', ...ADMIN, url: '/cases/{disputedJob.escrow.id}' },
  { name: 'CasePage-unconfirmed', ...ADMIN, url: '/cases/{doneJob.escrow.id}' },
  { name: 'BankCreditsPage', ...QUEUE, url: '/bank-credits', rewrite: listBankRecords(BANK_CREDITS) },
  { name: 'BankCreditsPage-record', ...ADMIN, url: '/bank-credits', rewrite: listBankRecords(BANK_CREDITS), steps: ['Record a credit'] },
  { name: 'PayoutsPage', ...QUEUE, url: '/payouts', rewrite: listBankRecords(BANK_PAYOUTS) },
  { name: 'LookupPage', ...ADMIN, url: '/lookup?search=Adaeze' },
  { name: 'LookupPage-transfers', ...ADMIN, url: '/lookup?search={artisan.email}', steps: ['Transfers'] },
  { name: 'AuditLogPage', ...QUEUE, url: '/audit-log' },
  { name: 'NotFoundPage', ...ADMIN, url: '/no-such-page' },
];
