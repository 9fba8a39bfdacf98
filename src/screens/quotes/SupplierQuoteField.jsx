import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Amount, CheckboxField, FieldFrame, IconButton, ListRow, RowGroup } from '../../components';
import { formatDate } from '../../utils/dates';
import { SupplierQuoteSheet } from './SupplierQuoteSheet';

/** Holds `{ id, supplierName, totalKobo, validUntil }` or null, and edits `pay_supplier` beside it. */
export function SupplierQuoteField({ jobId }) {
  const { field, fieldState } = useController({ name: 'supplierQuote' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function attachQuote({ id, supplier, total_kobo, valid_until }) {
    setIsSheetOpen(false);
    field.onChange({
      id,
      supplierName: supplier.name,
      totalKobo: total_kobo,
      validUntil: valid_until,
    });
  }

  return (
    <FieldFrame error={fieldState.error} focusRef={field.ref}>
      {field.value ? (
        <AttachedQuote {...field.value} onRemove={() => field.onChange(null)} />
      ) : (
        <RowGroup>
          <ListRow
            icon="storefront-outline"
            tone="escrow"
            title="Attach a supplier quote"
            subtitle="Optional. It fills in the materials."
            onPress={() => setIsSheetOpen(true)}
          />
        </RowGroup>
      )}
      {isSheetOpen && (
        <SupplierQuoteSheet
          jobId={jobId}
          onSelect={attachQuote}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

function AttachedQuote({ supplierName, totalKobo, validUntil, onRemove }) {
  const removeButton = (
    <IconButton icon="close" label="Remove supplier quote" variant="plain" onPress={onRemove} />
  );
  return (
    <RowGroup>
      <ListRow
        icon="storefront-outline"
        tone="escrow"
        title={supplierName}
        subtitle="Materials and delivery, added to your lines"
        trailing={removeButton}
      >
        <Amount kobo={totalKobo} />
      </ListRow>
      <CheckboxField
        name="pay_supplier"
        label="Pay the supplier from escrow"
        hint={`The client's payment places the order, so you pay nothing for these materials. The client must then accept by ${formatDate(validUntil)}.`}
      />
    </RowGroup>
  );
}
