// A thread's cache is `{ messages, loadedAt }`, oldest message first. Sequence numbers have no
// gaps on the server, so a gap in the cache shows exactly which messages are missing.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from './ApiContext';
import { useApiMutation } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

const HISTORY_PAGE_SIZE = 30;
const CATCH_UP_PAGE_SIZE = 100;
// Image URLs last at least a day, so an older cache is replaced instead of extended.
const MAX_CACHE_AGE_MS = 12 * 60 * 60 * 1000;

function getMessagesKey(threadId) {
  return ['messages', 'list', threadId];
}

/**
 * Loads the latest messages. Each refetch asks only for those that the cache lacks.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Message'][]>}
 */
export function useMessages(threadId, { refetchInterval }) {
  const api = useApi();
  const queryClient = useQueryClient();

  useEffect(
    () => () =>
      updateMessages(queryClient, threadId, messages => messages.slice(-HISTORY_PAGE_SIZE)),
    [queryClient, threadId],
  );

  return useQuery({
    queryKey: getMessagesKey(threadId),
    queryFn: () =>
      fetchMessages(api, threadId, () => queryClient.getQueryData(getMessagesKey(threadId))),
    select: selectMessages,
    // Comparing by index would copy every message when older ones are put in front.
    structuralSharing: false,
    refetchInterval,
  });
}

/** `mutate` takes the oldest loaded message, and loads the page before it. */
export function useLoadEarlierMessages(threadId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: async (api, oldestMessage) => {
      const earlierCount = oldestMessage.sequence_number - 1;
      const limit = Math.min(earlierCount, HISTORY_PAGE_SIZE);
      const { items } = await fetchPage(api, threadId, { after: earlierCount - limit, limit });
      updateMessages(queryClient, threadId, messages => mergeMessages(messages, items));
    },
  });
}

/** Adds a message that the server has saved, and fetches any that were missed before it. */
export function receiveMessage(queryClient, message) {
  const threadId = message.thread_id;
  updateMessages(queryClient, threadId, messages => mergeMessages(messages, [message]));
  const cache = queryClient.getQueryData(getMessagesKey(threadId));
  if (!cache || getContiguousSequenceNumber(cache.messages) < message.sequence_number) {
    catchUpMessages(queryClient, threadId);
  }
}

/** Fetches what an open chat lacks. A fetch in progress may have been answered too early to count. */
export async function catchUpMessages(queryClient, threadId) {
  const filters = { queryKey: getMessagesKey(threadId), type: 'active' };
  if (queryClient.isFetching(filters)) {
    await queryClient.refetchQueries(filters, { cancelRefetch: false });
  }
  await queryClient.refetchQueries(filters, { cancelRefetch: false });
}

/** Returns the sequence number of the last message before the first gap, or 0 without messages. */
export function getContiguousSequenceNumber(messages) {
  const lastContiguous = messages.find(
    (message, index) => messages[index + 1]?.sequence_number !== message.sequence_number + 1,
  );
  return lastContiguous?.sequence_number ?? 0;
}

/** Reads the cache again after each request, because the socket may have added to it meanwhile. */
async function fetchMessages(api, threadId, getCache) {
  const cache = getCache();
  if (cache && Date.now() - cache.loadedAt < MAX_CACHE_AGE_MS) {
    const missedMessages = await fetchMessagesAfter(
      api,
      threadId,
      getContiguousSequenceNumber(cache.messages),
    );
    return { ...cache, messages: mergeMessages(getCache().messages, missedMessages) };
  }

  const { items } = await fetchPage(api, threadId, { limit: HISTORY_PAGE_SIZE });
  const newestNumber = items[0]?.sequence_number ?? 0;
  const newerMessages = getCache()?.messages.filter(
    message => message.sequence_number > newestNumber,
  );
  return { loadedAt: Date.now(), messages: mergeMessages(newerMessages ?? [], items) };
}

async function fetchMessagesAfter(api, threadId, after) {
  const messages = [];
  let cursor;
  do {
    const page = await fetchPage(api, threadId, { after, cursor, limit: CATCH_UP_PAGE_SIZE });
    messages.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return messages;
}

function fetchPage(api, threadId, query) {
  return api.get('/threads/{id}/messages', { path: { id: threadId }, query });
}

function updateMessages(queryClient, threadId, getMessages) {
  queryClient.setQueryData(
    getMessagesKey(threadId),
    cache => cache && { ...cache, messages: getMessages(cache.messages) },
  );
}

/** Keeps the cached object of a message that is in both lists, so its row does not re-render. */
function mergeMessages(cachedMessages, addedMessages) {
  const entries = [...addedMessages, ...cachedMessages].map(message => [message.id, message]);
  return [...new Map(entries).values()].sort(
    (first, second) => first.sequence_number - second.sequence_number,
  );
}

function selectMessages(cache) {
  return cache.messages;
}
