import { useState } from 'react';

import { useProperties, useUnits } from '../../api/properties';
import {
  AppText,
  BottomSheet,
  Column,
  ListRow,
  QueryFallback,
  SearchInput,
  ShowMoreButton,
} from '../../components';
import { joinParts } from '../../utils/text';

/** Picks a property, then one of its units or the whole of it. */
export function PropertySheet({ onSelect, onClose }) {
  const [property, setProperty] = useState(null);

  function selectSite(selectedProperty, unit) {
    const label = joinParts(unit?.label, selectedProperty.name || selectedProperty.address);
    onSelect({ propertyId: selectedProperty.id, unitId: unit?.id, label });
    onClose();
  }

  function selectProperty(selectedProperty) {
    if (selectedProperty.unit_count > 0) {
      setProperty(selectedProperty);
    } else {
      selectSite(selectedProperty);
    }
  }

  return (
    <BottomSheet title={property ? 'Which unit?' : 'Which property?'} onClose={onClose}>
      {property ? (
        <UnitOptions property={property} onSelect={unit => selectSite(property, unit)} />
      ) : (
        <PropertyOptions onSelect={selectProperty} />
      )}
    </BottomSheet>
  );
}

function PropertyOptions({ onSelect }) {
  const [search, setSearch] = useState('');
  const query = useProperties({ search: search || undefined });
  return (
    <>
      <SearchInput placeholder="Search properties" onSearch={setSearch} />
      <OptionList query={query}>
        {property => (
          <ListRow
            key={property.id}
            icon="office-building-outline"
            title={property.name || property.address}
            subtitle={property.name ? property.address : property.area_name}
            onPress={() => onSelect(property)}
          />
        )}
      </OptionList>
    </>
  );
}

function UnitOptions({ property, onSelect }) {
  const [search, setSearch] = useState('');
  const query = useUnits(property.id, { search: search || undefined });
  return (
    <>
      <ListRow
        icon="office-building-outline"
        title="The whole property"
        subtitle="Roof, compound or another shared area"
        onPress={onSelect}
      />
      <SearchInput placeholder="Search units" onSearch={setSearch} />
      <OptionList query={query}>
        {unit => (
          <ListRow
            key={unit.id}
            icon="door"
            title={unit.label}
            subtitle={unit.current_lease?.tenant?.name}
            onPress={() => onSelect(unit)}
          />
        )}
      </OptionList>
    </>
  );
}

function OptionList({ query, children: renderOption }) {
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <Column gap="none">
      {query.data.map(renderOption)}
      {query.data.length === 0 && <AppText color="textSecondary">Nothing found.</AppText>}
      <ShowMoreButton query={query} />
    </Column>
  );
}
