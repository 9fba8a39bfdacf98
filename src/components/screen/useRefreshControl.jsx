import { RefreshControl } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors } from '../../theme';

/** Returns a `refreshControl` that spins only for the user's own pull, never for a background fetch. */
export function useRefreshControl(onRefresh) {
  const isOnline = useIsOnline();
  const { run, isPending } = useAsyncAction(onRefresh);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isPending && isOnline}
      onRefresh={run}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
