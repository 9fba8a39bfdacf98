import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildMedia,
  buildPage,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { buildCatalogItem, buildSupplierUser } from '../../testing/buildMaterials';
import { CatalogScreen } from './CatalogScreen';
import { EditCatalogItemScreen } from './EditCatalogItemScreen';
import { NewCatalogItemScreen } from './NewCatalogItemScreen';
import { SupplierCatalogScreen } from './SupplierCatalogScreen';

const UPDATE_ROUTE = 'PATCH /catalog-items/item-1';
const DELETE_ROUTE = 'DELETE /catalog-items/item-1';

function renderAsSupplier(component, responses) {
  const item = buildCatalogItem({ photo: buildMedia() });
  return renderScreen(component, {
    user: buildSupplierUser(),
    params: { itemId: item.id },
    responses: {
      'GET /catalog-items': ({ query }) => buildPage(query.search ? [] : [item]),
      'GET /catalog-items/item-1': item,
      'POST /catalog-items': item,
      [UPDATE_ROUTE]: item,
      [DELETE_ROUTE]: null,
      ...responses,
    },
  });
}

async function submitNewItem() {
  await fillField('Name', ' Sharp sand ');
  await pressControl('radio', 'tonne');
  await fillField('Price', '₦12,500');
  await fillField('In stock', '1,200');
  await pressButton('Add to catalogue');
}

test('adds an item from text as suppliers type it', async () => {
  const { server } = await renderAsSupplier(NewCatalogItemScreen);

  await submitNewItem();

  await screen.findByText('Item added.');
  expect(server.getRequests('POST /catalog-items')[0].body).toEqual({
    id: expect.any(String),
    name: 'Sharp sand',
    unit: 'tonne',
    price_kobo: 1_250_000,
    stock: 1200,
  });
});

test('keeps the input when the name is a duplicate', async () => {
  const message = 'You already have an item with this name and unit.';
  await renderAsSupplier(NewCatalogItemScreen, {
    'POST /catalog-items': buildErrorResponse(400, { message, fields: { name: message } }),
  });

  await submitNewItem();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('In stock')).toHaveDisplayValue('1,200');
});

test('a quick price edit does not send the stock', async () => {
  const { server } = await renderAsSupplier(CatalogScreen);

  await pressButton('Change price or stock of Dangote cement');
  await fillField('Price', '9,800');
  await pressButton('Save');

  await screen.findByText('Item saved.');
  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ price_kobo: 980_000 });
});

describe('when the stock changes on the server during a price edit', () => {
  async function renderRefreshedEdit() {
    const { server, platform } = await renderAsSupplier(EditCatalogItemScreen);
    await fillField('Price', '9,800');
    server.setResponse('GET /catalog-items/item-1', buildCatalogItem({ stock: 3 }));
    act(() => platform.network.setOnline(false));
    act(() => platform.network.setOnline(true));
    await screen.findByDisplayValue('3');
    return server;
  }

  test('sends only the price', async () => {
    const server = await renderRefreshedEdit();

    await pressButton('Save');

    await screen.findByText('Item saved.');
    expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ price_kobo: 980_000 });
  });

  test('still asks before discarding the edit', async () => {
    await renderRefreshedEdit();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('removes the photo of an item', async () => {
  const { server } = await renderAsSupplier(EditCatalogItemScreen);

  await pressButton(/Remove photo/);
  await pressButton('Save');

  await screen.findByText('Item saved.');
  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ remove_photo: true });
});

test('deleting an edited item leaves the form without asking about the edits', async () => {
  const { server, getCurrentRoute } = await renderAsSupplier(EditCatalogItemScreen);
  await fillField('Price', '1');

  await pressButton('Delete item');
  await pressButton('Delete');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1);
});

test('sends a supplier with no profile to set one up', async () => {
  const { getCurrentRoute } = await renderScreen(CatalogScreen, {
    responses: { 'GET /catalog-items': buildPage([]) },
  });

  await pressButton('Set up your shop first');

  expect(getCurrentRoute()).toEqual({ name: 'ServiceArea', params: { kind: 'supplier' } });
});

test('says when a search matches nothing', async () => {
  await renderAsSupplier(CatalogScreen);

  await fillField('Search catalogue', 'granite');

  expect(await screen.findByText('No matching items')).toBeOnTheScreen();
});

test("starts a request to the supplier with the buyer's chosen items", async () => {
  const { getCurrentRoute } = await renderScreen(SupplierCatalogScreen, {
    params: { supplierId: 'supplier-1', supplierName: 'Eze' },
    responses: {
      'GET /catalog-items': buildPage([
        buildCatalogItem(),
        buildCatalogItem({ id: 'item-2', name: 'Sand' }),
      ]),
    },
  });

  await pressControl('checkbox', /Sand/);
  await pressButton('Request quote for 1 item');

  expect(getCurrentRoute()).toEqual({
    name: 'MaterialRequestForm',
    params: {
      invitedSupplier: { id: 'supplier-1', name: 'Eze' },
      items: [{ name: 'Sand', unit: 'bag' }],
    },
  });
});
