import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Amount, Notice, Row, StatusPill } from '../../components';
import { QuickEditSheet } from '../catalog/QuickEditSheet';
import { priceLine } from './quotePricing';

/** The total of the quote editor's line `index`, or that `catalogItem` has too little stock for it. */
export function QuoteLineStatus({ index, catalogItem }) {
  const { isInStock, totalKobo } = useWatch({
    name: 'lines',
    compute: lines => priceLine(lines, index),
  });
  if (!isInStock) {
    return <OutOfStockNotice catalogItem={catalogItem} />;
  }
  return (
    <Row justify="space-between" isWrapping>
      <StatusPill label="In stock" tone="success" icon="check" />
      <Amount kobo={totalKobo} />
    </Row>
  );
}

function OutOfStockNotice({ catalogItem }) {
  const { getValues, setValue } = useFormContext();
  const [isEditing, setIsEditing] = useState(false);

  function replaceItemInLines(savedItem) {
    getValues('lines').forEach((line, index) => {
      if (line.catalogItem?.id === savedItem.id) {
        setValue(`lines.${index}.catalogItem`, savedItem);
      }
    });
  }

  return (
    <>
      <Notice
        aria-live="polite"
        tone="danger"
        title="Out of stock"
        message="The buyer sees this line but is not charged for it. Lower the quantity, or update your stock."
        actions={[{ label: 'Update stock', onPress: () => setIsEditing(true) }]}
      />
      {isEditing && (
        <QuickEditSheet
          item={catalogItem}
          onSuccess={replaceItemInLines}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
