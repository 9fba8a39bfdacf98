import { useToast } from '../components';
import { usePlatform } from '../platform/PlatformContext';
import { useDraftPhotos, useDraftServices } from './DraftsContext';

/**
 * Returns the props of a `PhotoPicker` for the photos of `draftId`. Each photo is stored, then
 * uploaded. `createDraft` is called when a photo is added before the draft exists.
 */
export function useDraftPhotoPicker(draftId, createDraft) {
  const { photoStore, crashReporter } = usePlatform();
  const { store, uploader } = useDraftServices();
  const toast = useToast();
  const photos = useDraftPhotos(draftId);

  async function addPhotos(uris) {
    if (!store.findDraft(draftId)) {
      createDraft();
    }
    try {
      for (const uri of uris) {
        await store.addPhoto(draftId, uri);
      }
    } catch (error) {
      crashReporter.captureError(error);
      toast.showInfo('We could not save a photo. Free some space on your phone and add it again.');
    }
    await uploader.uploadMissingPhotos(draftId);
  }

  return {
    photos: photos.map(photo => ({
      key: photo.fileName,
      uri: photoStore.getPhotoUri(photo.fileName),
      status: getUploadStatus(photo),
      progress: photo.uploadFraction,
      errorMessage: photo.errorMessage,
    })),
    onAdd: addPhotos,
    onRemove: photo => store.removePhoto(draftId, photo.key),
    onRetry: photo => uploader.uploadPhoto(draftId, photo.key),
  };
}

function getUploadStatus({ mediaId, errorMessage, uploadFraction }) {
  if (mediaId) {
    return 'uploaded';
  }
  if (errorMessage) {
    return 'failed';
  }
  return uploadFraction === undefined ? undefined : 'uploading';
}
