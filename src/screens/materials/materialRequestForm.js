import { z } from 'zod';

import { toLocationValue } from '../../components';
import { formatQuantity } from '../../utils/quantity';
import { createLocationSchema, quantitySchema } from '../../utils/schemas';
import { itemNameSchema, unitSchema } from '../catalog/catalogItemForm';

export const MAX_REQUEST_ITEMS = 50;
export const EMPTY_ITEM = { name: '', qty: '', unit: '' };

/** The value of the `destination` field when it is not a job's id. */
export const ADDRESS_DESTINATION = 'address';

const fieldsSchema = z.object({
  items: z.array(z.object({ name: itemNameSchema, qty: quantitySchema, unit: unitSchema })),
  destination: z.string(),
  location: createLocationSchema().nullable(),
});

/** Outputs the API's `items` with either an address or `job_id`. */
export const requestSchema = z
  .preprocess(
    values => (values.destination === ADDRESS_DESTINATION ? values : { ...values, location: null }),
    fieldsSchema,
  )
  .transform(({ items, destination, location }) => ({
    items,
    ...(location ?? { job_id: destination }),
  }));

export function buildRequestValues({ jobId, items = [], location = {} }) {
  const itemValues = items.map(({ qty, ...item }) => ({
    ...EMPTY_ITEM,
    ...item,
    qty: qty ? formatQuantity(qty) : '',
  }));
  return {
    items: itemValues.length > 0 ? itemValues : [EMPTY_ITEM],
    destination: jobId ?? ADDRESS_DESTINATION,
    location: toLocationValue(location),
  };
}
