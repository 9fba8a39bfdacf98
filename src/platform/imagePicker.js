import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  // Makes iOS convert HEIC, which the server does not accept.
  assetRepresentationMode: 'compatible',
};

function parsePickerResponse({ didCancel, errorCode, assets }, limit) {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  // Android phones without the system photo picker ignore selectionLimit.
  return { status: 'selected', uris: assets.slice(0, limit).map(asset => asset.uri) };
}

export const imagePicker = {
  async takePhoto() {
    return parsePickerResponse(await launchCamera(PHOTO_OPTIONS), 1);
  },

  async choosePhotos({ limit }) {
    const response = await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: limit });
    return parsePickerResponse(response, limit);
  },
};
