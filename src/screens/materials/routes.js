import { MaterialListScreen } from './MaterialListScreen';
import { MaterialRequestDetailScreen } from './MaterialRequestDetailScreen';
import { MaterialRequestFormScreen } from './MaterialRequestFormScreen';
import { SupplierQuoteEditorScreen } from './SupplierQuoteEditorScreen';
import { SupplierRequestsScreen } from './SupplierRequestsScreen';

export const stackRoutes = [
  { name: 'MaterialList', component: MaterialListScreen, title: 'Materials', path: 'materials' },
  {
    name: 'MaterialRequestForm',
    component: MaterialRequestFormScreen,
    title: 'Request materials',
    path: 'materials/new',
  },
  {
    name: 'MaterialRequestDetail',
    component: MaterialRequestDetailScreen,
    title: 'Request',
    path: 'material-requests/:requestId',
  },
  {
    name: 'SupplierQuoteEditor',
    component: SupplierQuoteEditorScreen,
    title: 'Your quote',
    path: 'material-requests/:requestId/quote',
  },
];

export const tabComponents = {
  MaterialsTab: MaterialListScreen,
  RequestsTab: SupplierRequestsScreen,
};
