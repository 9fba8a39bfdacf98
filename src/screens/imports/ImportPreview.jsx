import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  ErrorNotice,
  FilterChips,
  MapSheet,
  Notice,
  Screen,
  useConfirmation,
} from '../../components';
import { spacing } from '../../theme';
import { formatInteger } from '../../utils/decimal';
import { buildConfirmation } from './importKinds';
import { ImportRowCard, ROW_STATUSES } from './ImportRowCard';
import { getNextStep } from './nextStep';

const ALL_ROWS = 'all';

export function ImportPreview({ importState }) {
  const { preview, unpinnedRows, isChecking } = importState;
  const confirm = useConfirmation();
  const [selectedFilter, setSelectedFilter] = useState(null);
  const [rowToPin, setRowToPin] = useState(null);

  const filterOptions = listFilterOptions(preview.rows);
  const filter = resolveFilter(preview, filterOptions, selectedFilter);
  const nextStep = getNextStep(preview, unpinnedRows, {
    chooseFile: importState.chooseFile,
    recheckFile: importState.recheckFile,
    placeNextPin: () => setRowToPin(unpinnedRows[0]),
    confirmImport: () =>
      confirm({ ...buildConfirmation(preview), onConfirm: importState.commitImport }),
  });

  const header = (
    <Column gap="sm" style={styles.header}>
      <Notice aria-live="polite" {...nextStep.notice} />
      {preview.ignored_columns.length > 0 && (
        <Notice
          tone="neutral"
          message={`Columns we will skip: ${preview.ignored_columns.join(', ')}.`}
        />
      )}
      {filterOptions.length > 2 && (
        <FilterChips options={filterOptions} value={filter} onChange={setSelectedFilter} />
      )}
    </Column>
  );
  const footer = (
    <>
      <ErrorNotice error={importState.error} />
      <Button isPending={isChecking} {...nextStep.button} />
    </>
  );
  const changeButton = (
    <Button
      label="Change file"
      variant="text"
      isCompact
      isDisabled={isChecking}
      onPress={importState.chooseFile}
    />
  );
  return (
    <Screen
      title="Check the rows"
      subtitle={preview.file.fileName}
      headerRight={changeButton}
      footer={footer}
      isScrollable={false}
    >
      <FlashList
        data={preview.rows.filter(row => filter === ALL_ROWS || row.status === filter)}
        keyExtractor={row => String(row.row_number)}
        renderItem={({ item }) => (
          <ImportRowCard
            row={item}
            isUnpinned={unpinnedRows.includes(item)}
            onPlacePin={() => setRowToPin(item)}
          />
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {rowToPin && (
        <MapSheet
          title={rowToPin.address}
          center={rowToPin.suggested_place}
          onConfirm={({ lat, lng }) =>
            importState.placePin({ address: rowToPin.address, lat, lng })
          }
          onClose={() => setRowToPin(null)}
        />
      )}
    </Screen>
  );
}

function listFilterOptions(rows) {
  const statusOptions = Object.entries(ROW_STATUSES).flatMap(([status, { label }]) => {
    const rowCount = rows.filter(row => row.status === status).length;
    return rowCount > 0 ? [{ value: status, label: `${label} (${formatInteger(rowCount)})` }] : [];
  });
  return [{ value: ALL_ROWS, label: `All (${formatInteger(rows.length)})` }, ...statusOptions];
}

/** Unless the user chose a filter that still has rows, shows those that most need attention. */
function resolveFilter(preview, options, selectedFilter) {
  if (options.some(option => option.value === selectedFilter)) {
    return selectedFilter;
  }
  return preview.can_import ? ALL_ROWS : options[1].value;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.sm },
});
