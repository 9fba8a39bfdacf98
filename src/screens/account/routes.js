import { AccountDeletionScreen } from './AccountDeletionScreen';
import { AccountScreen } from './AccountScreen';
import { AddRoleScreen } from './AddRoleScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export const stackRoutes = [
  { name: 'Settings', component: SettingsScreen, title: 'Settings', path: 'settings' },
  { name: 'AddRole', component: AddRoleScreen, title: 'Add a role', path: 'add-role' },
  {
    name: 'ChangePassword',
    component: ChangePasswordScreen,
    title: 'Change password',
    path: 'change-password',
  },
  {
    name: 'AccountDeletion',
    component: AccountDeletionScreen,
    title: 'Delete account',
    path: 'account-deletion',
  },
];

export const tabComponents = { AccountTab: AccountScreen };
