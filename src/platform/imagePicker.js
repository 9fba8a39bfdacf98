import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  // Makes iOS convert HEIC, which the server does not accept.
  assetRepresentationMode: 'compatible',
};

function parsePickerResponse({ didCancel, errorCode, assets }) {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  return { status: 'selected', uris: assets.map(asset => asset.uri) };
}

export const imagePicker = {
  async takePhoto() {
    return parsePickerResponse(await launchCamera(PHOTO_OPTIONS));
  },

  async choosePhotos({ limit }) {
    return parsePickerResponse(
      await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: limit }),
    );
  },
};
