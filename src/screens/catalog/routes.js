import { CatalogScreen } from './CatalogScreen';
import { EditCatalogItemScreen } from './EditCatalogItemScreen';
import { NewCatalogItemScreen } from './NewCatalogItemScreen';
import { SupplierCatalogScreen } from './SupplierCatalogScreen';

export const stackRoutes = [
  {
    name: 'NewCatalogItem',
    component: NewCatalogItemScreen,
    title: 'Add item',
    path: 'catalog-items/new',
  },
  {
    name: 'EditCatalogItem',
    component: EditCatalogItemScreen,
    title: 'Edit item',
    path: 'catalog-items/:itemId',
  },
  {
    name: 'SupplierCatalog',
    component: SupplierCatalogScreen,
    title: 'Catalogue',
    path: 'suppliers/:supplierId/catalog',
  },
];

export const tabComponents = { CatalogTab: CatalogScreen };
