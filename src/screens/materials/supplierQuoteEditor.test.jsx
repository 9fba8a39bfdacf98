import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildPage, fillField, pressButton, renderScreen } from '../../testing';
import {
  buildCatalogItem,
  buildMaterialRequest,
  buildSupplierQuote,
  buildSupplierQuoteLine,
  buildSupplierUser,
} from '../../testing/buildMaterials';
import { SupplierQuoteEditorScreen } from './SupplierQuoteEditorScreen';

const SEND_ROUTE = 'POST /material-requests/request-1/quotes';
const SUGGESTIONS_ROUTE = 'GET /material-requests/request-1/suggestions';
const CEMENT_LINE = {
  request_item_index: 0,
  catalog_item_id: 'item-1',
  qty: 5,
  unit_kobo: 950_000,
};

function buildSuggestions(itemsByLine) {
  return buildPage(
    itemsByLine.map((catalog_items, request_item_index) => ({ request_item_index, catalog_items })),
  );
}

/** The request is for 5 bags of cement and 2 of plaster. `suggestions` has the items for each. */
function renderEditor({
  suggestions = [[buildCatalogItem()], []],
  quotes = [],
  responses,
  platform,
} = {}) {
  const items = [...buildMaterialRequest().items, { name: 'Plaster', qty: 2, unit: 'bag' }];
  return renderScreen(SupplierQuoteEditorScreen, {
    user: buildSupplierUser(),
    platform,
    params: { requestId: 'request-1' },
    responses: {
      'GET /material-requests/request-1': buildMaterialRequest({
        viewer_side: 'professional',
        items,
        quotes,
      }),
      [SUGGESTIONS_ROUTE]: buildSuggestions(suggestions),
      'GET /catalog-items': buildPage([]),
      [SEND_ROUTE]: buildSupplierQuote(),
      ...responses,
    },
  });
}

async function sendQuote(server) {
  await pressButton('Send quote');
  await screen.findByText('Your quote was sent.');
  return server.getRequests(SEND_ROUTE)[0].body;
}

test('sends the suggested item at its catalogue price and omits an unmatched line', async () => {
  const { server } = await renderEditor();

  expect(await sendQuote(server)).toMatchObject({
    items: [CEMENT_LINE],
    delivery_kobo: 0,
    delivery_days: 1,
  });
});

test('totals the lines, rounded half up, with the delivery fee', async () => {
  await renderEditor();

  await fillField('Quantity of Cement', '2.5');
  await fillField('Price of Cement', '333.33');
  await fillField('Delivery fee', '1,000');

  expect(screen.getByText('₦1,833.33')).toBeOnTheScreen();
});

test('does not charge for a quantity above the stock', async () => {
  await renderEditor({ suggestions: [[buildCatalogItem({ stock: 2 })], []] });

  expect(await screen.findByText('Out of stock')).toBeOnTheScreen();
  expect(screen.getByText('₦0.00')).toBeOnTheScreen();
});

test('two lines of one item share its stock', async () => {
  const item = buildCatalogItem({ stock: 7 });
  await renderEditor({ suggestions: [[item], [item]] });

  await fillField('Quantity of Cement', '5.5');

  expect(screen.getByText('In stock')).toBeOnTheScreen();
  expect(screen.getByText('Out of stock')).toBeOnTheScreen();
});

test('updating the stock from the editor puts the line in stock', async () => {
  await renderEditor({
    suggestions: [[buildCatalogItem({ stock: 2 })], []],
    responses: { 'PATCH /catalog-items/item-1': ({ body }) => buildCatalogItem(body) },
  });

  await pressButton('Update stock');
  await fillField('In stock', '30');
  await pressButton('Save');

  expect(await screen.findByText('30 bags in stock')).toBeOnTheScreen();
  expect(screen.queryByText('Out of stock')).toBeNull();
});

test('leaves the quantity empty when the item is sold in another unit', async () => {
  await renderEditor({ suggestions: [[buildCatalogItem({ unit: 'tonne' })], []] });

  expect(await screen.findByLabelText('Quantity of Cement')).toHaveDisplayValue('');
});

test('quotes an item that is added to the catalogue from the editor', async () => {
  const { server } = await renderEditor({
    responses: { 'POST /catalog-items': ({ body }) => buildCatalogItem({ ...body, id: 'item-2' }) },
  });

  await pressButton('New item for Plaster');
  await fillField('Price', '4,000');
  await fillField('In stock', '10');
  await pressButton('Add to catalogue');
  await screen.findByLabelText('Price of Plaster');

  expect((await sendQuote(server)).items).toEqual([
    CEMENT_LINE,
    { request_item_index: 1, catalog_item_id: 'item-2', qty: 2, unit_kobo: 400_000 },
  ]);
});

test('cannot send a quote with every line left out', async () => {
  await renderEditor();

  await pressButton('Catalogue item for Cement');
  await pressButton('None of these');

  expect(screen.getByRole('button', { name: 'Send quote' })).toBeDisabled();
});

test.each(['catalog_item_id', 'qty', 'unit_kobo'])(
  'a server error on %s belongs to its line, although an earlier line is left out',
  async field => {
    const message = 'Change this line.';
    await renderEditor({
      suggestions: [[], [buildCatalogItem()]],
      responses: {
        [SEND_ROUTE]: buildErrorResponse(400, { fields: { [`items.0.${field}`]: message } }),
      },
    });
    await pressButton('Send quote');
    await screen.findByText(message);

    await pressButton('Catalogue item for Plaster');
    await pressButton('None of these');

    expect(screen.queryByText(message)).toBeNull();
  },
);

test('a revision starts from the withdrawn quote', async () => {
  const withdrawnQuote = buildSupplierQuote({
    status: 'withdrawn',
    items: [buildSupplierQuoteLine({ unit_kobo: 900_000 })],
  });
  const { server } = await renderEditor({ quotes: [withdrawnQuote] });

  expect(await sendQuote(server)).toMatchObject({
    items: [{ ...CEMENT_LINE, unit_kobo: 900_000 }],
    delivery_kobo: 250_000,
    delivery_days: 2,
  });
});

function waitForCachedSuggestions(storage) {
  const readAllValues = () => storage.listKeys().map(key => storage.getString(key));
  return waitFor(() => expect(readAllValues().join()).toContain('catalog_items'));
}

describe('when current prices replace cached ones', () => {
  /** Returns a function that answers the refetch: cement is now ₦9,900, with 77 bags in stock. */
  async function renderCachedEditor() {
    const { platform } = await renderEditor();
    await waitForCachedSuggestions(platform.storage);
    await screen.unmountAsync();
    let resolveResponse;
    const response = new Promise(resolve => {
      resolveResponse = resolve;
    });
    await renderEditor({ platform, responses: { [SUGGESTIONS_ROUTE]: () => response } });
    await screen.findByLabelText('Price of Cement');

    return async function receiveCurrentPrices() {
      resolveResponse(
        buildSuggestions([[buildCatalogItem({ price_kobo: 990_000, stock: 77 })], []]),
      );
      await screen.findByText('77 bags in stock');
    };
  }

  test('does not remount the field that is being typed in', async () => {
    const receiveCurrentPrices = await renderCachedEditor();
    await fillField('Delivery fee', '25');
    const input = screen.getByLabelText('Delivery fee');

    await receiveCurrentPrices();

    expect(input).toBeOnTheScreen();
    expect(input).toHaveDisplayValue('25');
  });

  test('updates a price that the supplier has not changed', async () => {
    const receiveCurrentPrices = await renderCachedEditor();
    await fillField('Delivery fee', '25');

    await receiveCurrentPrices();

    expect(screen.getByLabelText('Price of Cement')).toHaveDisplayValue('9,900');
  });

  test('saves no draft of an untouched form', async () => {
    const receiveCurrentPrices = await renderCachedEditor();
    await receiveCurrentPrices();

    await pressButton('Back');

    expect(screen.queryByText(/It has not been sent/)).toBeNull();
  });
});

describe('after a restart', () => {
  async function restartEditedQuote(options) {
    const { platform } = await renderEditor();
    await fillField('Price of Cement', '9,100');
    await waitForCachedSuggestions(platform.storage);
    await screen.unmountAsync();
    return renderEditor({ platform, ...options });
  }

  test('keeps the prices that were typed', async () => {
    const { server } = await restartEditedQuote();

    expect((await sendQuote(server)).items).toEqual([{ ...CEMENT_LINE, unit_kobo: 910_000 }]);
  });

  test('shows the current stock', async () => {
    await restartEditedQuote({ suggestions: [[buildCatalogItem({ stock: 2 })], []] });

    expect(await screen.findByText('2 bags in stock')).toBeOnTheScreen();
  });
});

test('typing in one line does not render another', async () => {
  await renderEditor({ suggestions: [[buildCatalogItem()], [buildCatalogItem({ id: 'item-2' })]] });
  await fillField('Price of Cement', '9');
  // A field creates its blur handler on each render.
  const expectedHandler = screen.getByLabelText('Price of Plaster').props.onBlur;

  await fillField('Price of Cement', '98');

  expect(screen.getByLabelText('Price of Plaster').props.onBlur).toBe(expectedHandler);
});
