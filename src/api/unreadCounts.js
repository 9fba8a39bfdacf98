import { useApiQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UNREAD_COUNTS_KEY = ['unread-counts'];

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['UnreadCounts']>} */
export function useUnreadCounts() {
  return useApiQuery({ queryKey: UNREAD_COUNTS_KEY, url: '/me/unread-counts' });
}

/** Fetches the counts again, after any fetch in progress, and resolves to whether they differ. */
export async function checkUnreadCountsChanged(queryClient) {
  const filters = { queryKey: UNREAD_COUNTS_KEY };
  await queryClient.refetchQueries(
    { ...filters, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  const previousCounts = queryClient.getQueryData(UNREAD_COUNTS_KEY);
  await queryClient.refetchQueries(filters);
  // Structural sharing keeps the same object for an equal response.
  return queryClient.getQueryData(UNREAD_COUNTS_KEY) !== previousCounts;
}
