import { screen, within } from '@testing-library/react-native';

import { buildErrorResponse, pressButton, renderScreen } from '../../testing';
import {
  buildMaterialRequest,
  buildSupplierQuote,
  buildSupplierQuoteLine,
} from '../../testing/buildMaterials';
import { MaterialRequestDetailScreen } from './MaterialRequestDetailScreen';

const DETAIL_ROUTE = 'GET /material-requests/request-1';

function renderRequest(overrides, responses) {
  return renderScreen(MaterialRequestDetailScreen, {
    params: { requestId: 'request-1' },
    responses: {
      [DETAIL_ROUTE]: buildMaterialRequest({ status: 'quoted', ...overrides }),
      ...responses,
    },
  });
}

function buildIncompleteQuote(lineOverrides) {
  return buildSupplierQuote({
    id: 'incomplete',
    supplierName: 'Kola Hardware',
    items: [buildSupplierQuoteLine(lineOverrides)],
    is_complete: false,
    total_kobo: 100,
  });
}

test('the lowest price goes to the cheapest complete quote', async () => {
  await renderRequest({
    quotes: [
      buildSupplierQuote(),
      buildSupplierQuote({ id: 'dearer', supplierName: 'Bisi Stores', total_kobo: 6_000_000 }),
      buildIncompleteQuote({ qty: 3 }),
    ],
  });

  const header = await screen.findByRole('button', { name: /Lowest price/ });

  expect(within(header).getByText('Eze Building Supplies')).toBeOnTheScreen();
});

test.each([
  ['Out of stock', { in_stock: false }, 'Incomplete'],
  ['Only 3 bags', { qty: 3 }, 'Incomplete'],
  ['Different unit', { unit: 'kg' }, 'Check units'],
])(
  'marks a line as "%s" and warns on its quote',
  async (expectedLineText, line, expectedWarning) => {
    await renderRequest({ quotes: [buildIncompleteQuote(line)] });

    expect(await screen.findByText(expectedLineText)).toBeOnTheScreen();
    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  },
);

test('names an item that was not quoted before the buyer pays', async () => {
  const items = [...buildMaterialRequest().items, { name: 'Sand', qty: 1, unit: 'tonne' }];
  await renderRequest({ items, quotes: [buildIncompleteQuote()] });

  await pressButton('Accept quote from Kola Hardware');

  expect(screen.getByText(/Sand: not quoted/)).toBeOnTheScreen();
});

test('shows why a quote that has sold out cannot be paid', async () => {
  const message = 'The supplier no longer has enough Dangote cement in stock.';
  await renderRequest(
    { quotes: [buildSupplierQuote()] },
    { 'POST /supplier-quotes/supplier-quote-1/accept': buildErrorResponse(409, { message }) },
  );

  await pressButton('Accept quote from Eze Building Supplies');
  await pressButton('Pay into escrow');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('tells an artisan who has not won the job to attach a quote instead of accepting it', async () => {
  await renderRequest({ job_id: 'job-1', quotes: [buildSupplierQuote({ allowed_actions: [] })] });

  expect(await screen.findByText(/attach it to your quote/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Accept/ })).toBeNull();
});

test('cancels a request after confirmation', async () => {
  await renderRequest(
    { status: 'open', allowed_actions: ['cancel'] },
    { 'POST /material-requests/request-1/cancel': buildMaterialRequest({ status: 'cancelled' }) },
  );

  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('repeats a closed request with its items and address', async () => {
  const location = { address: '14 Herbert Macaulay Way', lat: 6.5095, lng: 3.3711 };
  const { getCurrentRoute } = await renderRequest({ status: 'cancelled', ...location });

  await pressButton('Request these again');

  expect(getCurrentRoute()).toEqual({
    name: 'MaterialRequestForm',
    params: { items: buildMaterialRequest().items, location },
  });
});

test('a supplier can write a new quote after withdrawing theirs', async () => {
  const withdrawnQuote = buildSupplierQuote({ status: 'withdrawn', allowed_actions: [] });
  const { server } = await renderRequest(
    {
      viewer_side: 'professional',
      quotes: [buildSupplierQuote({ allowed_actions: ['withdraw'] })],
    },
    { 'POST /supplier-quotes/supplier-quote-1/withdraw': withdrawnQuote },
  );
  await pressButton('Withdraw quote');
  server.setResponse(
    DETAIL_ROUTE,
    buildMaterialRequest({
      viewer_side: 'professional',
      quotes: [withdrawnQuote],
      allowed_actions: ['send_quote'],
    }),
  );

  await pressButton('Withdraw');

  expect(await screen.findByRole('button', { name: 'Write a new quote' })).toBeEnabled();
});
