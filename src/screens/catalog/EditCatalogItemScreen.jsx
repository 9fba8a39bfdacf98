import { useNavigation } from '@react-navigation/native';

import { useCatalogItem, useDeleteCatalogItem } from '../../api/catalog';
import { FormScreen, IconButton, QueryGate, useConfirmation, useToast } from '../../components';
import { CatalogItemFields } from './CatalogItemFields';
import { useEditItemForm } from './catalogItemForm';

export function EditCatalogItemScreen({ route }) {
  const query = useCatalogItem(route.params.itemId);
  return <QueryGate query={query}>{item => <EditItemForm item={item} />}</QueryGate>;
}

function EditItemForm({ item }) {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const toast = useToast();
  const formProps = useEditItemForm(item);
  const deleteItem = useDeleteCatalogItem(item.id);

  function confirmDeletion() {
    confirm({
      title: 'Delete this item?',
      message: `${item.name} will leave your catalogue. Orders and the quotes you have sent stay as they are.`,
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: deleteItem.mutateAsync,
      onSuccess: () => {
        toast.showSuccess('Item deleted.');
        navigation.goBack();
      },
    });
  }

  return (
    <FormScreen
      {...formProps}
      headerRight={
        <IconButton
          icon="trash-can-outline"
          label="Delete item"
          color="danger"
          onPress={confirmDeletion}
        />
      }
      isGuarded={deleteItem.isIdle || deleteItem.isError}
      submitLabel="Save"
      successMessage="Item saved."
      onSuccess={() => navigation.goBack()}
    >
      <CatalogItemFields />
    </FormScreen>
  );
}
