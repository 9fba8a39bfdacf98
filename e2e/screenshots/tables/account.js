import { createEmail, PASSWORD } from '../../support/accountBuilders';
import { fillField } from './steps';

const SIGN_UP_STEPS = [
  'Create account',
  fillField('Email', createEmail()),
  fillField('Password', PASSWORD),
  /^Artisan/,
  'Continue',
];
const RESET_STEPS = ['Sign in', 'Forgot your password?'];

// prettier-ignore
export const ACCOUNT_SCREENS = [
  { name: 'Welcome', url: '/' },
  { name: 'SignUp', url: '/', steps: ['Create account'] },
  { name: 'SignUp-errors', url: '/', steps: ['Create account', 'Continue'] },
  { name: 'VerifyEmail', url: '/', steps: SIGN_UP_STEPS },
  { name: 'SignIn', url: '/', steps: ['Sign in'] },
  { name: 'ForgotPassword', url: '/', steps: RESET_STEPS },
  { name: 'ResetPassword', url: '/', steps: [...RESET_STEPS, fillField('Email', createEmail()), 'Send code'] },
  { name: 'ProfileSetup', user: 'unnamedUser', url: '/', steps: [] },
  { name: 'ServiceArea', user: 'artisan', url: '/service-area/artisan', newUser: 'artisanWithoutProfile' },
  { name: 'ServiceArea-supplier', user: 'supplier', url: '/service-area/supplier' },
  { name: 'ServiceArea-map', user: 'artisan', url: '/service-area/artisan', steps: ['Move the pin'] },
  { name: 'Verification', user: 'artisan', url: '/verification/artisan', newUser: 'artisanWithoutProfile' },
  { name: 'Verification-pending', user: 'unverified', url: '/verification/artisan' },
  { name: 'Verification-rejected', user: 'rejectedArtisan', url: '/verification/artisan' },

  { name: 'HomeTab-client', user: 'client', url: '/tabs/home', newUser: 'newClient' },
  { name: 'HomeTab-all-tasks', user: 'client', url: '/tabs/home', steps: [/^Show all/] },
  { name: 'HomeTab-all-roles', user: 'userWithAllRoles', url: '/', steps: ['Client'] },
  { name: 'HomeTab-invitation', user: 'invitedTenant', url: '/tabs/home' },
  { name: 'Notifications', user: 'client', url: '/notifications', newUser: 'newClient' },
  { name: 'MessagesTab', user: 'client', url: '/tabs/messages', newUser: 'newClient' },
  { name: 'Chat', user: 'client', url: '/threads/{disputedJob.thread_id}' },
  { name: 'Chat-new', user: 'funded.client', url: '/threads/{funded.job.thread_id}' },

  { name: 'AccountTab-client', user: 'client', url: '/tabs/account' },
  { name: 'AccountTab-artisan', user: 'artisan', url: '/tabs/account' },
  { name: 'Settings', user: 'artisan', url: '/settings' },
  { name: 'Settings-sign-out', user: 'client', url: '/settings', steps: ['Sign out'] },
  { name: 'EditProfile', user: 'client', url: '/profile' },
  { name: 'AddRole', user: 'client', url: '/add-role' },
  { name: 'ChangePassword', user: 'client', url: '/change-password' },
  { name: 'AccountDeletion', user: 'client', url: '/account-deletion', newUser: 'newClient' },
  { name: 'AccountDeletion-password', user: 'newClient', url: '/account-deletion', steps: ['Delete my account'] },

  { name: 'Favourites', user: 'client', url: '/favourites', newUser: 'newClient' },
  { name: 'Favourites-request-quote', user: 'client', url: '/favourites', steps: ['Request quote'] },
  { name: 'ProfessionalProfile-artisan', user: 'client', url: '/professionals/{artisan.id}/artisan' },
  { name: 'ProfessionalProfile-supplier', user: 'client', url: '/professionals/{supplier.id}/supplier' },
  { name: 'ProfessionalProfile-new', user: 'client', url: '/professionals/{newArtisan.id}/artisan' },
  { name: 'ReviewList', user: 'client', url: '/professionals/{artisan.id}/artisan/reviews' },
];
