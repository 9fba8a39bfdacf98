import { isAccessError } from './ApiError';

export const MAX_PERSISTED_QUERY_COUNT = 100;
const MAX_PERSISTED_PAGE_COUNT = 2;
export const MAX_PERSISTED_CHARACTER_COUNT = 1_000_000;

/** Serializes the most recently fetched queries that fit the limits above. */
export function serializeCache(persistedClient) {
  const candidates = persistedClient.clientState.queries
    .filter(query => !isAccessError(query.state.error))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(trimQuery);

  const queries = [];
  let characterCount = 0;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (characterCount + length <= MAX_PERSISTED_CHARACTER_COUNT) {
      queries.push(query);
      characterCount += length;
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/** Keeps the first pages of a list, and drops the error of a failed refetch but not its data. */
function trimQuery(query) {
  const { data } = query.state;
  const trimmedData = data?.pages
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;
  const state = {
    ...query.state,
    data: trimmedData,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
  return { ...query, state };
}
