/** Returns `query` with a `refetch` that also refreshes `otherQuery`, so one retry or pull serves both. */
export function refetchTogether(query, otherQuery) {
  return {
    ...query,
    refetch: options => Promise.all([query.refetch(options), otherQuery?.refetch(options)]),
  };
}
