import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

// Mutations and socket events refresh queries. This covers what neither reports, at little data cost.
const MIN_REFETCH_INTERVAL_MS = 30_000;

/** Refetches `query` when the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus(
  { refetch, dataUpdatedAt, isPending },
  { minIntervalMs = MIN_REFETCH_INTERVAL_MS } = {},
) {
  const navigation = useNavigation();

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (!isPending && Date.now() - dataUpdatedAt >= minIntervalMs) {
          refetch({ cancelRefetch: false });
        }
      }),
    [navigation, refetch, dataUpdatedAt, isPending, minIntervalMs],
  );
}
