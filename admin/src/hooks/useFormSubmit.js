import { getErrorMessage } from '../../../src/api/ApiError';

/** Returns a submit handler that puts a failure on the field that the server names, or on `root`. */
export function useFormSubmit(form, onSubmit) {
  return form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = Object.keys(error.fields ?? {}).find(name => name in values);
      form.setError(
        fieldName ?? 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  });
}
