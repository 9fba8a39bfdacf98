import { useState } from 'react';

import { useCurrentUser } from '../../auth/SessionContext';
import { Button, ChoiceRow, Screen, useToast } from '../../components';
import { formatCount } from '../../utils/text';
import { MAX_REQUEST_ITEMS } from '../materials/materialRequestForm';
import { CatalogItemRow } from './CatalogItemRow';
import { CatalogList } from './CatalogList';

/** A supplier's catalogue as a buyer sees it. The chosen items start a request to that supplier. */
export function SupplierCatalogScreen({ navigation, route }) {
  const { supplierId, supplierName } = route.params;
  const isOwnCatalog = useCurrentUser().id === supplierId;
  const toast = useToast();
  const [selectedItems, setSelectedItems] = useState([]);

  function isSelected(item) {
    return selectedItems.some(({ id }) => id === item.id);
  }

  function toggleItem(item) {
    if (isSelected(item)) {
      setSelectedItems(selectedItems.filter(({ id }) => id !== item.id));
    } else if (selectedItems.length < MAX_REQUEST_ITEMS) {
      setSelectedItems([...selectedItems, item]);
    } else {
      toast.showInfo(`One request holds up to ${MAX_REQUEST_ITEMS} items.`);
    }
  }

  function startRequest() {
    navigation.navigate('MaterialRequestForm', {
      invitedSupplier: { id: supplierId, name: supplierName },
      items: selectedItems.map(({ name, unit }) => ({ name, unit })),
    });
  }

  function renderRow(item) {
    if (isOwnCatalog) {
      return <CatalogItemRow item={item} />;
    }
    return (
      <CatalogItemRow
        item={item}
        RowComponent={ChoiceRow}
        isSelected={isSelected(item)}
        onPress={() => toggleItem(item)}
      />
    );
  }

  const requestLabel =
    selectedItems.length === 0
      ? 'Request quote'
      : `Request quote for ${formatCount(selectedItems.length, 'item')}`;
  return (
    <Screen
      subtitle={supplierName}
      isScrollable={false}
      footer={!isOwnCatalog && <Button label={requestLabel} onPress={startRequest} />}
    >
      <CatalogList
        supplierId={supplierId}
        empty={{
          title: 'Nothing listed yet',
          message: 'You can still ask this supplier for a quote.',
        }}
        renderRow={renderRow}
      />
    </Screen>
  );
}
