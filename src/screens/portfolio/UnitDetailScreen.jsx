import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useArchiveUnit, useRestoreUnit, useUnit } from '../../api/properties';
import { Button, getVisibleData, ListRow, QueryScreen, RowGroup, Section } from '../../components';
import { LeaseCard } from '../leases/LeaseCard';
import { getTenantName } from '../leases/leaseCopy';
import { ArchivedNotice, ArchiveRow } from './ArchiveControls';
import { getPropertyTitle } from './propertyCopy';
import { RepairButtons } from './RepairButtons';
import { RenameUnitSheet } from './UnitSheets';

export function UnitDetailScreen({ navigation, route }) {
  const { unitId } = route.params;
  const query = useUnit(unitId);
  const loaded = getVisibleData(query);

  function renderFooter({ unit, property }) {
    if (unit.is_archived || !property.allowed_actions.includes('manage_units')) {
      return null;
    }
    return (
      <Button
        label={unit.current_lease ? 'Add the next tenant' : 'Add a tenant'}
        icon="account-plus-outline"
        variant={unit.current_lease ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('AddLease', { unitId })}
      />
    );
  }

  return (
    <QueryScreen
      query={query}
      title={loaded?.unit.label}
      subtitle={loaded && getPropertyTitle(loaded.property)}
      renderFooter={renderFooter}
    >
      {detail => <UnitDetail {...detail} />}
    </QueryScreen>
  );
}

function UnitDetail({ unit, property, leases }) {
  const restore = useRestoreUnit(unit.id);
  const canManage = property.allowed_actions.includes('manage_units');
  const otherLeases = leases.filter(lease => lease.id !== unit.current_lease?.id);
  return (
    <>
      {unit.is_archived ? (
        <ArchivedNotice noun="unit" canRestore={canManage} mutation={restore} />
      ) : (
        <CurrentLease lease={unit.current_lease} />
      )}
      <RepairButtons property={property} unit={unit} />
      <LeaseSection
        title="Coming up"
        leases={otherLeases.filter(lease => lease.status !== 'ended')}
      />
      <LeaseSection
        title="Past leases"
        leases={otherLeases.filter(lease => lease.status === 'ended')}
      />
      {canManage && !unit.is_archived && <UnitSettings unit={unit} />}
    </>
  );
}

function CurrentLease({ lease }) {
  const navigation = useNavigation();
  if (lease) {
    return (
      <Section
        title="Tenant"
        actionLabel="Lease and rent"
        onAction={() => navigation.navigate('LeaseDetail', { leaseId: lease.id })}
      >
        <LeaseCard lease={lease} title={getTenantName(lease)} />
      </Section>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="door-open"
        tone="neutral"
        title="Vacant"
        subtitle="Add a tenant to track rent and let them report issues."
      />
    </RowGroup>
  );
}

function LeaseSection({ title, leases }) {
  if (leases.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {leases.map(lease => (
        <LeaseCard key={lease.id} lease={lease} title={getTenantName(lease)} />
      ))}
    </Section>
  );
}

function UnitSettings({ unit }) {
  const archive = useArchiveUnit(unit.id);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Section title="Manage">
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          tone="neutral"
          title="Rename unit"
          onPress={() => setIsRenaming(true)}
        />
        <ArchiveRow noun="unit" mutation={archive} />
      </RowGroup>
      {isRenaming && <RenameUnitSheet unit={unit} onClose={() => setIsRenaming(false)} />}
    </Section>
  );
}
