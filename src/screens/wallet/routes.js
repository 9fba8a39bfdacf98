import { BankAccountScreen } from './BankAccountScreen';
import { WalletScreen } from './WalletScreen';
import { WithdrawScreen } from './WithdrawScreen';

export const stackRoutes = [
  { name: 'Wallet', component: WalletScreen, title: 'Wallet', path: 'wallet' },
  { name: 'Withdraw', component: WithdrawScreen, title: 'Withdraw', path: 'wallet/withdraw' },
  {
    name: 'BankAccount',
    component: BankAccountScreen,
    title: 'Bank account',
    path: 'wallet/bank-account',
  },
];

export const tabComponents = { WalletTab: WalletScreen };
