import { randomUUID } from 'node:crypto';

import { YABA } from './accountBuilders';
import { uploadPhoto } from './photos';

export function createCatalogItem(supplier, overrides) {
  return supplier.post('/catalog-items', {
    name: 'Dangote cement 50kg',
    unit: 'bag',
    price_kobo: 950_000,
    stock: 20,
    ...overrides,
  });
}

export function createMaterialRequest(buyer, overrides) {
  return buyer.post('/material-requests', {
    id: randomUUID(),
    items: [{ name: 'Cement', qty: 5, unit: 'bag' }],
    ...(!overrides?.job_id && { address: '14 Herbert Macaulay Way, Yaba', ...YABA }),
    ...overrides,
  });
}

/** Quotes `item` for the request's first line. With the defaults above, the total is ₦50,000. */
export function createSupplierQuote(supplier, request, item, overrides) {
  return supplier.post(`/material-requests/${request.id}/quotes`, {
    items: [
      {
        request_item_index: 0,
        catalog_item_id: item.id,
        qty: request.items[0].qty,
        unit_kobo: item.price_kobo,
      },
    ],
    delivery_kobo: 250_000,
    delivery_days: 2,
    ...overrides,
  });
}

export async function createPaidOrder(api) {
  const [buyer, supplier] = await Promise.all([api.createUser(), api.createSupplier()]);
  const request = await createMaterialRequest(buyer);
  const quote = await createSupplierQuote(supplier, request, await createCatalogItem(supplier));
  const escrow = await api.waitForPayment(
    buyer,
    await buyer.post(`/supplier-quotes/${quote.id}/accept`),
  );
  return { buyer, supplier, escrow, orderId: escrow.ref_id };
}

export async function deliverOrder(supplier, orderId) {
  await supplier.post(`/orders/${orderId}/dispatch`);
  return supplier.post(`/orders/${orderId}/deliver`, { photo_id: await uploadPhoto(supplier) });
}
