import { getErrorMessage } from '../api/ApiError';
import { uploadMedia } from '../api/media';

/** Uploads the photos of drafts, and records each media id so that no photo is sent twice. */
export function createPhotoUploader({ store, photoStore, getClients }) {
  const uploadsByFileName = new Map();

  async function runUpload(draftId, fileName) {
    const updatePhoto = changes => store.updatePhoto(draftId, fileName, changes);
    updatePhoto({ uploadFraction: 0, errorMessage: undefined });
    try {
      const media = await uploadMedia(getClients().api, {
        uri: photoStore.getPhotoUri(fileName),
        onProgress: uploadFraction => updatePhoto({ uploadFraction }),
      });
      updatePhoto({ uploadFraction: undefined, mediaId: media.id });
      return undefined;
    } catch (error) {
      // Offline, a photo is waiting rather than failed.
      const errorMessage = error.code === 'offline' ? undefined : getErrorMessage(error);
      updatePhoto({ uploadFraction: undefined, errorMessage });
      return error;
    }
  }

  /** Resolves to the error, if there was one. It joins an upload of the same photo in progress. */
  function uploadPhoto(draftId, fileName) {
    if (!uploadsByFileName.has(fileName)) {
      const upload = runUpload(draftId, fileName).finally(() => uploadsByFileName.delete(fileName));
      uploadsByFileName.set(fileName, upload);
    }
    return uploadsByFileName.get(fileName);
  }

  /**
   * Tries each photo that has no media id, those added meanwhile included, and resolves to the
   * first error. Photos go one at a time, so a connection that drops loses at most one.
   */
  async function uploadMissingPhotos(draftId) {
    const errorsByFileName = new Map();
    const findNextPhoto = () =>
      store
        .listPhotos(draftId)
        .find(photo => !photo.mediaId && !errorsByFileName.has(photo.fileName));

    for (let photo = findNextPhoto(); photo; photo = findNextPhoto()) {
      errorsByFileName.set(photo.fileName, await uploadPhoto(draftId, photo.fileName));
    }
    return store
      .listPhotos(draftId)
      .filter(photo => !photo.mediaId)
      .map(photo => errorsByFileName.get(photo.fileName))[0];
  }

  return { uploadPhoto, uploadMissingPhotos };
}
