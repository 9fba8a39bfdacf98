import { FormSheet } from '../../components';
import { PriceAndStockFields } from './CatalogItemFields';
import { useEditItemForm } from './catalogItemForm';

export function QuickEditSheet({ item, onSuccess, onClose }) {
  const formProps = useEditItemForm(item);
  return (
    <FormSheet
      {...formProps}
      title={item.name}
      submitLabel="Save"
      successMessage="Item saved."
      onSuccess={onSuccess}
      onClose={onClose}
    >
      <PriceAndStockFields />
    </FormSheet>
  );
}
