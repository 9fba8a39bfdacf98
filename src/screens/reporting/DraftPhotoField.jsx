import { useEffect } from 'react';
import { useController } from 'react-hook-form';

import { FieldFrame, PhotoPicker } from '../../components';
import { useDraftPhotoPicker } from '../../offline/useDraftPhotoPicker';

/** The photos are in the draft. The form holds only `photoCount`, so that it can require one. */
export function DraftPhotoField({ draftId, createDraft, label, hint, maxCount }) {
  const pickerProps = useDraftPhotoPicker(draftId, createDraft);
  const { field, fieldState } = useController({ name: 'photoCount' });
  const { photos } = pickerProps;

  useEffect(() => {
    if (field.value !== photos.length) {
      field.onChange(photos.length);
    }
  }, [field, photos.length]);

  const failedPhoto = photos.find(photo => photo.status === 'failed');
  const error = failedPhoto ? { message: failedPhoto.errorMessage } : fieldState.error;
  return (
    <FieldFrame label={label} hint={hint} error={error} focusRef={field.ref}>
      <PhotoPicker maxCount={maxCount} {...pickerProps} />
    </FieldFrame>
  );
}
