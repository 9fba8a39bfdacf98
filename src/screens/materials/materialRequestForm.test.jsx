import { screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildPage,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { buildMaterialRequest } from '../../testing/buildMaterials';
import { buildProperty } from '../../testing/buildPortfolio';
import { MaterialRequestFormScreen } from './MaterialRequestFormScreen';

const CREATE_ROUTE = 'POST /material-requests';
const CEMENT = { name: 'Cement', qty: 5, unit: 'bag' };
const SAND = { name: 'Sand', qty: 2.5, unit: 'tonne' };
const LOCATION = { address: '14 Herbert Macaulay Way', lat: 6.5095, lng: 3.3711 };

function renderForm(params, { createResponse = buildMaterialRequest(), platform } = {}) {
  const place = { name: 'Yaba', state: 'Lagos', lat: 6.5, lng: 3.37, precision: 'locality' };
  return renderScreen(MaterialRequestFormScreen, {
    params,
    platform,
    responses: {
      'GET /jobs': buildPage([]),
      'GET /properties': buildPage([buildProperty({ name: 'Palm Court', ...LOCATION })]),
      'GET /geocode/reverse': place,
      [CREATE_ROUTE]: createResponse,
    },
  });
}

async function submitRequest(server) {
  await pressButton('Ask for quotes');
  await screen.findByText('Request sent to suppliers.');
  return server.getRequests(CREATE_ROUTE)[0].body;
}

test('sends every item with the address and the invited supplier', async () => {
  const { server } = await renderForm({
    items: [CEMENT],
    location: LOCATION,
    invitedSupplier: { id: 'supplier-1', name: 'Eze' },
  });

  await pressButton('Add another item');
  await fillField('Item 2', 'Sand');
  await fillField('Quantity of item 2', '2.5');
  await fillField('Unit of item 2', 'tonne');

  expect(await submitRequest(server)).toEqual({
    id: expect.any(String),
    items: [CEMENT, SAND],
    invited_supplier_id: 'supplier-1',
    ...LOCATION,
  });
});

test('delivers to a saved property without typing its address', async () => {
  const { server } = await renderForm({ items: [CEMENT] });

  await pressControl('radio', 'Palm Court');

  expect(await submitRequest(server)).toMatchObject(LOCATION);
});

test('a request for a job has no address', async () => {
  const { server } = await renderForm({ items: [CEMENT], jobId: 'job-1' });

  expect(await submitRequest(server)).toEqual({
    id: expect.any(String),
    items: [CEMENT],
    job_id: 'job-1',
  });
});

test('removing an item keeps the others', async () => {
  const { server } = await renderForm({ items: [CEMENT, SAND], jobId: 'job-1' });

  await pressButton('Remove item 1');

  expect((await submitRequest(server)).items).toEqual([SAND]);
});

test('requires an address when there is no job', async () => {
  const { server } = await renderForm({ items: [CEMENT] });

  await pressButton('Ask for quotes');

  expect(await screen.findByText('Enter the address.')).toBeOnTheScreen();
  expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('a retry after a server failure replays the same request', async () => {
  const { server } = await renderForm(
    { items: [CEMENT], jobId: 'job-1' },
    { createResponse: buildErrorResponse(503) },
  );
  await pressButton('Ask for quotes');

  await pressButton('Try again');

  await waitFor(() => expect(server.getRequests(CREATE_ROUTE)).toHaveLength(2));
  const [firstAttempt, retry] = server.getRequests(CREATE_ROUTE);
  expect(retry.body).toEqual(firstAttempt.body);
});

describe('an unsent list', () => {
  async function reopenEditedForm(params) {
    const { platform } = await renderForm();
    await fillField('Item 1', 'Granite');
    await screen.unmountAsync();
    await renderForm(params, { platform });
  }

  test('survives a restart', async () => {
    await reopenEditedForm();

    expect(await screen.findByLabelText('Item 1')).toHaveDisplayValue('Granite');
  });

  test('does not replace items that were chosen on another screen', async () => {
    await reopenEditedForm({ items: [CEMENT] });

    expect(await screen.findByLabelText('Item 1')).toHaveDisplayValue('Cement');
  });
});
