// A query key starts with its resource, as in ['jobs', 'detail', jobId], so that a mutation or a
// socket event can refresh everything that shows the resource without knowing the other elements.
import {
  hashKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useApi } from './ApiContext';

/** Fetches one record. Other options go to `useQuery`. */
export function useApiQuery({ url, path, query, ...options }) {
  const api = useApi();
  return useQuery({ queryFn: () => api.get(url, { path, query }), ...options });
}

/** Fetches a `{ items, next_cursor }` list. `data` is the items of every loaded page. */
export function usePagedQuery({ url, path, query, ...options }) {
  const api = useApi();
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => api.get(url, { path, query: { ...query, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: page => page.next_cursor,
    select: flattenPages,
    ...options,
  });
}

function flattenPages({ pages }) {
  return pages.flatMap(page => page.items);
}

/** Refetches the visible queries of `resources`, except `freshKey`, and marks the rest stale. */
export function invalidateResources(queryClient, resources, freshKey) {
  const freshHash = freshKey && hashKey(freshKey);
  return queryClient.invalidateQueries({
    predicate: query => resources.includes(query.queryKey[0]) && query.queryHash !== freshHash,
  });
}

/**
 * @param {object} options
 * @param {(api: ReturnType<typeof useApi>, variables: any) => Promise<any>} options.request
 * @param {string[]} [options.invalidates] Resources that the request changes.
 * @param {(result: any) => unknown[]} [options.getResultKey] The query that the response replaces.
 */
export function useApiMutation({ request, invalidates = [], getResultKey }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => request(api, variables),
    onSuccess: async result => {
      const resultKey = getResultKey?.(result);
      if (resultKey) {
        // A fetch that started before the mutation would overwrite the result with older data.
        await queryClient.cancelQueries({ queryKey: resultKey, exact: true });
        queryClient.setQueryData(resultKey, result);
      }
      invalidateResources(queryClient, invalidates, resultKey);
    },
    onError: error => {
      // A conflict means that the screen is stale, and a lost response may hide a committed change.
      if (error.status === 409 || error.isRetryable) {
        invalidateResources(queryClient, invalidates);
      }
    },
  });
}
