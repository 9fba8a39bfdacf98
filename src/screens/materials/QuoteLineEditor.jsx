import { memo, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import {
  AmountField,
  AppText,
  Button,
  Card,
  Column,
  FieldRow,
  PickerField,
  QuantityField,
  Row,
} from '../../components';
import { formatUnitQuantity } from '../../utils/units';
import { NewCatalogItemSheet } from '../catalog/NewCatalogItemSheet';
import { CatalogPickerSheet } from './CatalogPickerSheet';
import { QuoteLineStatus } from './QuoteLineStatus';
import { buildLineValues } from './supplierQuoteForm';

/** Prices one requested item. It is memoised, so that typing in a long quote renders one line. */
export const QuoteLineEditor = memo(function QuoteLineEditor({
  index,
  requestedItem,
  suggestedItems,
}) {
  const path = `lines.${index}`;
  const { setValue, clearErrors } = useFormContext();
  const controller = useController({ name: `${path}.catalogItem` });
  const catalogItem = controller.field.value;

  function selectItem(item) {
    for (const [name, value] of Object.entries(buildLineValues(requestedItem, item))) {
      setValue(`${path}.${name}`, value, { shouldDirty: true });
    }
    clearErrors(path);
  }

  return (
    <Card>
      <Column gap="none">
        <AppText variant="heading">{requestedItem.name}</AppText>
        <AppText variant="caption">{`The buyer needs ${formatUnitQuantity(requestedItem.qty, requestedItem.unit)}`}</AppText>
      </Column>
      <PickerField
        controller={controller}
        aria-label={`Catalogue item for ${requestedItem.name}`}
        text={catalogItem?.name}
        placeholder="Choose from your catalogue"
        renderPicker={onClose => (
          <CatalogPickerSheet
            requestedItem={requestedItem}
            suggestedItems={suggestedItems}
            onSelect={selectItem}
            onClose={onClose}
          />
        )}
      />
      {catalogItem ? (
        <>
          <PriceFields path={path} requestedItem={requestedItem} catalogItem={catalogItem} />
          <QuoteLineStatus index={index} catalogItem={catalogItem} />
        </>
      ) : (
        <OmittedLine requestedItem={requestedItem} onCreateItem={selectItem} />
      )}
    </Card>
  );
});

function PriceFields({ path, requestedItem, catalogItem }) {
  return (
    <FieldRow>
      <QuantityField
        name={`${path}.qty`}
        label="Quantity"
        aria-label={`Quantity of ${requestedItem.name}`}
        hint={`${formatUnitQuantity(catalogItem.stock, catalogItem.unit)} in stock`}
        nextName={`${path}.unit_kobo`}
      />
      <AmountField
        name={`${path}.unit_kobo`}
        label="Price"
        aria-label={`Price of ${requestedItem.name}`}
        hint={`Per ${catalogItem.unit}`}
      />
    </FieldRow>
  );
}

/** Its sheet is not opened from the picker's, because iOS cannot present one modal while another closes. */
function OmittedLine({ requestedItem, onCreateItem }) {
  const [isAddingItem, setIsAddingItem] = useState(false);
  return (
    <Row>
      <AppText variant="caption" isFlexible>
        Left out of your quote.
      </AppText>
      <Button
        label="New item"
        aria-label={`New item for ${requestedItem.name}`}
        icon="plus"
        variant="tinted"
        isCompact
        onPress={() => setIsAddingItem(true)}
      />
      {isAddingItem && (
        <NewCatalogItemSheet
          initialValues={requestedItem}
          onCreate={onCreateItem}
          onClose={() => setIsAddingItem(false)}
        />
      )}
    </Row>
  );
}
