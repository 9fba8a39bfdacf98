import { useEffect } from 'react';

import { useZodForm } from '../../../src/components/form/useZodForm';

/** A form whose input outlives a visit to another page, a reload and an expired session. */
export function useDraftForm(storageKey, schema, defaultValues) {
  const form = useZodForm(schema, JSON.parse(sessionStorage.getItem(storageKey)) ?? defaultValues);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => sessionStorage.setItem(storageKey, JSON.stringify(values)),
      }),
    [form, storageKey],
  );

  return form;
}
