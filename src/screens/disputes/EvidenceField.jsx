import { PhotoField } from '../../components';
import { createPhotoIdsSchema, createTextSchema } from '../../utils/schemas';

export const statementTextSchema = createTextSchema('Tell us what happened.', 2000);

export const evidenceSchema = createPhotoIdsSchema({ minCount: 0 });

export function EvidenceField() {
  return (
    <PhotoField
      name="evidence_ids"
      label="Photo evidence (optional)"
      hint="Clear photos help Ulofix decide sooner."
      maxCount={8}
    />
  );
}
