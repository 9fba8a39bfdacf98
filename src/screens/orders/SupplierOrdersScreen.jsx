import { useState } from 'react';

import { FilterChips, Screen } from '../../components';
import { OrderList } from './OrderList';

const STATE_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'finished', label: 'Finished' },
];

export function SupplierOrdersScreen({ navigation }) {
  const [state, setState] = useState('active');
  const empty = {
    title: state === 'active' ? 'No orders in progress' : 'No finished orders yet',
    message: 'An order starts when a buyer accepts your quote and pays into escrow.',
    actionLabel: 'See requests',
    onAction: () => navigation.navigate('RequestsTab'),
  };
  return (
    <Screen isScrollable={false}>
      <OrderList
        side="professional"
        state={state}
        header={<FilterChips options={STATE_OPTIONS} value={state} onChange={setState} />}
        empty={empty}
      />
    </Screen>
  );
}
