/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Uploads one image. The server detects the format from the bytes, so the file name is constant.
 * @returns {Promise<Schemas['Media']>}
 */
export function uploadMedia(api, { uri, purpose = 'photo', onProgress }) {
  return api.uploadFile('/media', { uri, fileName: 'photo.jpg', fields: { purpose }, onProgress });
}
