import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import { serializeCache } from './serializeCache';

const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
// Increment it when a release cannot read the responses that the previous release cached.
const CACHE_VERSION = '1';

/** Holds one user's server state. Without `cacheStorage`, nothing is persisted. */
export function QueryProvider({ cacheStorage, children }) {
  const { network } = usePlatform();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(cacheStorage));

  useEffect(() => network.subscribe(isOnline => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        // A dropped connection is retried once. Any other failure is shown with a retry button.
        retry: (failureCount, error) => error.code === 'network_failure' && failureCount < 1,
      },
      // The default mode would pause a payment while offline and send it on reconnect.
      mutations: { networkMode: 'always' },
    },
  });
}

function createPersistOptions(cacheStorage) {
  const storage = cacheStorage && {
    getItem: cacheStorage.getString,
    setItem: cacheStorage.setString,
    removeItem: cacheStorage.removeKey,
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeCache }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}
