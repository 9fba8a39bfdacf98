import { ChangeOrderEditorScreen } from './ChangeOrderEditorScreen';
import { ChangeOrderDetailScreen, QuoteDetailScreen } from './OfferScreens';
import { QuoteEditorScreen } from './QuoteEditorScreen';

export const stackRoutes = [
  {
    name: 'QuoteEditor',
    component: QuoteEditorScreen,
    title: 'New quote',
    path: 'jobs/:jobId/new-quote',
  },
  {
    name: 'QuoteDetail',
    component: QuoteDetailScreen,
    title: 'Quote',
    path: 'jobs/:jobId/quotes/:quoteId',
  },
  {
    name: 'ChangeOrderEditor',
    component: ChangeOrderEditorScreen,
    title: 'Extra work',
    path: 'jobs/:jobId/new-change-order',
  },
  {
    name: 'ChangeOrderDetail',
    component: ChangeOrderDetailScreen,
    title: 'Extra work',
    path: 'jobs/:jobId/change-orders/:changeOrderId',
  },
];
