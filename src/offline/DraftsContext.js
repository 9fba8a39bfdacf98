import { createContext, useContext, useSyncExternalStore } from 'react';

export const DraftsContext = createContext(null);

const NO_PHOTOS = [];

/** Returns the signed-in user's `{ store, uploader, queue }`. */
export function useDraftServices() {
  return useContext(DraftsContext);
}

/** @returns {import('./draftStore').Draft[]} */
export function useDrafts() {
  const { store } = useDraftServices();
  return useSyncExternalStore(store.subscribe, store.listDrafts);
}

/** Returns the job reports and progress updates. An unsent message is shown in its chat instead. */
export function useJobDrafts() {
  return useDrafts().filter(draft => draft.kind !== 'message');
}

export function useDraftPhotos(draftId) {
  const { store } = useDraftServices();
  return useSyncExternalStore(store.subscribe, () => store.findDraft(draftId)?.photos ?? NO_PHOTOS);
}

/** For sign-out. Both cover unsent messages too, and discarding deletes the photo files. */
export function useDiscardDrafts() {
  const { store } = useDraftServices();
  return {
    draftCount: useDrafts().length,
    discardAllDrafts: () => store.listDrafts().forEach(draft => store.removeDraft(draft.id)),
  };
}
