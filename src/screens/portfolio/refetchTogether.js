/** Returns `listQuery` with a `refetch` that also refreshes the query behind the list's header. */
export function refetchTogether(listQuery, headerQuery) {
  return {
    ...listQuery,
    refetch: options => Promise.all([listQuery.refetch(options), headerQuery?.refetch(options)]),
  };
}
