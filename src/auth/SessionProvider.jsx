import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { ApiContext } from '../api/ApiContext';
import { createApiClient } from '../api/client';
import { QueryProvider } from '../api/QueryProvider';
import { usePlatform } from '../platform/PlatformContext';
import { CurrentUserProvider } from './CurrentUserProvider';
import { SessionContext } from './SessionContext';
import { createSessionStore } from './sessionStore';

/** Provides the session, its API client and its query cache. Children remount when the user changes. */
export function SessionProvider({ children }) {
  const platform = usePlatform();
  const [store] = useState(() => createSessionStore(platform));
  const { isRestoring, session, hasExpired } = useSyncExternalStore(
    store.subscribe,
    store.getState,
  );
  const token = session?.token;

  useEffect(() => {
    store.restoreSession();
  }, [store]);

  const api = useMemo(
    () => createApiClient({ platform, token, onUnauthorized: store.expireSession }),
    [platform, token, store],
  );

  const value = useMemo(
    () => ({
      isSignedIn: Boolean(session),
      hasExpired,
      token,
      userStorage: session?.userStorage,
      startSession: store.startSession,
      replaceSession: store.replaceSession,
      expireSession: () => store.expireSession(token),
      signOut: () => {
        // Signing out must work offline. The token is erased here even if it is not revoked.
        api.post('/auth/logout').catch(() => {});
        store.discardSession();
      },
    }),
    [session, hasExpired, token, store, api],
  );

  if (isRestoring) {
    return null;
  }
  return (
    <SessionContext value={value}>
      <ApiContext value={api}>
        <QueryProvider key={session?.user.id} cacheStorage={session?.cacheStorage}>
          {session ? (
            <CurrentUserProvider initialUser={session.user}>{children}</CurrentUserProvider>
          ) : (
            children
          )}
        </QueryProvider>
      </ApiContext>
    </SessionContext>
  );
}
