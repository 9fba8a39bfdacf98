import { Button } from '../Button';

/** Loads the next page of a `usePagedQuery` whose rows are not in a `PagedList`. */
export function ShowMoreButton({ query }) {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      label="Show more"
      variant="text"
      isPending={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
