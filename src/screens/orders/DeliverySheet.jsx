import { z } from 'zod';

import { useOrderAction } from '../../api/orders';
import { FormSheet, PhotoField, useZodForm } from '../../components';
import { createPhotoIdsSchema } from '../../utils/schemas';

const deliverySchema = z.object({
  photo_id: createPhotoIdsSchema({ minMessage: 'Add a photo of the delivery.' }).transform(
    ([photoId]) => photoId,
  ),
});

export function DeliverySheet({ orderId, onClose }) {
  const deliverOrder = useOrderAction(orderId, 'deliver');
  const form = useZodForm(deliverySchema, { photo_id: [] });
  return (
    <FormSheet
      title="Proof of delivery"
      form={form}
      submitLabel="Send to buyer"
      successMessage="We asked the buyer to confirm receipt."
      onSubmit={deliverOrder.mutateAsync}
      onClose={onClose}
    >
      <PhotoField
        name="photo_id"
        label="Photo of the materials on site"
        hint="Show everything you delivered. It protects you if there is a dispute."
      />
    </FormSheet>
  );
}
