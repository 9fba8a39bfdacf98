import { PhotoField } from '../../components';
import { createPhotoIdsSchema } from '../../utils/schemas';

export const documentIdsSchema = createPhotoIdsSchema({ minMessage: 'Add a photo of your ID.' });

export function IdDocumentsField() {
  return (
    <PhotoField
      name="document_ids"
      label="Photo of your ID"
      hint="NIN slip, voter’s card, driver’s licence or passport. Only you and our checking team can see it."
      purpose="id_document"
      maxCount={4}
    />
  );
}
