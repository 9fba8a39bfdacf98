import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Every message changes this list, so it is fetched only while `isVisible`.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Thread'][]>}
 */
export function useThreads({ isVisible }) {
  return usePagedQuery({ queryKey: ['threads', 'list'], url: '/threads', enabled: isVisible });
}

/**
 * The heading of an open chat. It is keyed under `messages`, so a new message does not refetch it.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Thread']>}
 */
export function useThread(threadId) {
  return useApiQuery({
    queryKey: ['messages', 'thread', threadId],
    url: '/threads/{id}',
    path: { id: threadId },
  });
}

export function useMarkThreadRead(threadId) {
  return useApiMutation({
    request: (api, sequenceNumber) =>
      api.post('/threads/{id}/read', {
        path: { id: threadId },
        body: { sequence_number: sequenceNumber },
      }),
    invalidates: ['threads', 'unread-counts'],
  });
}
