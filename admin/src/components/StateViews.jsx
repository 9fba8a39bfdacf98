import { Inbox, LoaderCircle, TriangleAlert } from 'lucide-react';

import { getErrorMessage, isAccessError } from '../../../src/api/ApiError';
import { Button } from './Button';

export function Notice({ tone, message, children }) {
  return (
    <div className={`notice tone-${tone}`} role={tone === 'danger' ? 'alert' : undefined}>
      <p>{message}</p>
      {children}
    </div>
  );
}

export function EmptyState({ icon: Icon = Inbox, tone = 'neutral', title, message, children }) {
  return (
    <div className="state-view" role={tone === 'danger' ? 'alert' : 'status'}>
      <span className={`icon-tile tone-${tone}`}>
        <Icon />
      </span>
      <strong>{title}</strong>
      <p className="muted">{message}</p>
      {children}
    </div>
  );
}

/** Renders `children(data)`, or the query's loading or error state. */
export function QueryView({ query, children }) {
  const retryButton = (
    <Button label="Try again" isPending={query.isFetching} onClick={query.refetch} />
  );

  if (query.isPending) {
    return (
      <div className="state-view muted" role="status">
        <LoaderCircle className="spinner" />
        Loading…
      </div>
    );
  }
  if (query.isLoadingError || isAccessError(query.error)) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="We could not load this"
        message={getErrorMessage(query.error)}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <>
      {query.isError && (
        <Notice tone="danger" message={`This may be out of date. ${getErrorMessage(query.error)}`}>
          {retryButton}
        </Notice>
      )}
      {children(query.data)}
    </>
  );
}
