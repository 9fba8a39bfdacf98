import { buildEscrow } from './buildEscrow';
import { buildProfessionalUser } from './buildUser';

const CREATED_AT = '2027-01-05T09:00:00Z';
const SUPPLIER = { id: 'supplier-1', name: 'Eze Building Supplies' };

export function buildSupplierUser(profileOverrides) {
  return {
    ...buildProfessionalUser({ kind: 'supplier', trades: [], ...profileOverrides }),
    id: SUPPLIER.id,
  };
}

export function buildCatalogItem(overrides) {
  return {
    id: 'item-1',
    supplier_id: SUPPLIER.id,
    name: 'Dangote cement',
    unit: 'bag',
    price_kobo: 950_000,
    stock: 20,
    ...overrides,
  };
}

/** Builds a buyer's view of an open request for 5 bags of cement. */
export function buildMaterialRequest(overrides) {
  return {
    id: 'request-1',
    title: 'Cement',
    items: [{ name: 'Cement', qty: 5, unit: 'bag' }],
    status: 'open',
    area_name: 'Yaba, Lagos',
    viewer_side: 'client',
    quotes: [],
    allowed_actions: [],
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildSupplierQuoteLine(overrides) {
  return {
    request_item_index: 0,
    catalog_item_id: 'item-1',
    name: 'Dangote cement',
    unit: 'bag',
    qty: 5,
    unit_kobo: 950_000,
    total_kobo: 4_750_000,
    in_stock: true,
    ...overrides,
  };
}

/** Builds a complete quote of ₦50,000 on the default request. */
export function buildSupplierQuote({ supplierName = SUPPLIER.name, ...overrides } = {}) {
  return {
    id: 'supplier-quote-1',
    request_id: 'request-1',
    supplier_id: SUPPLIER.id,
    supplier: {
      user_id: SUPPLIER.id,
      kind: 'supplier',
      name: supplierName,
      trades: [],
      area_name: 'Yaba, Lagos',
      is_verified: true,
      rating_avg: 0,
      rating_count: 0,
      completed_count: 0,
    },
    items: [buildSupplierQuoteLine()],
    is_complete: true,
    delivery_kobo: 250_000,
    delivery_days: 2,
    total_kobo: 5_000_000,
    valid_until: '2027-01-08',
    status: 'sent',
    allowed_actions: ['accept'],
    created_at: CREATED_AT,
    ...overrides,
  };
}

/** Builds the buyer's view of the default quote, once paid. */
export function buildOrder(overrides) {
  const { id, request_id, items, delivery_kobo, delivery_days, total_kobo } = buildSupplierQuote();
  return {
    id: 'order-1',
    title: 'Cement',
    status: 'paid',
    request_id,
    supplier_quote_id: id,
    items,
    delivery_kobo,
    delivery_days,
    total_kobo,
    area_name: 'Yaba, Lagos',
    address: '14 Herbert Macaulay Way',
    lat: 6.5095,
    lng: 3.3711,
    viewer_side: 'client',
    buyer: { id: 'user-1', name: 'Ada Obi' },
    supplier: SUPPLIER,
    escrow: buildEscrow({
      ref_type: 'order',
      ref_id: 'order-1',
      amount_kobo: total_kobo,
      balance_kobo: total_kobo,
      payee: SUPPLIER,
    }),
    reviews: [],
    allowed_actions: [],
    created_at: CREATED_AT,
    ...overrides,
  };
}
