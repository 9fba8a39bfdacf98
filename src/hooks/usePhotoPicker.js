import { useState } from 'react';
import { Platform } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';

/**
 * Opens the camera or the gallery and passes the selected URIs to `onSelect`.
 * `failure` is `{ source, status }` after a denied permission or an unavailable source.
 */
export function usePhotoPicker({ limit = 1, onSelect }) {
  const { imagePicker } = usePlatform();
  const [failure, setFailure] = useState(null);

  function handleResult(source, { status, uris }) {
    // iOS reports a camera that was refused permission as cancelled.
    const mayBeDenied = Platform.OS === 'ios' && source === 'camera' && status === 'cancelled';
    const hasFailed = mayBeDenied || status === 'denied' || status === 'unavailable';
    setFailure(hasFailed ? { source, status } : null);
    if (status === 'selected') {
      // Older Android galleries ignore the selection limit.
      onSelect(uris.slice(0, limit));
    }
  }

  return {
    failure,
    takePhoto: async () => handleResult('camera', await imagePicker.takePhoto()),
    choosePhotos: async () => handleResult('gallery', await imagePicker.choosePhotos({ limit })),
  };
}
