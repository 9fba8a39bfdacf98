import BlobUtil from 'react-native-blob-util';

import { photoStore } from './photoStore';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/App Data' }, cp: jest.fn(), exists: jest.fn(), unlink: jest.fn() },
}));

test('copies a photo into the document directory', async () => {
  const fileName = await photoStore.savePhoto('file:///cache/my%20photo.jpg');

  expect(BlobUtil.fs.cp).toHaveBeenCalledWith('/cache/my photo.jpg', `/App Data/${fileName}`);
});

test('gives each copy of one photo its own file name', async () => {
  const firstFileName = await photoStore.savePhoto('file:///cache/a.jpg');

  expect(await photoStore.savePhoto('file:///cache/a.jpg')).not.toBe(firstFileName);
});

test('returns a percent-encoded URI for a file name', () => {
  expect(photoStore.getPhotoUri('a.jpg')).toBe('file:///App%20Data/a.jpg');
});

test('deletes a stored photo', async () => {
  BlobUtil.fs.exists.mockResolvedValue(true);

  await photoStore.deletePhoto('a.jpg');

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/App Data/a.jpg');
});

test('resolves when the photo to delete is absent', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);
  BlobUtil.fs.unlink.mockRejectedValueOnce(new Error('Failed to delete'));

  await expect(photoStore.deletePhoto('a.jpg')).resolves.toBeUndefined();
});
