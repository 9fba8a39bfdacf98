import { z } from 'zod';

import { useCreateUnit, useRenameUnit } from '../../api/properties';
import { FormSheet, TextField, useZodForm } from '../../components';
import { createTextSchema } from '../../utils/schemas';
import { suggestNextLabel } from './suggestNextLabel';

const unitSchema = z.object({ label: createTextSchema('Enter a name for the unit.', 60) });

export function AddUnitSheet({ propertyId, lastLabel, onClose }) {
  const create = useCreateUnit(propertyId);
  return (
    <UnitLabelSheet
      title="Add a unit"
      submitLabel="Add unit"
      successMessage="Unit added."
      initialLabel={suggestNextLabel(lastLabel)}
      onSubmit={create.mutateAsync}
      onClose={onClose}
    />
  );
}

export function RenameUnitSheet({ unit, onClose }) {
  const rename = useRenameUnit(unit.id);
  return (
    <UnitLabelSheet
      title="Rename unit"
      submitLabel="Save name"
      initialLabel={unit.label}
      onSubmit={rename.mutateAsync}
      onClose={onClose}
    />
  );
}

function UnitLabelSheet({ initialLabel, ...sheetProps }) {
  const form = useZodForm(unitSchema, { label: initialLabel });
  return (
    <FormSheet form={form} {...sheetProps}>
      <TextField
        name="label"
        label="Unit name"
        hint="Such as Flat 1, Shop B or Whole house."
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
        submitsForm
      />
    </FormSheet>
  );
}
