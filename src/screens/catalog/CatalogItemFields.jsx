import { useWatch } from 'react-hook-form';

import {
  AmountField,
  Column,
  FieldRow,
  IntegerField,
  PhotoField,
  TextField,
} from '../../components';
import { UnitSuggestions } from './UnitSuggestions';

export function CatalogItemFields() {
  return (
    <>
      <TextField
        name="name"
        label="Name"
        placeholder="Such as Dangote cement 50kg"
        nextName="unit"
      />
      <Column gap="sm">
        <TextField
          name="unit"
          label="Sold by the"
          placeholder="Such as bag"
          autoCapitalize="none"
          nextName="price_kobo"
        />
        <UnitSuggestions name="unit" />
      </Column>
      <PriceAndStockFields />
      <PhotoField name="photo_id" label="Photo (optional)" />
    </>
  );
}

export function PriceAndStockFields() {
  const unit = useWatch({ name: 'unit' }).trim();
  return (
    <FieldRow>
      <AmountField
        name="price_kobo"
        label="Price"
        hint={unit && `Per ${unit}`}
        nextName="stock"
        selectTextOnFocus
      />
      <IntegerField name="stock" label="In stock" hint="Orders reduce it" />
    </FieldRow>
  );
}
