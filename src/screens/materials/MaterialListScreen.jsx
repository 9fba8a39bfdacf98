import { useState } from 'react';

import { useMaterialRequests } from '../../api/materialRequests';
import { Button, PagedList, Screen, SegmentedControl } from '../../components';
import { OrderList } from '../orders/OrderList';
import { MaterialRequestCard } from './MaterialRequestCard';

const LIST_OPTIONS = [
  { value: 'requests', label: 'Requests' },
  { value: 'orders', label: 'Orders' },
];

const NO_REQUESTS = {
  icon: 'cart-outline',
  title: 'Get prices for materials',
  message: 'List what you need, and verified suppliers near you will send their quotes.',
};

const NO_ORDERS = {
  title: 'No orders yet',
  message: 'Accept a quote to place an order. Your money is held until the materials arrive.',
};

/** What the user has asked suppliers for and bought from them. */
export function MaterialListScreen({ navigation }) {
  const [listName, setListName] = useState('requests');
  const header = (
    <SegmentedControl label="Show" options={LIST_OPTIONS} value={listName} onChange={setListName} />
  );
  const footer = (
    <Button
      label="Request materials"
      icon="plus"
      onPress={() => navigation.navigate('MaterialRequestForm')}
    />
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      {listName === 'requests' ? (
        <RequestList header={header} />
      ) : (
        <OrderList side="client" header={header} empty={NO_ORDERS} />
      )}
    </Screen>
  );
}

function RequestList({ header }) {
  const query = useMaterialRequests({ side: 'client' });
  return (
    <PagedList
      query={query}
      header={header}
      empty={NO_REQUESTS}
      renderItem={({ item }) => <MaterialRequestCard request={item} side="client" />}
    />
  );
}
