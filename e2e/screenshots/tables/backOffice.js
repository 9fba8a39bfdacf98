import { removeListItems } from '../rewrites';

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
  { name: 'BankCreditsPage', ...ADMIN, url: '/bank-credits' },
  { name: 'PayoutsPage', ...ADMIN, url: '/payouts' },
  { name: 'LookupPage', ...ADMIN, url: '/lookup?search=Adaeze' },
  { name: 'AuditLogPage', ...QUEUE, url: '/audit-log' },
  { name: 'NotFoundPage', ...ADMIN, url: '/no-such-page' },
];
