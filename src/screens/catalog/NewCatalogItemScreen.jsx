import { FormScreen } from '../../components';
import { CatalogItemFields } from './CatalogItemFields';
import { useNewItemForm } from './catalogItemForm';

export function NewCatalogItemScreen({ navigation }) {
  const formProps = useNewItemForm();
  return (
    <FormScreen
      {...formProps}
      submitLabel="Add to catalogue"
      successMessage="Item added."
      onSuccess={() => navigation.goBack()}
    >
      <CatalogItemFields />
    </FormScreen>
  );
}
