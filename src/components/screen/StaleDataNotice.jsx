import { Notice } from '../Notice';

/** Says that the data on screen is cached because its refetch failed. */
export function StaleDataNotice({ query }) {
  return (
    <Notice
      tone="warning"
      message="Could not refresh. What you see may be out of date."
      actions={[{ label: 'Refresh', isPending: query.isFetching, onPress: query.refetch }]}
    />
  );
}
