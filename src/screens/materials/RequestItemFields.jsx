import { useFieldArray } from 'react-hook-form';

import { Button, Card, FieldRow, IconButton, QuantityField, TextField } from '../../components';
import { UnitSuggestions } from '../catalog/UnitSuggestions';
import { EMPTY_ITEM, MAX_REQUEST_ITEMS } from './materialRequestForm';

export function RequestItemFields() {
  const { fields, append, remove } = useFieldArray({ name: 'items' });
  const isFull = fields.length >= MAX_REQUEST_ITEMS;
  return (
    <>
      {fields.map((field, index) => (
        <ItemCard key={field.id} index={index} onRemove={fields.length > 1 ? remove : undefined} />
      ))}
      <Button
        label={isFull ? `Up to ${MAX_REQUEST_ITEMS} items a request` : 'Add another item'}
        icon="plus"
        variant="tinted"
        isDisabled={isFull}
        onPress={() => append(EMPTY_ITEM)}
      />
    </>
  );
}

function ItemCard({ index, onRemove }) {
  const path = `items.${index}`;
  const itemNumber = index + 1;
  const removeButton = onRemove && (
    <IconButton
      icon="trash-can-outline"
      label={`Remove item ${itemNumber}`}
      variant="plain"
      color="textSecondary"
      onPress={() => onRemove(index)}
    />
  );
  return (
    <Card>
      <TextField
        name={`${path}.name`}
        label={`Item ${itemNumber}`}
        placeholder="Such as cement, 50kg"
        trailing={removeButton}
        nextName={`${path}.qty`}
      />
      <FieldRow>
        <QuantityField
          name={`${path}.qty`}
          label="Quantity"
          aria-label={`Quantity of item ${itemNumber}`}
          nextName={`${path}.unit`}
        />
        <TextField
          name={`${path}.unit`}
          label="Unit"
          aria-label={`Unit of item ${itemNumber}`}
          autoCapitalize="none"
        />
      </FieldRow>
      <UnitSuggestions name={`${path}.unit`} />
    </Card>
  );
}
