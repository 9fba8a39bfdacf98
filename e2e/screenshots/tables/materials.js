// prettier-ignore
export const MATERIAL_SCREENS = [
  { name: 'MaterialsTab', user: 'client', url: '/tabs/materials', newUser: 'newClient' },
  { name: 'MaterialList', user: 'manager', url: '/materials', newUser: 'newArtisan' },
  { name: 'MaterialRequestForm', user: 'client', url: '/materials/new' },
  { name: 'MaterialRequestForm-errors', user: 'landlord', url: '/materials/new', steps: ['Ask for quotes'] },
  { name: 'MaterialRequestDetail-waiting', user: 'manager', url: '/material-requests/{openRequest.id}' },
  { name: 'MaterialRequestDetail-quotes', user: 'client', url: '/material-requests/{quotedRequest.id}' },
  { name: 'MaterialRequestDetail-supplier', user: 'supplier', url: '/material-requests/{openRequest.id}' },
  { name: 'MaterialRequestDetail-own-quote', user: 'supplier', url: '/material-requests/{quotedRequest.id}' },
  { name: 'SupplierQuoteEditor', user: 'supplier', url: '/material-requests/{openRequest.id}/quote' },
  { name: 'SupplierQuoteEditor-catalog', user: 'supplier', url: '/material-requests/{openRequest.id}/quote', steps: [/^Catalogue item/] },
  { name: 'RequestsTab', user: 'supplier', url: '/tabs/requests', newUser: 'newSupplier' },

  { name: 'OrdersTab', user: 'supplier', url: '/tabs/orders', newUser: 'newSupplier' },
  { name: 'OrderDetail-supplier', user: 'supplier', url: '/orders/{paidOrder.id}' },
  { name: 'OrderDetail-cancel', user: 'supplier', url: '/orders/{paidOrder.id}', steps: ['Cancel order'] },
  { name: 'OrderDetail-map', user: 'supplier', url: '/orders/{paidOrder.id}', steps: ['Show on map'] },
  { name: 'OrderDetail-received', user: 'client', url: '/orders/{receivedOrder.id}' },

  { name: 'CatalogTab', user: 'supplier', url: '/tabs/catalog', newUser: 'newSupplier' },
  { name: 'CatalogTab-quick-edit', user: 'supplier', url: '/tabs/catalog', steps: [/^Change price/] },
  { name: 'NewCatalogItem', user: 'supplier', url: '/catalog-items/new' },
  { name: 'EditCatalogItem', user: 'supplier', url: '/catalog-items/{catalogItem.id}' },
  { name: 'SupplierCatalog', user: 'client', url: '/suppliers/{supplier.id}/catalog?supplierName={paidOrder.supplier.name}' },
  { name: 'Import-catalog', user: 'supplier', url: '/imports/catalog' },
];
