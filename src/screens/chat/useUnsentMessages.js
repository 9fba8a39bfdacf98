import { useMemo } from 'react';

import { useDrafts } from '../../offline/DraftsContext';

/** Returns the drafts that the user has sent to `threadId` and the server has not yet confirmed. */
export function useUnsentMessages(threadId) {
  const drafts = useDrafts();
  return useMemo(
    () => drafts.filter(draft => draft.parentId === threadId && draft.status !== 'editing'),
    [drafts, threadId],
  );
}
