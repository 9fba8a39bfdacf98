import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCurrentUser } from '../../auth/SessionContext';
import { Button, Column, IconButton, Row, Screen } from '../../components';
import { findProfessionalProfile } from '../../utils/roles';
import { CatalogItemRow } from './CatalogItemRow';
import { CatalogList } from './CatalogList';
import { QuickEditSheet } from './QuickEditSheet';

export function CatalogScreen({ navigation }) {
  const [quickEditItem, setQuickEditItem] = useState(null);

  function renderRow(item) {
    return (
      <Row>
        <Column isFlexible>
          <CatalogItemRow
            item={item}
            trailing={false}
            onPress={() => navigation.navigate('EditCatalogItem', { itemId: item.id })}
          />
        </Column>
        <IconButton
          icon="tag-edit-outline"
          label={`Change price or stock of ${item.name}`}
          color="primary"
          onPress={() => setQuickEditItem(item)}
        />
      </Row>
    );
  }

  return (
    <Screen isScrollable={false} footer={<CatalogActions />}>
      <CatalogList
        empty={{
          title: 'Add what you sell',
          message: 'You quote from your catalogue. Add your first item, or import a price list.',
        }}
        renderRow={renderRow}
      />
      {quickEditItem && (
        <QuickEditSheet item={quickEditItem} onClose={() => setQuickEditItem(null)} />
      )}
    </Screen>
  );
}

function CatalogActions() {
  const navigation = useNavigation();
  const profile = findProfessionalProfile(useCurrentUser(), 'supplier');
  if (!profile) {
    return (
      <Button
        label="Set up your shop first"
        onPress={() => navigation.navigate('ServiceArea', { kind: 'supplier' })}
      />
    );
  }
  return (
    <Row>
      <Button
        label="Import"
        icon="file-upload-outline"
        variant="secondary"
        isFlexible
        onPress={() => navigation.navigate('Import', { kind: 'catalog' })}
      />
      <Button
        label="Add item"
        icon="plus"
        isFlexible
        onPress={() => navigation.navigate('NewCatalogItem')}
      />
    </Row>
  );
}
