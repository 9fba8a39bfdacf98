import * as Keychain from 'react-native-keychain';

import { secureStore } from './secureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test.each([
  [{ username: 'session', password: 'token' }, 'token'],
  [false, null],
])('maps the keychain result %j to %j', async (credentials, expected) => {
  Keychain.getGenericPassword.mockResolvedValue(credentials);

  expect(await secureStore.getToken()).toBe(expected);
});

test('stores the token so that a backup cannot restore it to another phone', async () => {
  await secureStore.setToken('token');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token',
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
  );
});
