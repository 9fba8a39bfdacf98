import { useState } from 'react';

import { useDraftServices } from '../../offline/DraftsContext';
import { createId } from '../../utils/createId';

/**
 * Chooses what a form edits: `draftId`, or else the latest unfinished draft that `canResume`
 * accepts, or else a new one. `initialDraft` has no `status` until it has been saved.
 */
export function useEditedDraft({ kind, parentId, draftId, defaultValues, canResume = () => true }) {
  const { store } = useDraftServices();
  const buildNewDraft = () => ({
    id: createId(),
    kind,
    parentId,
    values: defaultValues,
    photos: [],
  });

  const [initialDraft, setInitialDraft] = useState(() => {
    const unfinishedDrafts = store
      .listDrafts()
      .filter(
        draft => draft.status === 'editing' && draft.kind === kind && draft.parentId === parentId,
      );
    const savedDraft = draftId
      ? store.findDraft(draftId)
      : unfinishedDrafts.filter(canResume).pop();
    return savedDraft ?? buildNewDraft();
  });

  function startAgain() {
    store.removeDraft(initialDraft.id);
    setInitialDraft(buildNewDraft());
  }

  return { initialDraft, startAgain };
}
