import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { buildErrorResponse, fillField, pressButton } from '../../testing';
import { renderForm } from '../../testing/renderForm';
import { createAmountSchema, dateSchema } from '../../utils/schemas';
import { DateField } from './DateTimeFields';
import { AmountField } from './TextFields';

async function renderAmountForm(text, response) {
  const view = await renderForm(<AmountField name="amount_kobo" label="Amount" />, {
    schema: z.object({ amount_kobo: createAmountSchema() }),
    defaultValues: { amount_kobo: '' },
    response,
  });
  await fillField('Amount', text);
  return view;
}

test('submits an amount as kobo', async () => {
  const { submitForm } = await renderAmountForm('₦12,500');

  expect(await submitForm()).toEqual({ amount_kobo: 1_250_000 });
});

test('explains an ambiguous amount', async () => {
  await renderAmountForm('12,5');

  await pressButton('Save');

  expect(await screen.findByText('Enter an amount like 12,500 or 12.50.')).toBeOnTheScreen();
});

test("shows the server's field error and keeps the input", async () => {
  await renderAmountForm('4000', buildErrorResponse(400, { fields: { amount_kobo: 'Too much.' } }));

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Too much.');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4000');
});

test("shows the server's error for a field that the form does not have", async () => {
  await renderAmountForm('4000', buildErrorResponse(400, { fields: { photo_id: 'Add a photo.' } }));

  await pressButton('Save');

  expect(await screen.findByText('Add a photo.')).toBeOnTheScreen();
});

test('offers a retry after a 5xx', async () => {
  await renderAmountForm('4000', buildErrorResponse(500));

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('disables the submit button while the request is pending', async () => {
  const { submitForm, server } = await renderAmountForm('4000');
  let resolveResponse;
  server.setResponse('POST /form', () => new Promise(resolve => (resolveResponse = resolve)));

  await submitForm();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await act(async () => resolveResponse(null));
});

test('refuses a submit offline and does not replay it on reconnect', async () => {
  const { platform, server } = await renderAmountForm('4000');
  await act(async () => platform.network.setOnline(false));

  await pressButton('Save');
  await screen.findByText(/You are offline/);
  await act(async () => platform.network.setOnline(true));

  await waitFor(() => expect(server.getRequests('GET /me')).toHaveLength(2));
  expect(server.getRequests('POST /form')).toEqual([]);
});

test('keeps unsaved input when the user declines to discard it', async () => {
  await renderAmountForm('4000');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4000');
});

test('leaves when the user agrees to discard the input', async () => {
  const { getCurrentRoute } = await renderAmountForm('4000');

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
});

test("saves the picked day, whatever the phone's time zone", async () => {
  const { submitForm } = await renderForm(<DateField name="start_date" label="Start" />, {
    schema: z.object({ start_date: dateSchema }),
    defaultValues: { start_date: '' },
  });

  await pressButton('Start');
  await fireEventAsync(
    screen.getByLabelText('Choose a date'),
    'confirm',
    new Date(2027, 10, 1, 23, 30),
  );

  expect(screen.getByText('1 Nov 2027')).toBeOnTheScreen();
  expect(await submitForm()).toEqual({ start_date: '2027-11-01' });
});
