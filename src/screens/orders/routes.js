import { OrderDetailScreen } from './OrderDetailScreen';
import { SupplierOrdersScreen } from './SupplierOrdersScreen';

export const stackRoutes = [
  { name: 'OrderDetail', component: OrderDetailScreen, title: 'Order', path: 'orders/:orderId' },
];

export const tabComponents = { OrdersTab: SupplierOrdersScreen };
