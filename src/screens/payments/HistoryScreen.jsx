import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useEscrows } from '../../api/escrows';
import { useJobs } from '../../api/jobs';
import { useActiveRole } from '../../auth/SessionContext';
import { PagedList, Screen, SegmentedControl } from '../../components';
import { isProfessionalRole } from '../../utils/roles';
import { JobCard } from '../jobs/JobCard';
import { OrderList } from '../orders/OrderList';
import { PaymentCard } from './PaymentCard';

const SECTIONS = {
  payments: { label: 'Payments', List: PaymentHistory },
  jobs: { label: 'Jobs', List: JobHistory },
  orders: { label: 'Orders', List: OrderHistory },
};

const SECTION_OPTIONS = Object.entries(SECTIONS).map(([value, { label }]) => ({ value, label }));

export function HistoryScreen() {
  const [section, setSection] = useState('payments');
  const { List } = SECTIONS[section];
  const header = (
    <SegmentedControl
      label="Show"
      options={SECTION_OPTIONS}
      value={section}
      onChange={setSection}
    />
  );
  return (
    <Screen isScrollable={false}>
      <List header={header} />
    </Screen>
  );
}

function PaymentHistory({ header }) {
  const navigation = useNavigation();
  const isProfessional = isProfessionalRole(useActiveRole().activeRole);
  const query = useEscrows();
  return (
    <PagedList
      query={query}
      header={header}
      empty={{
        icon: 'receipt-text-outline',
        tone: 'escrow',
        title: 'No payments yet',
        message: 'Every payment that you make or receive appears here with its receipt.',
        actionLabel: 'Report issue',
        onAction: isProfessional ? undefined : () => navigation.navigate('ReportIssue'),
      }}
      renderItem={({ item }) => <PaymentCard escrow={item} />}
    />
  );
}

function JobHistory({ header }) {
  const navigation = useNavigation();
  const side = useActiveRole().activeRole === 'artisan' ? 'professional' : 'client';
  const query = useJobs({ side, state: 'finished' });
  return (
    <PagedList
      query={query}
      header={header}
      empty={{
        icon: 'hammer-wrench',
        title: 'No finished jobs',
        message: 'Jobs appear here once they are completed or cancelled.',
        actionLabel: 'See active jobs',
        onAction: () => navigation.navigate('JobList', { side }),
      }}
      renderItem={({ item }) => <JobCard job={item} />}
    />
  );
}

function OrderHistory({ header }) {
  const navigation = useNavigation();
  const isSupplier = useActiveRole().activeRole === 'supplier';
  return (
    <OrderList
      side={isSupplier ? 'professional' : 'client'}
      state="finished"
      header={header}
      empty={{
        title: 'No finished orders',
        message: 'Orders appear here once they are received or cancelled.',
        actionLabel: 'Buy materials',
        onAction: isSupplier ? undefined : () => navigation.navigate('MaterialList'),
      }}
    />
  );
}
