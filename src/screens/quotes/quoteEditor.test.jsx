import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildPage,
  createFakePlatform,
  fillField,
  pressButton,
  renderScreen,
} from '../../testing';
import { buildNearbyJob, buildQuote } from '../../testing/buildJob';
import { QuoteEditorScreen } from './QuoteEditorScreen';

const CREATE_QUOTE = 'POST /jobs/job-1/quotes';

function renderEditor({ job = buildNearbyJob(), platform, responses } = {}) {
  return renderScreen(QuoteEditorScreen, {
    params: { jobId: 'job-1' },
    platform,
    responses: { 'GET /jobs/job-1': job, [CREATE_QUOTE]: buildQuote(), ...responses },
  });
}

async function fillLine(lineNumber, description, quantity, unitPrice) {
  await fillField(`Description, line ${lineNumber}`, description);
  await fillField(`Quantity, line ${lineNumber}`, quantity);
  await fillField(`Unit price, line ${lineNumber}`, unitPrice);
}

async function sendQuote(buttonLabel = 'Send quote') {
  await fillField('Days to finish', '2');
  await pressButton(buttonLabel);
  await screen.findByText('Your quote was sent.');
}

test('rounds each line half up before totalling, as the server does', async () => {
  await renderEditor();

  await fillLine(1, 'Tape', '1.005', '1');
  await pressButton('Add material');
  await fillLine(2, 'Pipe', '2.5', '333.33');

  expect(screen.getByText('₦834.34')).toBeOnTheScreen();
});

test('sends the lines that remain after one is removed', async () => {
  const { server } = await renderEditor();
  await fillLine(1, 'Replace the trap', '2', '5,000');
  await pressButton('Add material');
  await fillLine(2, ' PVC trap ', '1.5', '₦3,000');

  await pressButton('Remove line 1');
  await sendQuote();

  expect(server.getRequests(CREATE_QUOTE)[0].body.items).toEqual([
    { desc: 'PVC trap', type: 'material', qty: 1.5, unit_kobo: 300_000 },
  ]);
});

test('refuses a zero quantity and a price below ₦1', async () => {
  await renderEditor();

  await fillLine(1, 'Washer', '0', '0.99');
  await pressButton('Send quote');

  expect(await screen.findByText('Enter a quantity above 0.')).toBeOnTheScreen();
  expect(screen.getByText('Enter at least ₦1.00.')).toBeOnTheScreen();
});

test('retries a failed quote under the same id', async () => {
  const { server } = await renderEditor({
    responses: { [CREATE_QUOTE]: () => buildErrorResponse(503, {}) },
  });
  await fillLine(1, 'Replace the trap', '2', '5,000');
  await fillField('Days to finish', '2');
  await pressButton('Send quote');
  await screen.findByRole('button', { name: 'Try again' });

  server.setResponse(CREATE_QUOTE, buildQuote());
  await sendQuote('Try again');

  const [first, second] = server.getRequests(CREATE_QUOTE);
  expect(second.body).toEqual(first.body);
});

test('starts a revision from the withdrawn quote', async () => {
  await renderEditor({ job: buildNearbyJob({ quotes: [buildQuote({ status: 'withdrawn' })] }) });

  expect(await screen.findByText('₦13,000.00')).toBeOnTheScreen();
});

test('restores an unsent quote after a restart', async () => {
  const platform = createFakePlatform();
  await renderEditor({ platform });
  await pressButton('Add material');
  await fillLine(2, 'PVC trap', '1', '3,000');
  await screen.unmountAsync();

  await renderEditor({ platform });

  expect(await screen.findByDisplayValue('PVC trap')).toBeOnTheScreen();
});

test('removes the restored lines when the artisan starts again', async () => {
  const { platform } = await renderEditor();
  await pressButton('Add material');
  await screen.unmountAsync();
  await renderEditor({ platform });

  await pressButton('Start again');
  await pressButton('Yes, discard');

  expect(screen.getAllByLabelText(/^Description, line/)).toHaveLength(1);
});

test("adds an attached supplier's quote to the total", async () => {
  const supplierQuote = {
    id: 'supplier-quote-1',
    supplier: { name: 'Eze Supplies' },
    items: [{ name: 'Cement', qty: 5, in_stock: true }],
    is_complete: true,
    total_kobo: 5_000_000,
    valid_until: '2027-01-11',
  };
  await renderEditor({
    responses: { 'GET /jobs/job-1/supplier-quotes': buildPage([supplierQuote]) },
  });
  await fillLine(1, 'Screed the floor', '1', '10,000');

  await pressButton(/Attach a supplier quote/);
  await pressButton(/Eze Supplies/);

  expect(await screen.findByText('₦60,000.00')).toBeOnTheScreen();
});
