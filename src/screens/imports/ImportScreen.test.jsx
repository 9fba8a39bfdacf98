import { screen } from '@testing-library/react-native';

import { createFakePlatform, pressButton, renderScreen } from '../../testing';
import { ImportScreen } from './ImportScreen';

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

function buildResponse(overrides) {
  const result = {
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
  return { status: 200, bodyText: JSON.stringify(result) };
}

function buildPinResponse(...addresses) {
  const rows = addresses.map((address, index) => ({
    ...NEW_ROW,
    row_number: index + 2,
    status: 'needs_pin',
    address,
    suggested_place: LAGOS_POINT,
  }));
  return buildResponse({ can_import: false, rows });
}

/** Answers the first uploads with `responses`, and later ones with a result that is ready to import. */
async function chooseFile(responses, platform = createFakePlatform()) {
  const { uploadFile } = platform.fileTransfer;
  uploadFile.mockResolvedValue(buildResponse());
  responses.forEach(response => uploadFile.mockResolvedValueOnce(response));
  await renderScreen(ImportScreen, { params: { kind: 'portfolio' }, platform });
  await pressButton('Choose a file');
  return uploadFile;
}

async function placeNextPin() {
  await pressButton('Place the next pin');
  await pressButton('Map');
  await pressButton('Use this spot');
}

function getLastPins(uploadFile) {
  return JSON.parse(uploadFile.mock.lastCall[0].fields.pins);
}

test('says how many invitations go out before importing', async () => {
  const uploadFile = await chooseFile([]);

  await pressButton('Import');

  expect(await screen.findByText('We will email an invitation to 2 tenants.')).toBeOnTheScreen();
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('imports the file once confirmed', async () => {
  const uploadFile = await chooseFile([]);

  await pressButton('Import');
  await pressButton('Import and invite');

  expect(await screen.findByText(/We saved 1 property, 3 units and 2 leases/)).toBeOnTheScreen();
  expect(uploadFile.mock.lastCall[0].url).toMatch(/\/imports\/portfolio$/);
});

test('shows only the rows to fix, with their columns', async () => {
  await chooseFile([buildResponse({ can_import: false, rows: [NEW_ROW, INVALID_ROW] })]);

  expect(await screen.findByText('Rent: Fill in this cell.')).toBeOnTheScreen();
  expect(screen.queryByText(NEW_ROW.title)).not.toBeOnTheScreen();
});

test('names the columns that it will skip', async () => {
  await chooseFile([buildResponse({ ignored_columns: ['Phone', 'Remarks'] })]);

  expect(await screen.findByText('Columns we will skip: Phone, Remarks.')).toBeOnTheScreen();
});

test('offers no import when the file adds nothing', async () => {
  await chooseFile([buildResponse(NO_CHANGES)]);

  expect(await screen.findByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test('uploads again only after every address has a pin', async () => {
  const uploadFile = await chooseFile([
    buildPinResponse('7 Unity Close', '7 Unity Close', '9 Peace Close'),
  ]);

  await placeNextPin();
  await placeNextPin();
  await screen.findByText('Ready to import');

  expect(uploadFile).toHaveBeenCalledTimes(2);
  expect(getLastPins(uploadFile)).toHaveLength(2);
});

test('asks again for a pin that the server refused', async () => {
  await chooseFile([buildPinResponse('7 Unity Close'), buildPinResponse('7 Unity Close')]);

  await placeNextPin();

  expect(await screen.findByText('1 address to pin')).toBeOnTheScreen();
});

test('keeps the pins after a failed check', async () => {
  const uploadFile = await chooseFile([
    buildPinResponse('7 Unity Close'),
    { status: 502, bodyText: '' },
  ]);
  await placeNextPin();

  await pressButton('Check again');
  await screen.findByText('Ready to import');

  expect(getLastPins(uploadFile)).toEqual([{ address: '7 Unity Close', ...LAGOS_POINT }]);
});

test('retries a failed upload without picking the file again', async () => {
  await chooseFile([{ status: 502, bodyText: '' }]);

  await pressButton('Try again');

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
});

test('refuses an oversized file without uploading it', async () => {
  const platform = createFakePlatform();
  platform.documentPicker.pickSpreadsheet.mockResolvedValue({
    status: 'selected',
    byteCount: 6_000_000,
  });

  const uploadFile = await chooseFile([], platform);

  expect(await screen.findByText('That file is too large. The limit is 5 MB.')).toBeOnTheScreen();
  expect(uploadFile).not.toHaveBeenCalled();
});
