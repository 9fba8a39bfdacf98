import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import { pressButton } from '../../testing';
import { renderForm } from '../../testing/renderForm';
import { createPhotoIdsSchema } from '../../utils/schemas';
import { PhotoField } from './PhotoField';

function renderPhotoForm() {
  return renderForm(<PhotoField name="photo_ids" label="Photos" maxCount={2} />, {
    schema: z.object({ photo_ids: createPhotoIdsSchema() }),
    defaultValues: { photo_ids: [] },
  });
}

async function renderWithOneFailedPhoto() {
  const view = await renderPhotoForm();
  await pressButton('Gallery');
  view.platform.fileTransfer.uploadFile.mockRejectedValueOnce(new Error('connection reset'));
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Retry photo 2' });
  return view;
}

function waitForUploads() {
  return waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
}

test('a retry uploads only the photo that failed', async () => {
  const { submitForm } = await renderWithOneFailedPhoto();

  await pressButton('Retry photo 2');
  await waitForUploads();

  expect(await submitForm()).toEqual({ photo_ids: ['media-1', 'media-2'] });
});

test('a failed photo blocks the submit', async () => {
  const { server } = await renderWithOneFailedPhoto();

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Save', disabled: false });
  expect(server.getRequests('POST /form')).toEqual([]);
});

test('photos past the limit are not added', async () => {
  const { platform, submitForm } = await renderPhotoForm();
  platform.imagePicker.choosePhotos.mockResolvedValue({
    status: 'selected',
    uris: ['a', 'b', 'c'],
  });

  await pressButton('Gallery');
  await waitForUploads();

  expect((await submitForm()).photo_ids).toHaveLength(2);
});

test('a denied camera offers the gallery and Settings', async () => {
  const { platform } = await renderPhotoForm();
  platform.imagePicker.takePhoto.mockResolvedValue({ status: 'denied' });

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Use gallery' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a cancelled camera offers Settings only on iOS, where it may have been denied', async () => {
  const { platform } = await renderPhotoForm();
  platform.imagePicker.takePhoto.mockResolvedValue({ status: 'cancelled' });

  await pressButton('Take photo');

  const hasSettingsButton = screen.queryByRole('button', { name: 'Open Settings' }) !== null;
  expect(hasSettingsButton).toBe(Platform.OS === 'ios');
});
