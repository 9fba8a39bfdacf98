import { createScopedStorage } from '../storage/scopedStorage';
import { readStoredUser, removeStoredUser, writeStoredUser } from '../storage/storedUser';

/** Holds the session and keeps the keychain and the device storage consistent with it. */
export function createSessionStore({ secureStore, storage, crashReporter }) {
  const listeners = new Set();
  let state = { isRestoring: true, session: null, hasExpired: false };
  let isReplacing = false;

  function setSession(session, hasExpired = false) {
    state = { isRestoring: false, session, hasExpired };
    listeners.forEach(listener => listener());
  }

  function buildSession(token, user) {
    if (state.session?.user.id === user.id) {
      return { ...state.session, token };
    }
    const userStorage = createScopedStorage(storage, `user:${user.id}`);
    const cacheStorage = createScopedStorage(storage, `cache:${user.id}`);
    return { token, user, userStorage, cacheStorage };
  }

  /** Needs no network. iOS keeps the keychain after an uninstall, so a token alone is ignored. */
  async function restoreSession() {
    const token = await secureStore.getToken().catch(error => {
      crashReporter.captureError(error);
      return null;
    });
    const user = readStoredUser(storage);
    setSession(token && user ? buildSession(token, user) : null);
  }

  async function startSession({ token, user }) {
    await secureStore.setToken(token);
    writeStoredUser(storage, user);
    setSession(buildSession(token, user));
  }

  /** Runs a request that revokes the current token and resolves to the session that follows it. */
  async function replaceSession(requestSession) {
    isReplacing = true;
    try {
      await startSession(await requestSession());
    } finally {
      isReplacing = false;
    }
  }

  function endSession({ hasExpired }) {
    state.session.cacheStorage.destroy();
    removeStoredUser(storage);
    secureStore.clearToken().catch(crashReporter.captureError);
    setSession(null, hasExpired);
  }

  /** Keeps the user's drafts. The rejection of a token that is, or is being, replaced is ignored. */
  function expireSession(rejectedToken) {
    if (!isReplacing && state.session?.token === rejectedToken) {
      endSession({ hasExpired: true });
    }
  }

  function discardSession() {
    state.session.userStorage.destroy();
    endSession({ hasExpired: false });
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getState: () => state,
    subscribe,
    restoreSession,
    startSession,
    replaceSession,
    expireSession,
    discardSession,
  };
}
