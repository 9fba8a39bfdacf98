import { useApiQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['UnreadCounts']>} */
export function useUnreadCounts() {
  return useApiQuery({ queryKey: ['unread-counts'], url: '/me/unread-counts' });
}
