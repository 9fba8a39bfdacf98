import { useEffect } from 'react';
import { z } from 'zod';

import { useCreateCatalogItem, useUpdateCatalogItem } from '../../api/catalog';
import { toPhotoValue, useZodForm } from '../../components';
import { useStableId } from '../../hooks/useStableId';
import { formatAmountInput } from '../../utils/money';
import {
  createAmountSchema,
  createIntegerSchema,
  createPhotoIdsSchema,
  createTextSchema,
} from '../../utils/schemas';

export const itemNameSchema = createTextSchema('Enter the name of the item.', 120);
export const unitSchema = createTextSchema('Enter or pick a unit.', 30);

const itemSchema = z.object({
  name: itemNameSchema,
  unit: unitSchema,
  price_kobo: createAmountSchema(),
  stock: createIntegerSchema({ min: 0, max: 1_000_000 }),
  photo_id: createPhotoIdsSchema({ minCount: 0 }).transform(([photoId]) => photoId),
});

/** Returns the `form` and `onSubmit` props of a form that adds an item. */
export function useNewItemForm({ name = '', unit = '' } = {}) {
  const id = useStableId();
  const createItem = useCreateCatalogItem();
  const form = useZodForm(itemSchema, { name, unit, price_kobo: '', stock: '', photo_id: [] });
  return { form, onSubmit: values => createItem.mutateAsync({ id, ...values }) };
}

/** Returns the `form` and `onSubmit` props of a form that edits `item`. */
export function useEditItemForm(item) {
  const updateItem = useUpdateCatalogItem(item.id);
  const form = useZodForm(itemSchema, toItemValues(item));

  // `item` may be a cached copy at first. Fields that the user has not changed follow the server's.
  useEffect(() => form.reset(toItemValues(item), { keepDirtyValues: true }), [form, item]);

  return { form, onSubmit: values => updateItem.mutateAsync(pickChanges(values, item)) };
}

function toItemValues(item) {
  return {
    name: item.name,
    unit: item.unit,
    price_kobo: formatAmountInput(item.price_kobo),
    stock: String(item.stock),
    photo_id: item.photo ? [toPhotoValue(item.photo)] : [],
  };
}

/** An untouched stock is not sent, because a checkout may have reserved some since `item` was fetched. */
function pickChanges({ photo_id: photoId, ...values }, item) {
  const changes = Object.entries(values).filter(([name, value]) => value !== item[name]);
  const isPhotoChanged = photoId !== item.photo?.id;
  return {
    ...Object.fromEntries(changes),
    ...(isPhotoChanged && (photoId ? { photo_id: photoId } : { remove_photo: true })),
  };
}
