// prettier-ignore
export const MATERIAL_SCREENS = [
  { name: 'MaterialsTab', user: 'client', url: '/tabs/materials', newUser: 'newClient' },
  { name: 'MaterialList', user: 'manager', url: '/materials', newUser: 'newArtisan' },
  { name: 'MaterialRequestForm', user: 'client', url: '/materials/new' },
  { name: 'MaterialRequestDetail-quotes', user: 'client', url: '/material-requests/{quotedRequest.id}' },
  { name: 'MaterialRequestDetail-supplier', user: 'supplier', url: '/material-requests/{openRequest.id}' },
  { name: 'SupplierQuoteEditor', user: 'supplier', url: '/material-requests/{openRequest.id}/quote' },
  { name: 'RequestsTab', user: 'supplier', url: '/tabs/requests', newUser: 'newSupplier' },

  { name: 'OrdersTab', user: 'supplier', url: '/tabs/orders', newUser: 'newSupplier' },
  { name: 'OrderDetail-supplier', user: 'supplier', url: '/orders/{paidOrder.id}' },
  { name: 'OrderDetail-received', user: 'client', url: '/orders/{receivedOrder.id}' },

  { name: 'CatalogTab', user: 'supplier', url: '/tabs/catalog', newUser: 'newSupplier' },
  { name: 'NewCatalogItem', user: 'supplier', url: '/catalog-items/new' },
  { name: 'EditCatalogItem', user: 'supplier', url: '/catalog-items/{catalogItem.id}' },
  { name: 'SupplierCatalog', user: 'client', url: '/suppliers/{supplier.id}/catalog' },
  { name: 'Import-catalog', user: 'supplier', url: '/imports/catalog' },
];
