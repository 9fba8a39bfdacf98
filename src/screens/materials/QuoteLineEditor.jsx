import { memo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import {
  AmountField,
  AppText,
  Card,
  Column,
  PickerBox,
  QuantityField,
  Row,
  Touchable,
} from '../../components';
import { formatUnitQuantity } from '../../utils/units';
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
  const catalogItem = useWatch({ name: `${path}.catalogItem`, exact: true });
  const [isPicking, setIsPicking] = useState(false);

  function selectItem(item) {
    setIsPicking(false);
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
      <Touchable
        aria-label={`Catalogue item for ${requestedItem.name}`}
        aria-valuetext={catalogItem?.name}
        onPress={() => setIsPicking(true)}
      >
        <PickerBox text={catalogItem?.name} placeholder="Choose from your catalogue" />
      </Touchable>
      {catalogItem ? (
        <>
          <Row gap="md" align="flex-start">
            <QuantityField
              name={`${path}.qty`}
              label="Quantity"
              aria-label={`Quantity of ${requestedItem.name}`}
              hint={`${formatUnitQuantity(catalogItem.stock, catalogItem.unit)} in stock`}
              nextName={`${path}.unit_kobo`}
              isFlexible
            />
            <AmountField
              name={`${path}.unit_kobo`}
              label="Price"
              aria-label={`Price of ${requestedItem.name}`}
              hint={`Per ${catalogItem.unit}`}
              isFlexible
            />
          </Row>
          <QuoteLineStatus index={index} catalogItem={catalogItem} />
        </>
      ) : (
        <AppText variant="caption">Left out of your quote.</AppText>
      )}
      {isPicking && (
        <CatalogPickerSheet
          requestedItem={requestedItem}
          suggestedItems={suggestedItems}
          onSelect={selectItem}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
});
