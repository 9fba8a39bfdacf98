import { openAsBlob } from 'node:fs';
import path from 'node:path';

const PHOTO_PATH = path.join(__dirname, 'photo.jpg');

/** Uploads the sample photo through the API and returns its media id. */
export async function uploadPhoto(account, purpose = 'photo') {
  const form = new FormData();
  form.set('purpose', purpose);
  form.set('file', await openAsBlob(PHOTO_PATH), 'photo.jpg');
  const media = await account.post('/media', form);
  return media.id;
}

/** Presses the button that opens the gallery and selects `count` photos. */
export async function choosePhotos(page, { count = 1, buttonName = 'Gallery' } = {}) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(Array(count).fill(PHOTO_PATH));
}
