import { REQUESTS_BY_KIND } from './draftRequests';

/**
 * Returns a function that uploads a draft's photos and creates its record. That function resolves
 * to false if the user edited or discarded the draft first, and rejects if a request fails.
 */
export function createDraftSender({ store, uploader, getClients }) {
  async function uploadAndPost(draftId) {
    const uploadError = await uploader.uploadMissingPhotos(draftId);
    const draft = store.findDraft(draftId);
    if (draft?.status !== 'queued') {
      return false;
    }
    if (uploadError) {
      throw uploadError;
    }
    await REQUESTS_BY_KIND[draft.kind](
      getClients(),
      draft,
      draft.photos.map(photo => photo.mediaId),
    );
    return true;
  }

  /** `fields` names each missing upload by its index, as in `photo_ids.1`. */
  function clearMissingMediaIds(draftId, fields) {
    const missingIndexes = Object.keys(fields).map(field => Number(field.split('.')[1]));
    store
      .listPhotos(draftId)
      .filter((_photo, index) => missingIndexes.includes(index))
      .forEach(photo => store.updatePhoto(draftId, photo.fileName, { mediaId: undefined }));
  }

  return async function sendDraft(draftId) {
    try {
      return await uploadAndPost(draftId);
    } catch (error) {
      if (error.code !== 'media_not_found') {
        throw error;
      }
      // The server removes an upload that stays unattached for a day.
      clearMissingMediaIds(draftId, error.fields);
      return uploadAndPost(draftId);
    }
  };
}
