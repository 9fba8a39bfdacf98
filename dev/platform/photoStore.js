import { readBlob } from './readBlob';

/** Keeps photos in Cache Storage. All are loaded first, because `getPhotoUri` is synchronous. */
export async function createPhotoStore() {
  const cache = await caches.open('preview.photos');
  const uriByFileName = new Map();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    uriByFileName.set(request.url.split('/').pop(), URL.createObjectURL(await response.blob()));
  }

  return {
    async savePhoto(uri) {
      const fileName = `photo-${crypto.randomUUID()}.jpg`;
      const blob = await readBlob(uri);
      await cache.put(`/${fileName}`, new Response(blob));
      uriByFileName.set(fileName, URL.createObjectURL(blob));
      return fileName;
    },

    getPhotoUri: fileName => uriByFileName.get(fileName),

    async deletePhoto(fileName) {
      uriByFileName.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
  };
}
