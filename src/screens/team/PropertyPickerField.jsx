import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useFetchPropertyIds, useProperties } from '../../api/properties';
import {
  AppText,
  BottomSheet,
  Button,
  ChoiceRow,
  Column,
  Divider,
  ErrorNotice,
  PagedList,
  PickerField,
  Row,
  SearchInput,
} from '../../components';
import { formatInteger } from '../../utils/decimal';
import {
  describePropertyParties,
  getPropertyTitle,
  NO_MATCHING_PROPERTIES,
} from '../portfolio/propertyCopy';
import { formatPropertyCount } from './teamCopy';

const NO_PROPERTIES = {
  icon: 'home-city-outline',
  title: 'No properties to choose',
  message: 'Add a property to your portfolio first.',
  actionLabel: 'Add a property',
};

/** The form's `property_ids`, chosen from the properties that match `filters`. */
export function PropertyPickerField({ hint, filters }) {
  const controller = useController({ name: 'property_ids' });
  const { value: selectedIds, onChange } = controller.field;
  return (
    <PickerField
      controller={controller}
      label="Properties"
      hint={hint}
      text={selectedIds.length > 0 ? formatPropertyCount(selectedIds.length) : ''}
      placeholder="Choose properties"
      renderPicker={onClose => (
        <PropertyPickerSheet
          filters={filters}
          selectedIds={selectedIds}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}

function PropertyPickerSheet({ filters, selectedIds, onChange, onClose }) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = useProperties({ ...filters, search });
  const fetchIds = useFetchPropertyIds();

  function toggleProperty(id) {
    onChange(
      selectedIds.includes(id) ? selectedIds.filter(other => other !== id) : [...selectedIds, id],
    );
  }

  function selectMatches() {
    fetchIds.mutate(
      { ...filters, search },
      { onSuccess: ids => onChange([...new Set([...selectedIds, ...ids])]) },
    );
  }

  function openPropertyForm() {
    onClose();
    navigation.navigate('PropertyForm');
  }

  const header = (
    <Column gap="none">
      <SearchInput placeholder="Search by name, area or owner" onSearch={setSearch} />
      <Row gap="none">
        <AppText variant="label" aria-live="polite" isFlexible>
          {`${formatInteger(selectedIds.length)} selected`}
        </AppText>
        <Button
          label={search ? 'Select matches' : 'Select all'}
          variant="text"
          isCompact
          isPending={fetchIds.isPending}
          onPress={selectMatches}
        />
        <Button
          label="Clear"
          variant="text"
          isCompact
          isDisabled={selectedIds.length === 0}
          onPress={() => onChange([])}
        />
      </Row>
      <ErrorNotice error={fetchIds.error} />
    </Column>
  );

  return (
    <BottomSheet
      title="Choose properties"
      isScrollable={false}
      footer={<Button label="Done" isDisabled={fetchIds.isPending} onPress={onClose} />}
      onClose={onClose}
    >
      <PagedList
        query={query}
        header={header}
        empty={search ? NO_MATCHING_PROPERTIES : { ...NO_PROPERTIES, onAction: openPropertyForm }}
        extraData={selectedIds}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ChoiceRow
            title={getPropertyTitle(item)}
            subtitle={describePropertyParties(item)}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => toggleProperty(item.id)}
          />
        )}
      />
    </BottomSheet>
  );
}
