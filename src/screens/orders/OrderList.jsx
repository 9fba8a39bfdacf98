import { useOrders } from '../../api/orders';
import { PagedList } from '../../components';
import { OrderCard } from './OrderCard';

export function OrderList({ side, state, header, empty }) {
  const query = useOrders({ side, state });
  return (
    <PagedList
      query={query}
      header={header}
      empty={{ icon: 'truck-outline', ...empty }}
      renderItem={({ item }) => <OrderCard order={item} />}
    />
  );
}
