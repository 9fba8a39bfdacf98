import { useState } from 'react';

import { AppText, BottomSheet, Button, Row, RowGroup } from '../../components';
import { CatalogItemRow } from '../catalog/CatalogItemRow';
import { CatalogList } from '../catalog/CatalogList';
import { NewCatalogItemSheet } from '../catalog/NewCatalogItemSheet';

/** Calls `onSelect` with the catalogue item that answers `requestedItem`, or with null to leave it out. */
export function CatalogPickerSheet({ requestedItem, suggestedItems, onSelect, onClose }) {
  const [isAddingItem, setIsAddingItem] = useState(false);
  if (isAddingItem) {
    return (
      <NewCatalogItemSheet initialValues={requestedItem} onCreate={onSelect} onClose={onClose} />
    );
  }

  function renderRow(item) {
    return <CatalogItemRow key={item.id} item={item} onPress={() => onSelect(item)} />;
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
    <Row>
      <Button label="Leave out" variant="secondary" isFlexible onPress={() => onSelect(null)} />
      <Button
        label="New item"
        icon="plus"
        variant="tinted"
        isFlexible
        onPress={() => setIsAddingItem(true)}
      />
    </Row>
  );
  return (
    <BottomSheet title={requestedItem.name} footer={footer} isScrollable={false} onClose={onClose}>
      <CatalogList
        header={suggestions}
        empty={{
          title: 'Your catalogue is empty',
          message: 'Add this as a new item to quote for it.',
        }}
        renderRow={renderRow}
      />
    </BottomSheet>
  );
}
