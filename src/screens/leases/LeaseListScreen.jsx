import { useLeases } from '../../api/leases';
import { FilterChips, PagedList, Screen } from '../../components';
import { LeaseCard } from './LeaseCard';
import { formatUnitAddress, getTenantName } from './leaseCopy';

const PORTFOLIO_FILTERS = [
  { value: undefined, label: 'All current' },
  { value: 'rent_due', label: 'Rent owed' },
  { value: 'expiring', label: 'Ending soon' },
];

export function LeaseListScreen({ navigation, route }) {
  const filter = route.params?.filter;
  const isTenant = filter === 'own';
  const query = useLeases(filter);
  const chips = (
    <FilterChips
      options={PORTFOLIO_FILTERS}
      value={filter}
      onChange={value => navigation.setParams({ filter: value })}
    />
  );
  return (
    <Screen title={isTenant ? 'My tenancy' : 'Leases'} isScrollable={false}>
      <PagedList
        query={query}
        header={!isTenant && chips}
        empty={getEmptyState(filter, navigation)}
        renderItem={({ item }) =>
          isTenant ? (
            <LeaseCard lease={item} title={item.unit_label} subtitle={item.address} />
          ) : (
            <LeaseCard
              lease={item}
              title={getTenantName(item)}
              subtitle={formatUnitAddress(item)}
            />
          )
        }
      />
    </Screen>
  );
}

function getEmptyState(filter, navigation) {
  switch (filter) {
    case 'own':
      return {
        icon: 'key-outline',
        title: 'No tenancy yet',
        message: 'When your landlord invites you, your lease and rent receipts appear here.',
        actionLabel: 'Check invitations',
        onAction: () => navigation.navigate('Invitations'),
      };
    case 'rent_due':
      return {
        icon: 'check-circle-outline',
        tone: 'success',
        title: 'No rent owed',
        message: 'Every tenant is up to date.',
      };
    case 'expiring':
      return {
        icon: 'calendar-check-outline',
        tone: 'success',
        title: 'Nothing ending soon',
        message: 'A lease appears here 60 days before it ends, until you renew it.',
      };
    default:
      return {
        icon: 'key-outline',
        title: 'No leases yet',
        message: 'Open a unit in one of your properties to add its tenant.',
        actionLabel: 'Choose a property',
        onAction: () => navigation.popTo('Tabs', { screen: 'PortfolioTab' }),
      };
  }
}
