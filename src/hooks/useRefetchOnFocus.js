import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

// Mutations and socket events refresh queries. This covers what neither reports, at little data cost.
const MIN_REFETCH_INTERVAL_MS = 30_000;

/** Refetches `query` when the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus({ refetch, dataUpdatedAt, isEnabled }) {
  const navigation = useNavigation();

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (isEnabled && Date.now() - dataUpdatedAt > MIN_REFETCH_INTERVAL_MS) {
          refetch({ cancelRefetch: false });
        }
      }),
    [navigation, refetch, dataUpdatedAt, isEnabled],
  );
}
