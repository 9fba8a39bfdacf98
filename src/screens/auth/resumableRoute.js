// A phone with little memory kills the app while the user reads the code in their email app.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePlatform } from '../../platform/PlatformContext';

const ROUTE_KEY = 'auth:resumableRoute';
const MAX_RESUME_AGE_MS = 60 * 60 * 1000;

/** Stores the current route while it is mounted. A killed app runs no cleanup, so it stays stored. */
export function useResumableRoute() {
  const { storage } = usePlatform();
  const { name, params } = useRoute();

  useEffect(() => {
    storage.setString(ROUTE_KEY, JSON.stringify({ name, params, storedAt: Date.now() }));
    return () => {
      storage.removeKey(ROUTE_KEY);
    };
  }, [storage, name, params]);
}

/** Returns to the route that was open when the app was killed. */
export function useResumeStoredRoute() {
  const { storage } = usePlatform();
  const navigation = useNavigation();

  useEffect(() => {
    // The navigator drops an action that is dispatched before its first focus event.
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const route = JSON.parse(storage.getString(ROUTE_KEY) ?? 'null');
      storage.removeKey(ROUTE_KEY);
      if (route && Date.now() - route.storedAt < MAX_RESUME_AGE_MS) {
        navigation.navigate(route.name, route.params);
      }
    });
    return unsubscribe;
  }, [storage, navigation]);
}
