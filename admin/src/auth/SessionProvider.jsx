import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useMemo, useState } from 'react';

import { ApiContext } from '../../../src/api/ApiContext';
import { createApiClient } from '../../../src/api/client';

const TOKEN_KEY = 'ulofix.adminToken';

const SessionContext = createContext(null);

export function useSession() {
  return useContext(SessionContext);
}

export function SessionProvider({ apiUrl, children }) {
  const [{ token, hasExpired }, setState] = useState(() => ({
    token: localStorage.getItem(TOKEN_KEY),
  }));

  const { api, queryClient, ...actions } = useMemo(() => {
    function startSession(newToken) {
      localStorage.setItem(TOKEN_KEY, newToken);
      setState({ token: newToken });
    }

    function endSession({ isExpired = false } = {}) {
      // Another tab may have stored a newer session.
      if (localStorage.getItem(TOKEN_KEY) === token) {
        localStorage.removeItem(TOKEN_KEY);
      }
      // Drafts are kept only for an admin who did not choose to leave.
      if (!isExpired) {
        sessionStorage.clear();
      }
      setState(state => (state.token === token ? { token: null, hasExpired: isExpired } : state));
    }

    return {
      startSession,
      endSession,
      // Each session has its own cache, so the next admin sees nothing of this one's.
      queryClient: createQueryClient(),
      api: createApiClient({
        platform: { config: { apiUrl } },
        token,
        onUnauthorized: () => endSession({ isExpired: true }),
      }),
    };
  }, [apiUrl, token]);

  return (
    <SessionContext value={{ isSignedIn: Boolean(token), hasExpired, ...actions }}>
      <ApiContext value={api}>
        <QueryClientProvider key={token} client={queryClient}>
          {children}
        </QueryClientProvider>
      </ApiContext>
    </SessionContext>
  );
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => error.isRetryable && failureCount < 1,
      },
      // A decision made offline must fail, and not be sent later.
      mutations: { networkMode: 'always' },
    },
  });
}
