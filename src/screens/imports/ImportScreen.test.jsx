import { screen } from '@testing-library/react-native';

import { buildErrorResponse, createFakePlatform, pressButton, renderScreen } from '../../testing';
import { ImportScreen } from './ImportScreen';

const PREVIEW_ROUTE = 'POST /imports/portfolio/preview';
const COMMIT_ROUTE = 'POST /imports/portfolio';
const SERVER_FAILURE = buildErrorResponse(503, { message: 'Try again in a minute.' });
const LAGOS_POINT = { lat: 6.45, lng: 3.4 };
const NEW_ROW = {
  row_number: 2,
  status: 'new',
  title: 'Flat 1, Balogun Court',
  summary: '',
  problems: [],
};
const INVALID_ROW = {
  ...NEW_ROW,
  row_number: 3,
  status: 'invalid',
  title: 'Flat 2',
  problems: [{ column: 'Rent', message: 'Fill in this cell.' }],
};
const NO_CHANGES = { property_count: 0, unit_count: 0, lease_count: 0, invitation_count: 0 };

function buildResult(overrides) {
  return {
    can_import: true,
    property_count: 1,
    unit_count: 3,
    lease_count: 2,
    invitation_count: 2,
    catalog_item_count: 0,
    ignored_columns: [],
    rows: [NEW_ROW],
    ...overrides,
  };
}

function buildPinResult(...addresses) {
  const rows = addresses.map((address, index) => ({
    ...NEW_ROW,
    row_number: index + 2,
    status: 'needs_pin',
    address,
    suggested_place: LAGOS_POINT,
  }));
  return buildResult({ can_import: false, rows });
}

/** Answers the first previews with `previews`, and later ones with a result that is ready to import. */
async function chooseFile(previews, platform = createFakePlatform()) {
  const { server } = await renderScreen(ImportScreen, {
    params: { kind: 'portfolio' },
    platform,
    responses: {
      [PREVIEW_ROUTE]: () => previews.shift() ?? buildResult(),
      [COMMIT_ROUTE]: buildResult(),
    },
  });
  await pressButton('Choose a file');
  return server;
}

async function placeNextPin() {
  await pressButton('Place the next pin');
  await pressButton('Map');
  await pressButton('Use this spot');
}

function getLastPins(server) {
  return JSON.parse(server.getRequests(PREVIEW_ROUTE).at(-1).body.pins);
}

test('says how many invitations go out before importing', async () => {
  const server = await chooseFile([]);

  await pressButton('Import');

  expect(await screen.findByText('We will email an invitation to 2 tenants.')).toBeOnTheScreen();
  expect(server.getRequests(COMMIT_ROUTE)).toHaveLength(0);
});

test('imports the file once confirmed', async () => {
  const server = await chooseFile([]);

  await pressButton('Import');
  await pressButton('Import and invite');

  expect(await screen.findByText(/We saved 1 property, 3 units and 2 leases/)).toBeOnTheScreen();
  expect(server.getRequests(COMMIT_ROUTE)).toHaveLength(1);
});

test('shows only the rows to fix, with their columns', async () => {
  await chooseFile([buildResult({ can_import: false, rows: [NEW_ROW, INVALID_ROW] })]);

  expect(await screen.findByText('Rent: Fill in this cell.')).toBeOnTheScreen();
  expect(screen.queryByText(NEW_ROW.title)).not.toBeOnTheScreen();
});

test('names the columns that it will skip', async () => {
  await chooseFile([buildResult({ ignored_columns: ['Phone', 'Remarks'] })]);

  expect(await screen.findByText('Columns we will skip: Phone, Remarks.')).toBeOnTheScreen();
});

test('offers no import when the file adds nothing', async () => {
  await chooseFile([buildResult(NO_CHANGES)]);

  expect(await screen.findByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test('uploads again only after every address has a pin', async () => {
  const server = await chooseFile([
    buildPinResult('7 Unity Close', '7 Unity Close', '9 Peace Close'),
  ]);

  await placeNextPin();
  await placeNextPin();
  await screen.findByText('Ready to import');

  expect(server.getRequests(PREVIEW_ROUTE)).toHaveLength(2);
  expect(getLastPins(server)).toHaveLength(2);
});

test('asks again for a pin that the server refused', async () => {
  await chooseFile([buildPinResult('7 Unity Close'), buildPinResult('7 Unity Close')]);

  await placeNextPin();

  expect(await screen.findByText('1 address to pin')).toBeOnTheScreen();
});

test('keeps the pins after a failed check', async () => {
  const server = await chooseFile([buildPinResult('7 Unity Close'), SERVER_FAILURE]);
  await placeNextPin();

  await pressButton('Check again');
  await screen.findByText('Ready to import');

  expect(getLastPins(server)).toEqual([{ address: '7 Unity Close', ...LAGOS_POINT }]);
});

test('retries a failed upload without picking the file again', async () => {
  await chooseFile([SERVER_FAILURE]);

  await pressButton('Try again');

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
});

test('refuses an oversized file without uploading it', async () => {
  const platform = createFakePlatform();
  platform.documentPicker.pickSpreadsheet.mockResolvedValue({
    status: 'selected',
    byteCount: 6_000_000,
  });

  const server = await chooseFile([], platform);

  expect(await screen.findByText('That file is too large. The limit is 5 MB.')).toBeOnTheScreen();
  expect(server.getRequests(PREVIEW_ROUTE)).toHaveLength(0);
});
