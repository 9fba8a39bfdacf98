/**
 * @typedef {object} Draft A job report, progress update or message that is only on this phone.
 * @property {string} id Becomes the record's id, so sending it twice creates one record.
 * @property {'report' | 'progress' | 'message'} kind
 * @property {string} [parentId] The job of a progress update, or the thread of a message.
 * @property {'editing' | 'queued' | 'refused'} status
 * @property {object} [values] The form's values, for editing.
 * @property {object} [body] The request without its id and photos. Set when the draft is queued.
 * @property {DraftPhoto[]} photos
 * @property {{ status: number, code: string, message: string, fields: object }} [error]
 * @property {string} savedAt
 * @property {boolean} [isSending] Not stored.
 *
 * @typedef {object} DraftPhoto
 * @property {string} fileName In the platform's photo store.
 * @property {string} [mediaId] Set once it is uploaded.
 * @property {string} [errorMessage] Why the last upload failed.
 * @property {number} [uploadFraction] Set during an upload. Not stored.
 */

// A release that changes the shape of a draft takes a new key and converts what this one holds.
const STORAGE_KEY = 'drafts:v1';
const TRANSIENT_KEYS = ['isSending', 'uploadFraction'];

/** Holds one user's drafts, oldest first. Each change is on disk before its function returns. */
export function createDraftStore(userStorage, { photoStore, crashReporter }) {
  const listeners = new Set();
  let storedText = userStorage.getString(STORAGE_KEY) ?? '[]';
  /** @type {Draft[]} */
  let drafts = JSON.parse(storedText);

  function setDrafts(nextDrafts) {
    const text = JSON.stringify(nextDrafts, (key, value) =>
      TRANSIENT_KEYS.includes(key) ? undefined : value,
    );
    if (text !== storedText) {
      userStorage.setString(STORAGE_KEY, text);
      storedText = text;
    }
    drafts = nextDrafts;
    listeners.forEach(listener => listener());
  }

  function findDraft(draftId) {
    return drafts.find(draft => draft.id === draftId);
  }

  /** Creates the draft `fields.id` or changes it, and moves it to the end of the list. */
  function saveDraft(fields) {
    const savedAt = new Date().toISOString();
    const draft = { photos: [], ...findDraft(fields.id), error: undefined, savedAt, ...fields };
    setDrafts([...drafts.filter(other => other.id !== draft.id), draft]);
  }

  /** Does nothing if the draft was removed. */
  function updateDraft(draftId, changes) {
    setDrafts(drafts.map(draft => (draft.id === draftId ? { ...draft, ...changes } : draft)));
  }

  function removeDraft(draftId) {
    const photos = listPhotos(draftId);
    setDrafts(drafts.filter(draft => draft.id !== draftId));
    photos.forEach(photo => deleteFile(photo.fileName));
  }

  function listPhotos(draftId) {
    return findDraft(draftId)?.photos ?? [];
  }

  /** Copies the photo at `uri` to durable storage, since the system may purge the picker's cache. */
  async function addPhoto(draftId, uri) {
    const fileName = await photoStore.savePhoto(uri);
    if (findDraft(draftId)) {
      updateDraft(draftId, { photos: [...listPhotos(draftId), { fileName }] });
    } else {
      deleteFile(fileName);
    }
  }

  function updatePhoto(draftId, fileName, changes) {
    const photos = listPhotos(draftId).map(photo =>
      photo.fileName === fileName ? { ...photo, ...changes } : photo,
    );
    updateDraft(draftId, { photos });
  }

  function removePhoto(draftId, fileName) {
    updateDraft(draftId, {
      photos: listPhotos(draftId).filter(photo => photo.fileName !== fileName),
    });
    deleteFile(fileName);
  }

  function deleteFile(fileName) {
    photoStore.deletePhoto(fileName).catch(crashReporter.captureError);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    subscribe,
    listDrafts: () => drafts,
    findDraft,
    saveDraft,
    updateDraft,
    removeDraft,
    listPhotos,
    addPhoto,
    updatePhoto,
    removePhoto,
  };
}
