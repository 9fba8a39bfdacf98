import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useApi } from '../../api/ApiContext';
import { getErrorMessage } from '../../api/ApiError';
import { uploadMedia } from '../../api/media';
import { createId } from '../../utils/createId';
import { FieldFrame } from '../form/FieldFrame';
import { PhotoPicker } from './PhotoPicker';

const INTERRUPTED_UPLOAD = {
  status: 'failed',
  error: { message: 'The upload stopped. Retry or remove the photo.' },
};

/** Returns the entry of a `PhotoField` for `Media` that the server already has. */
export function toPhotoValue(media) {
  return { key: media.id, uri: media.thumbnail_url, status: 'uploaded', mediaId: media.id };
}

/** Uploads each photo as it is chosen. `createPhotoIdsSchema` turns its value into media ids. */
export function PhotoField({ name, label, hint, maxCount = 1, purpose }) {
  const api = useApi();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  const [progressByKey, setProgressByKey] = useState({});

  // Uploads finish in any order, so each change starts from the form's current value.
  function updatePhoto(key, changes) {
    field.onChange(
      getValues(name).map(photo => (photo.key === key ? { ...photo, ...changes } : photo)),
    );
  }

  async function uploadPhoto({ key, uri }) {
    const onProgress = fraction => setProgressByKey(current => ({ ...current, [key]: fraction }));
    onProgress(0);
    updatePhoto(key, { status: 'uploading' });
    try {
      const media = await uploadMedia(api, { uri, purpose, onProgress });
      updatePhoto(key, { status: 'uploaded', mediaId: media.id });
    } catch (error) {
      updatePhoto(key, { status: 'failed', error: { message: getErrorMessage(error) } });
    }
  }

  function addPhotos(uris) {
    const addedPhotos = uris.map(uri => ({ key: createId(), uri, status: 'uploading' }));
    field.onChange([...getValues(name), ...addedPhotos]);
    addedPhotos.forEach(uploadPhoto);
  }

  function removePhoto({ key }) {
    field.onChange(getValues(name).filter(photo => photo.key !== key));
  }

  const photos = field.value.map(photo => {
    const progress = progressByKey[photo.key];
    // A restored form can hold an upload that this instance of the field never started.
    const isInterrupted = photo.status === 'uploading' && progress === undefined;
    return isInterrupted ? { ...photo, ...INTERRUPTED_UPLOAD } : { ...photo, progress };
  });
  const uploadError = photos.find(photo => photo.status === 'failed')?.error;
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={uploadError ?? fieldState.error}
      focusRef={field.ref}
    >
      <PhotoPicker
        photos={photos}
        maxCount={maxCount}
        onAdd={addPhotos}
        onRemove={removePhoto}
        onRetry={uploadPhoto}
      />
    </FieldFrame>
  );
}
