import { FormSheet } from '../../components';
import { CatalogItemFields } from './CatalogItemFields';
import { useNewItemForm } from './catalogItemForm';

/** Adds an item without leaving the screen, and passes it to `onCreate`. */
export function NewCatalogItemSheet({ initialValues, onCreate, onClose }) {
  const formProps = useNewItemForm(initialValues);
  return (
    <FormSheet
      {...formProps}
      title="Add item"
      submitLabel="Add to catalogue"
      onSuccess={item => onCreate(item)}
      onClose={onClose}
    >
      <CatalogItemFields />
    </FormSheet>
  );
}
