import { useDrafts } from '../../offline/DraftsContext';

/** Returns the drafts that the user has sent to `threadId` and the server has not yet confirmed. */
export function useUnsentMessages(threadId) {
  return useDrafts().filter(draft => draft.parentId === threadId && draft.status !== 'editing');
}
