import { screen, waitFor } from '@testing-library/react-native';

import { saveFormDraft } from '../../storage/formDrafts';
import { createScopedStorage } from '../../storage/scopedStorage';
import { buildUser, fillField, pressButton, renderScreen } from '../../testing';
import { queueReport } from '../../testing/reportIssue';
import { AccountDeletionScreen } from './AccountDeletionScreen';
import { AddRoleScreen } from './AddRoleScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SettingsScreen } from './SettingsScreen';

const NOT_REQUESTED = { blockers: [], wallet_balance_kobo: 0 };
const REQUESTED = {
  ...NOT_REQUESTED,
  requested_at: '2027-01-08T09:00:00Z',
  erase_at: '2027-01-22T09:00:00Z',
};

function renderDeletion(status) {
  return renderScreen(AccountDeletionScreen, {
    responses: {
      'GET /me/deletion-request': status,
      'GET /wallet': {
        bank_account: { account_name: 'Ada Obi', bank_name: 'Kuda', account_number: '0123456789' },
      },
      'POST /me/deletion-request': REQUESTED,
      'DELETE /me/deletion-request': NOT_REQUESTED,
    },
  });
}

test('signing out revokes the session and clears the keychain', async () => {
  const { server, platform } = await renderScreen(SettingsScreen, {
    responses: { 'POST /auth/logout': null },
  });

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await waitFor(() => expect(server.getRequests('POST /auth/logout')).toHaveLength(1));
  expect(await platform.secureStore.getToken()).toBeNull();
});

async function startSignOutWithDraft() {
  const platform = await queueReport({ photoCount: 1 });
  await renderScreen(SettingsScreen, { platform });
  await pressButton('Sign out');
  return platform;
}

test('signing out warns about an unsent draft', async () => {
  await startSignOutWithDraft();

  expect(screen.getByText(/deletes 1 unsent draft/)).toBeOnTheScreen();
});

test('signing out erases the drafts and their photos', async () => {
  const platform = await startSignOutWithDraft();

  await pressButton('Delete and sign out');

  expect(platform.storage.listKeys()).toEqual([]);
  expect(platform.photoStore.deletePhoto).toHaveBeenCalledWith('photo-1.jpg');
});

test('changing the password stores the new token', async () => {
  const { platform, getCurrentRoute } = await renderScreen(ChangePasswordScreen, {
    responses: { 'PUT /me/password': { token: 'new-token', user: buildUser() } },
  });

  await fillField('Current password', 'old password');
  await fillField('New password', 'new password');
  await pressButton('Change password');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(await platform.secureStore.getToken()).toBe('new-token');
});

test('only the roles that the user lacks can be added', async () => {
  await renderScreen(AddRoleScreen, {
    user: buildUser({ roles: ['client', 'landlord', 'manager', 'artisan'] }),
  });

  expect(await screen.findByRole('radio')).toHaveTextContent(/Supplier/);
});

test('a blocker is named and disables deletion', async () => {
  const message = '₦13,000.00 is held for Leaking sink.';
  await renderDeletion({ ...NOT_REQUESTED, blockers: [{ code: 'escrow_held', message }] });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a deletion request names the closing withdrawal and its bank account', async () => {
  await renderDeletion({ ...NOT_REQUESTED, wallet_balance_kobo: 80_000 });

  await pressButton('Delete my account');

  expect(await screen.findByText('to Ada Obi, Kuda 0123456789')).toBeOnTheScreen();
  expect(screen.getByText('₦800.00')).toBeOnTheScreen();
});

test('a deletion request shows the date of erasure', async () => {
  await renderDeletion(NOT_REQUESTED);

  await pressButton('Delete my account');
  await fillField('Password', 'my password');
  await pressButton('Request deletion');

  expect(await screen.findByText('Your account will be deleted on 22 Jan 2027')).toBeOnTheScreen();
});

test('a deletion request can be cancelled', async () => {
  await renderDeletion(REQUESTED);

  await pressButton('Keep my account');

  expect(await screen.findByText('Your account will not be deleted.')).toBeOnTheScreen();
});

test('sign-out warns about an autosaved form', async () => {
  const { platform } = await renderScreen(SettingsScreen);
  const userStorage = createScopedStorage(platform.storage, 'user:user-1');
  saveFormDraft(userStorage, { key: 'quote:job-1', id: 'draft-1', values: { days: '2' } });

  await pressButton('Sign out');

  expect(await screen.findByText(/deletes 1 unsent draft/)).toBeOnTheScreen();
});
