import { usePlatform } from '../../platform/PlatformContext';
import { Notice } from '../Notice';

const FAILURE_MESSAGES = {
  camera: {
    cancelled: 'Camera not showing? Use your gallery, or allow the camera in Settings.',
    denied: 'Camera access is off for Ulofix. Use your gallery, or allow it in Settings.',
    unavailable: 'The camera could not open. Use your gallery, or check Settings.',
  },
  gallery: {
    denied: 'Photo access is off for Ulofix. Use the camera, or allow it in Settings.',
    unavailable: 'Your gallery could not open. Use the camera, or check Settings.',
  },
};

/** Offers the other source and Settings after `picker` (from `usePhotoPicker`) has failed. */
export function PhotoAccessNotice({ picker }) {
  const { system } = usePlatform();
  if (!picker.failure) {
    return null;
  }
  const { source, status } = picker.failure;
  const alternative =
    source === 'camera'
      ? { label: 'Use gallery', onPress: picker.choosePhotos }
      : { label: 'Use camera', onPress: picker.takePhoto };
  return (
    <Notice
      tone="warning"
      message={FAILURE_MESSAGES[source][status]}
      actions={[alternative, { label: 'Open Settings', onPress: system.openSettings }]}
    />
  );
}
