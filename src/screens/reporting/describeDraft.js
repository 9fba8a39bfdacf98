export const UNFINISHED_STATUS = {
  label: 'Unfinished',
  tone: 'neutral',
  icon: 'pencil-outline',
  message: 'Finish it to send it.',
};

/** Returns the `StatusPill` props of a draft, with a `message` that says what happens next. */
export function describeDraftStatus(draft, isOnline) {
  if (draft.status === 'editing') {
    return UNFINISHED_STATUS;
  }
  if (draft.status === 'refused') {
    return {
      label: 'Not sent',
      tone: 'danger',
      icon: 'alert-circle-outline',
      message: draft.error.message,
    };
  }
  const queued = { label: 'Queued', tone: 'warning', icon: 'clock-outline' };
  if (!isOnline) {
    return { ...queued, message: 'Saved on this phone. We will send it when you are back online.' };
  }
  if (draft.isSending) {
    return {
      label: 'Sending',
      tone: 'info',
      icon: 'cloud-upload-outline',
      message: describeProgress(draft.photos),
    };
  }
  return {
    ...queued,
    message: draft.error
      ? `${draft.error.message} We will keep trying.`
      : 'It will go after your earlier drafts.',
  };
}

function describeProgress(photos) {
  const index = photos.findIndex(photo => !photo.mediaId && photo.uploadFraction !== undefined);
  if (index === -1) {
    return 'Almost done.';
  }
  return `Photo ${index + 1} of ${photos.length}: ${Math.round(photos[index].uploadFraction * 100)}%`;
}
