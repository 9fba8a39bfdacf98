import { memo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import {
  Amount,
  AmountField,
  AppText,
  Card,
  Column,
  PickerBox,
  QuantityField,
  Row,
  StatusPill,
  Touchable,
} from '../../components';
import { formatAmountInput } from '../../utils/money';
import { formatUnitQuantity } from '../../utils/units';
import { formatStock } from '../catalog/CatalogItemRow';
import { CatalogPickerSheet } from './CatalogPickerSheet';
import { priceLine } from './supplierQuoteForm';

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
    setValue(`${path}.catalogItem`, item, { shouldDirty: true });
    setValue(`${path}.unit_kobo`, item ? formatAmountInput(item.price_kobo) : '');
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
              hint={formatStock(catalogItem.stock)}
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
          <LineTotal index={index} />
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

function LineTotal({ index }) {
  const { isInStock, totalKobo } = useWatch({
    name: 'lines',
    compute: lines => priceLine(lines, index),
  });
  return (
    <Row justify="space-between" isWrapping aria-live="polite">
      {isInStock ? (
        <>
          <StatusPill label="In stock" tone="success" icon="check" />
          <Amount kobo={totalKobo} />
        </>
      ) : (
        <>
          <StatusPill label="Out of stock" tone="danger" icon="alert-outline" />
          <AppText variant="caption">Not charged</AppText>
        </>
      )}
    </Row>
  );
}
