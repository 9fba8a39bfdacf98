import {
  ArrowDownToLine,
  ArrowUpFromLine,
  BadgeCheck,
  HandCoins,
  Hourglass,
  LayoutDashboard,
  Scale,
  ScrollText,
  Search,
} from 'lucide-react';

// `countField` names the queue's size in the API's `Dashboard`.
export const DECISION_QUEUES = [
  {
    path: '/verifications',
    label: 'Verifications',
    icon: BadgeCheck,
    countField: 'verification_count',
  },
  { path: '/advances', label: 'Advances', icon: HandCoins, countField: 'advance_count' },
  { path: '/disputes', label: 'Disputes', icon: Scale, countField: 'dispute_count' },
  { path: '/unconfirmed', label: 'Unconfirmed', icon: Hourglass, countField: 'unconfirmed_count' },
];

export const BANK_QUEUES = [
  {
    path: '/bank-credits',
    label: 'Bank credits',
    icon: ArrowDownToLine,
    countField: 'unmatched_credit_count',
  },
  { path: '/payouts', label: 'Payouts', icon: ArrowUpFromLine, countField: 'payout_count' },
];

export const NAVIGATION_GROUPS = [
  { title: 'Overview', links: [{ path: '/', label: 'Dashboard', icon: LayoutDashboard }] },
  { title: 'Decisions', links: DECISION_QUEUES },
  { title: 'Bank transfers', links: BANK_QUEUES },
  {
    title: 'Records',
    links: [
      { path: '/lookup', label: 'Look up', icon: Search },
      { path: '/audit-log', label: 'Audit log', icon: ScrollText },
    ],
  },
];
