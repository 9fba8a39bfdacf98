import { z } from 'zod';

import { createTextSchema } from '../../utils/schemas';
import { AppText } from '../AppText';
import { FormSheet } from './FormSheet';
import { TextField } from './TextFields';
import { useZodForm } from './useZodForm';

const reasonSchema = z.object({ reason: createTextSchema('Write a few words to explain.', 1000) });

/** Asks for the text of a rejection, a cancellation or a rework request, and passes it to `onSubmit`. */
export function ReasonSheet({ message, label = 'Reason', placeholder, onSubmit, ...sheetProps }) {
  const form = useZodForm(reasonSchema, { reason: '' });
  return (
    <FormSheet form={form} onSubmit={({ reason }) => onSubmit(reason)} {...sheetProps}>
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
      <TextField name="reason" label={label} placeholder={placeholder} multiline />
    </FormSheet>
  );
}
