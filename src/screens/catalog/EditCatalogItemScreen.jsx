import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useCatalogItem, useDeleteCatalogItem } from '../../api/catalog';
import { FormScreen, IconButton, QueryGate, useConfirmation, useToast } from '../../components';
import { CatalogItemFields } from './CatalogItemFields';
import { useEditItemForm } from './catalogItemForm';

export function EditCatalogItemScreen({ navigation, route }) {
  const query = useCatalogItem(route.params.itemId);
  const deleteItem = useDeleteCatalogItem(route.params.itemId);

  // The screen closes after the render that lifts the form's guard on unsaved changes.
  useEffect(() => {
    if (deleteItem.isSuccess) {
      navigation.goBack();
    }
  }, [deleteItem.isSuccess, navigation]);

  return (
    <QueryGate query={query}>
      {item => <EditItemForm item={item} deleteItem={deleteItem} />}
    </QueryGate>
  );
}

function EditItemForm({ item, deleteItem }) {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const toast = useToast();
  const formProps = useEditItemForm(item);
  const deletion = {
    title: 'Delete this item?',
    message: `${item.name} will leave your catalogue. Orders and the quotes you have sent stay as they are.`,
    confirmLabel: 'Delete',
    isDestructive: true,
    onConfirm: deleteItem.mutateAsync,
    onSuccess: () => toast.showSuccess('Item deleted.'),
  };

  return (
    <FormScreen
      {...formProps}
      headerRight={
        <IconButton
          icon="trash-can-outline"
          label="Delete item"
          color="danger"
          onPress={() => confirm(deletion)}
        />
      }
      isGuarded={!deleteItem.isSuccess}
      submitLabel="Save"
      successMessage="Item saved."
      onSuccess={() => navigation.goBack()}
    >
      <CatalogItemFields />
    </FormScreen>
  );
}
