import { screen } from '@testing-library/react-native';
import { z } from 'zod';

import { buildErrorResponse, fillField, pressButton } from '../../testing';
import { renderForm } from '../../testing/renderForm';
import { createPhotoIdsSchema } from '../../utils/schemas';
import { PhotoField } from '../photos/PhotoField';
import { TextField } from './TextFields';

function renderNoteForm(options) {
  const fields = (
    <>
      <TextField name="note" label="Note" />
      <PhotoField name="photo_ids" label="Photo" />
    </>
  );
  return renderForm(fields, {
    schema: z.object({ note: z.string(), photo_ids: createPhotoIdsSchema({ minCount: 0 }) }),
    defaultValues: { note: '', photo_ids: [] },
    autosaveKey: 'note:1',
    ...options,
  });
}

async function renderEditedForm(options) {
  const view = await renderNoteForm(options);
  await fillField('Note', 'The pipe is rusted');
  return view;
}

async function restartApp({ platform }, options) {
  await screen.unmountAsync();
  return renderNoteForm({ platform, ...options });
}

test('restores unsent input after a restart', async () => {
  await restartApp(await renderEditedForm());

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('The pipe is rusted');
});

test('does not restore input into a form with another key', async () => {
  await restartApp(await renderEditedForm(), { autosaveKey: 'note:2' });

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});

test('removes the draft once it is sent', async () => {
  const view = await renderEditedForm();
  await view.submitForm();

  await restartApp(view);

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});

test('resends a failed submit under the same id after a restart', async () => {
  const view = await renderEditedForm({ response: buildErrorResponse(503) });
  const expected = await view.submitForm();

  const { submitForm } = await restartApp(view);

  expect(await submitForm()).toEqual(expected);
});

test('clears a restored draft when the user starts again', async () => {
  await restartApp(await renderEditedForm());

  await pressButton('Start again');
  await pressButton('Yes, discard');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('says that the input is kept when the user leaves', async () => {
  await renderEditedForm();

  await pressButton('Back');

  expect(await screen.findByText('Saved in Drafts. It has not been sent.')).toBeOnTheScreen();
});

test('offers a retry for an upload that a restart interrupted', async () => {
  const view = await renderNoteForm({ responses: { 'POST /media': () => new Promise(() => {}) } });
  await pressButton('Gallery');

  await restartApp(view);

  expect(await screen.findByRole('button', { name: 'Retry photo 1' })).toBeOnTheScreen();
});
