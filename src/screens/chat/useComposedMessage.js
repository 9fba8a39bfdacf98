import { useState } from 'react';

import { useUserStorage } from '../../auth/SessionContext';
import { useDraftServices } from '../../offline/DraftsContext';
import { useDraftPhotoPicker } from '../../offline/useDraftPhotoPicker';
import { createId } from '../../utils/createId';

/**
 * The text and photo that the user has yet to send, both of which survive a restart.
 * The text is stored apart from the drafts, so that typing re-renders no message.
 */
export function useComposedMessage(threadId) {
  const userStorage = useUserStorage();
  const { store, queue } = useDraftServices();
  const textKey = `messageText:${threadId}`;
  const [text, setTextState] = useState(() => userStorage.getString(textKey) ?? '');
  const [draftId, setDraftId] = useState(
    () =>
      store.listDrafts().find(draft => draft.parentId === threadId && draft.status === 'editing')
        ?.id ?? createId(),
  );
  const draftFields = { id: draftId, kind: 'message', parentId: threadId };
  const { photos, onAdd } = useDraftPhotoPicker(draftId, () =>
    store.saveDraft({ ...draftFields, status: 'editing' }),
  );

  function setText(nextText) {
    userStorage.setString(textKey, nextText);
    setTextState(nextText);
  }

  function sendMessage() {
    queue.enqueueDraft({ ...draftFields, body: { body: text.trim() } });
    userStorage.removeKey(textKey);
    setTextState('');
    setDraftId(createId());
  }

  return {
    text,
    setText,
    photo: photos[0],
    addPhotos: onAdd,
    removePhoto: () => store.removeDraft(draftId),
    sendMessage,
  };
}
