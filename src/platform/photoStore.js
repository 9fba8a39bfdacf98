import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';

import { convertPathToUri, convertUriToPath } from './fileUri';

// Callers store only the file name, because iOS moves the document directory on each app update.
function getPhotoPath(fileName) {
  return `${BlobUtil.fs.dirs.DocumentDir}/${fileName}`;
}

export const photoStore = {
  /** Copies `uri` out of the picker's cache, which the system may purge at any time. */
  async savePhoto(uri) {
    const fileName = `photo-${uuid.v4()}.jpg`;
    await BlobUtil.fs.cp(convertUriToPath(uri), getPhotoPath(fileName));
    return fileName;
  },

  getPhotoUri: fileName => convertPathToUri(getPhotoPath(fileName)),

  async deletePhoto(fileName) {
    const path = getPhotoPath(fileName);
    // On Android, unlink rejects if the file is absent.
    if (await BlobUtil.fs.exists(path)) {
      await BlobUtil.fs.unlink(path);
    }
  },
};
