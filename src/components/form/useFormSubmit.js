import { createContext } from 'react';
import { Keyboard } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../overlay/ConfirmationProvider';
import { useToast } from '../overlay/ToastProvider';

/** Gives fields `{ submitForm, scrollToField }` of the form around them. */
export const FormActionsContext = createContext({});

/**
 * Validates, confirms if asked, submits, and puts the server's field errors on their fields.
 * The input is kept after any failure. Returns `{ run, isPending, error }`.
 *
 * @param {object} options
 * @param {(values: any) => Promise<any>} options.onSubmit Receives the schema's output.
 * @param {(result: any, values: any) => void} [options.onSuccess]
 * @param {string} [options.successMessage] Shown as a toast.
 * @param {(values: any) => object | undefined} [options.getConfirmation]
 * @param {Record<string, string>} [options.fieldNames] Form field by API field, where they differ.
 */
export function useFormSubmit(
  form,
  { onSubmit, onSuccess, successMessage, getConfirmation, fieldNames = {} },
) {
  const confirm = useConfirmation();
  const toast = useToast();

  async function submitValues(values) {
    const confirmation = getConfirmation?.(values);
    if (confirmation && !(await confirm(confirmation))) {
      return;
    }
    Keyboard.dismiss();
    try {
      const result = await onSubmit(values);
      if (successMessage) {
        toast.showSuccess(successMessage);
      }
      await onSuccess?.(result, values);
    } catch (error) {
      if (!applyFieldErrors(form, error.fields ?? {}, fieldNames)) {
        throw error;
      }
    }
  }

  return useAsyncAction(() => form.handleSubmit(submitValues)());
}

/** Returns true when there were field errors and each is shown on its field. */
function applyFieldErrors(form, messagesByField, fieldNames) {
  const errors = Object.entries(messagesByField).map(([field, message]) => ({
    name: fieldNames[field] ?? field,
    message,
  }));
  const matchedErrors = errors.filter(({ name }) => form.getValues(name) !== undefined);
  matchedErrors.forEach(({ name, message }, index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  // A list of rows has no single field, so its error is shown above the submit button as well.
  const shownErrors = matchedErrors.filter(({ name }) => !Array.isArray(form.getValues(name)));
  return errors.length > 0 && shownErrors.length === errors.length;
}
