import { FormSheet } from '../../components';
import { PriceAndStockFields } from './CatalogItemFields';
import { useEditItemForm } from './catalogItemForm';

export function QuickEditSheet({ item, onClose }) {
  const formProps = useEditItemForm(item);
  return (
    <FormSheet
      {...formProps}
      title={item.name}
      submitLabel="Save"
      successMessage="Item saved."
      onClose={onClose}
    >
      <PriceAndStockFields />
    </FormSheet>
  );
}
