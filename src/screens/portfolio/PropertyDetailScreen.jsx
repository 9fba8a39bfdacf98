import { useState } from 'react';

import { useProperty, useRestoreProperty, useUnits } from '../../api/properties';
import { useActiveRole } from '../../auth/SessionContext';
import {
  Button,
  Card,
  Column,
  IconLabel,
  PagedList,
  QueryGate,
  Screen,
  SearchInput,
  SegmentedControl,
} from '../../components';
import { isPortfolioRole } from '../../utils/roles';
import { ArchivedNotice, ArchiveToggleHeader } from './ArchiveControls';
import { describePropertyParties, getPropertyTitle } from './propertyCopy';
import { PropertyStatus } from './PropertyCard';
import { PropertySettings } from './PropertySettings';
import { refetchTogether } from './refetchTogether';
import { RepairButtons } from './RepairButtons';
import { UnitCard } from './UnitCard';
import { AddUnitSheet } from './UnitSheets';

const MIN_SEARCHABLE_UNIT_COUNT = 8;

const SECTION_OPTIONS = [
  { value: 'units', label: 'Units' },
  { value: 'settings', label: 'Manage' },
];

const NO_UNITS = {
  icon: 'door',
  title: 'No units yet',
  message: 'Add each flat, room or shop that you let.',
};
const NO_MATCHING_UNITS = {
  icon: 'magnify',
  title: 'No matching units',
  message: "Try a unit's name or a tenant's.",
};
const NO_ARCHIVED_UNITS = {
  icon: 'archive-outline',
  title: 'Nothing archived',
  message: 'A unit you archive keeps its history here.',
};

export function PropertyDetailScreen({ route }) {
  const { propertyId } = route.params;
  const { activeRole } = useActiveRole();
  const [section, setSection] = useState(isPortfolioRole(activeRole) ? 'units' : 'settings');
  const [filters, setFilters] = useState({ search: '', archived: false });
  const propertyQuery = useProperty(propertyId);
  // Outside the gate, so that both requests start together.
  const unitsQuery = useUnits(propertyId, filters);

  function renderSection(property) {
    const screenProps = {
      title: getPropertyTitle(property),
      subtitle: describePropertyParties(property),
    };
    const overview = (
      <PropertyOverview property={property} section={section} onChangeSection={setSection} />
    );
    if (section === 'settings') {
      return (
        <Screen onRefresh={propertyQuery.refetch} {...screenProps}>
          {overview}
          <PropertySettings property={property} />
        </Screen>
      );
    }
    return (
      <UnitListScreen
        property={property}
        overview={overview}
        query={refetchTogether(unitsQuery, propertyQuery)}
        filters={filters}
        onChangeFilters={changes => setFilters({ ...filters, ...changes })}
        {...screenProps}
      />
    );
  }

  return <QueryGate query={refetchTogether(propertyQuery, unitsQuery)}>{renderSection}</QueryGate>;
}

function PropertyOverview({ property, section, onChangeSection }) {
  const restore = useRestoreProperty(property.id);
  return (
    <Column gap="lg">
      {property.is_archived && (
        <ArchivedNotice
          noun="property"
          canRestore={property.allowed_actions.includes('restore')}
          mutation={restore}
        />
      )}
      <Card>
        <IconLabel icon="map-marker-outline" label={property.address} />
        <PropertyStatus property={property} />
        <RepairButtons property={property} />
      </Card>
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={onChangeSection}
      />
    </Column>
  );
}

function UnitListScreen({ property, overview, query, filters, onChangeFilters, ...screenProps }) {
  const [isAddingUnit, setIsAddingUnit] = useState(false);
  const canAddUnit = property.allowed_actions.includes('manage_units') && filters.search === '';
  const footer = canAddUnit && (
    <Button label="Add a unit" icon="plus" onPress={() => setIsAddingUnit(true)} />
  );

  const header = (
    <>
      {/* Hidden during a search, so that the matches stay above the keyboard. */}
      {filters.search === '' && overview}
      {(property.unit_count >= MIN_SEARCHABLE_UNIT_COUNT || filters.search !== '') && (
        <SearchInput
          placeholder="Search unit or tenant"
          onSearch={search => onChangeFilters({ search })}
        />
      )}
      <ArchiveToggleHeader
        title="Units"
        isArchived={filters.archived}
        onChange={archived => onChangeFilters({ archived })}
      />
    </>
  );

  return (
    <Screen isScrollable={false} footer={footer} {...screenProps}>
      <PagedList
        query={query}
        header={header}
        empty={getEmptyState(filters)}
        renderItem={({ item }) => <UnitCard unit={item} />}
      />
      {isAddingUnit && (
        <AddUnitSheet
          propertyId={property.id}
          lastLabel={query.hasNextPage ? undefined : query.data?.at(-1)?.label}
          onClose={() => setIsAddingUnit(false)}
        />
      )}
    </Screen>
  );
}

function getEmptyState({ search, archived }) {
  if (search) {
    return NO_MATCHING_UNITS;
  }
  return archived ? NO_ARCHIVED_UNITS : NO_UNITS;
}
