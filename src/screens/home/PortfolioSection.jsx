import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Section, StatGrid, StatTile } from '../../components';
import { formatInteger } from '../../utils/decimal';

export function PortfolioSection({ summary }) {
  const navigation = useNavigation();
  const openPortfolio = () => navigation.navigate('PortfolioTab');
  if (summary.property_count === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="home-plus-outline"
          title="Add your first property"
          subtitle="Track its tenants, rent and repairs"
          onPress={() => navigation.navigate('PropertyForm')}
        />
        <ListRow
          icon="file-table-outline"
          tone="success"
          title="Import a spreadsheet"
          subtitle="Add many units and leases at once"
          onPress={() => navigation.navigate('Import', { kind: 'portfolio' })}
        />
      </RowGroup>
    );
  }
  return (
    <Section
      title="Your portfolio"
      actionLabel="Reports"
      onAction={() => navigation.navigate('PortfolioReport')}
    >
      <StatGrid>
        <StatTile
          label="Properties"
          icon="office-building-outline"
          value={formatInteger(summary.property_count)}
          onPress={openPortfolio}
        />
        <StatTile
          label="Units let"
          icon="key-outline"
          tone="success"
          value={`${formatInteger(summary.occupied_unit_count)} of ${formatInteger(summary.unit_count)}`}
          onPress={openPortfolio}
        />
        <StatTile
          label="Leases ending"
          icon="calendar-alert-outline"
          tone="warning"
          value={formatInteger(summary.expiring_lease_count)}
          onPress={() => navigation.navigate('LeaseList', { filter: 'expiring' })}
        />
        <StatTile
          label="Rent owed"
          icon="cash-clock"
          tone="danger"
          amountKobo={summary.arrears_kobo}
          onPress={() => navigation.navigate('LeaseList', { filter: 'rent_due' })}
        />
      </StatGrid>
    </Section>
  );
}
