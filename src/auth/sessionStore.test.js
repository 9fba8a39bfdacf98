import { buildUser } from '../testing/buildUser';
import { createFakePlatform } from '../testing/createFakePlatform';
import { createSessionStore } from './sessionStore';

const user = buildUser();

async function createSignedInStore() {
  const platform = createFakePlatform();
  const store = createSessionStore(platform);
  await store.startSession({ token: 'token-1', user });
  const { userStorage, cacheStorage } = store.getState().session;
  userStorage.setJson('drafts', ['draft']);
  cacheStorage.setString('queries', 'cached');
  return { platform, store, cacheStorage };
}

test('a restart restores the session', async () => {
  const { platform } = await createSignedInStore();
  const restartedStore = createSessionStore(platform);

  await restartedStore.restoreSession();

  expect(restartedStore.getState().session).toMatchObject({ token: 'token-1', user });
});

test('a token left in the keychain by an uninstall does not sign in', async () => {
  const platform = createFakePlatform();
  await platform.secureStore.setToken('token-1');
  const store = createSessionStore(platform);

  await store.restoreSession();

  expect(store.getState()).toMatchObject({ isRestoring: false, session: null });
});

test('an expired session keeps the drafts and nothing else', async () => {
  const { platform, store } = await createSignedInStore();

  store.expireSession('token-1');

  expect(platform.storage.listKeys()).toEqual(['user:user-1:drafts']);
});

test('sign-out leaves nothing on the phone, even after a late cache write', async () => {
  const { platform, store, cacheStorage } = await createSignedInStore();

  store.discardSession();
  cacheStorage.setString('queries', 'throttled write');

  expect(platform.storage.listKeys()).toEqual([]);
  expect(await platform.secureStore.getToken()).toBeNull();
});

test("another user cannot read the first user's drafts", async () => {
  const { store } = await createSignedInStore();
  store.expireSession('token-1');

  await store.startSession({ token: 'token-2', user: buildUser({ id: 'user-2' }) });

  expect(store.getState().session.userStorage.getJson('drafts')).toBeUndefined();
});

test('the rejection of the old token during a password change keeps the user signed in', async () => {
  const { store, cacheStorage } = await createSignedInStore();

  await store.replaceSession(async () => {
    store.expireSession('token-1');
    return { token: 'token-2', user };
  });
  store.expireSession('token-1');

  expect(store.getState().session).toMatchObject({ token: 'token-2', cacheStorage });
});
