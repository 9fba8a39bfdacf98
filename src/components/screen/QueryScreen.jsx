import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { Screen } from './Screen';
import { StaleDataNotice } from './StaleDataNotice';
import { getVisibleData, QueryFallback } from './StateViews';

/** Calls `children` with the data of `query`, or shows its loading, error or offline state. */
export function QueryContent({ query, children }) {
  useRefetchOnFocus(query);
  const data = getVisibleData(query);
  if (data === undefined) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      {children(data)}
    </>
  );
}

/** A `Screen` of one record, with pull to refresh. `children` and `renderFooter` receive the data. */
export function QueryScreen({ query, renderFooter, children, ...screenProps }) {
  const data = getVisibleData(query);
  return (
    <Screen onRefresh={query.refetch} footer={data && renderFooter?.(data)} {...screenProps}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}

/** Waits for `query` before `children` renders a screen of its own, such as an edit form. */
export function QueryGate({ query, children }) {
  const data = getVisibleData(query);
  if (data === undefined) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return children(data);
}
