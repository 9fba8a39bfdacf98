import { useEffect, useEffectEvent, useRef } from 'react';

import { useZodForm } from '../../components';
import { buildQuoteValues, quoteSchema, refreshQuoteValues } from './supplierQuoteForm';

const KEEP_EDITING_STATE = {
  keepDefaultValues: true,
  keepErrors: true,
  keepTouched: true,
  keepIsSubmitted: true,
};

/**
 * The form can open from cached `suggestions`. It takes newer ones without remounting, which would
 * blur the focused field and close the keyboard.
 */
export function useSupplierQuoteForm(request, suggestions) {
  const form = useZodForm(quoteSchema, buildQuoteValues(request, suggestions));
  const { isDirty } = form.formState;
  const appliedSuggestionsRef = useRef(suggestions);

  const applySuggestions = useEffectEvent(() => {
    if (isDirty) {
      form.reset(refreshQuoteValues(form.getValues(), suggestions), KEEP_EDITING_STATE);
    } else {
      form.reset(buildQuoteValues(request, suggestions));
    }
  });

  useEffect(() => {
    if (suggestions !== appliedSuggestionsRef.current) {
      appliedSuggestionsRef.current = suggestions;
      applySuggestions();
    }
  }, [suggestions]);

  return form;
}
