import { AppText, BottomSheet, Button, RowGroup } from '../../components';
import { CatalogItemRow } from '../catalog/CatalogItemRow';
import { CatalogList } from '../catalog/CatalogList';

/** Calls `onSelect` with the catalogue item that answers `requestedItem`, or with null to leave it out. */
export function CatalogPickerSheet({ requestedItem, suggestedItems, onSelect, onClose }) {
  function selectItem(item) {
    onClose();
    onSelect(item);
  }

  function renderRow(item) {
    return <CatalogItemRow key={item.id} item={item} onPress={() => selectItem(item)} />;
  }

  const suggestions = suggestedItems.length > 0 && (
    <>
      <AppText role="heading" variant="label">
        Best matches
      </AppText>
      <RowGroup>{suggestedItems.map(renderRow)}</RowGroup>
      <AppText role="heading" variant="label">
        All items
      </AppText>
    </>
  );
  const footer = (
    <Button label="None of these" variant="secondary" onPress={() => selectItem(null)} />
  );
  return (
    <BottomSheet title={requestedItem.name} footer={footer} isScrollable={false} onClose={onClose}>
      <CatalogList
        header={suggestions}
        empty={{
          title: 'Your catalogue is empty',
          message: 'Close this, then tap New item to quote for it.',
        }}
        renderRow={renderRow}
      />
    </BottomSheet>
  );
}
