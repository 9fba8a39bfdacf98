import { useEffect, useMemo, useRef } from 'react';
import { FormProvider } from 'react-hook-form';

import { spacing } from '../../theme';
import { FormActionsContext } from './useFormSubmit';

/** Connects the fields inside it to `form`. Its actions are stable, so they re-render no field. */
export function FormScope({ form, onSubmit, scrollRef, children }) {
  const onSubmitRef = useRef(onSubmit);
  useEffect(() => {
    onSubmitRef.current = onSubmit;
  });

  const actions = useMemo(
    () => ({
      submitForm: () => onSubmitRef.current(),
      scrollToField: fieldView => {
        const scrollView = scrollRef?.current;
        if (scrollView) {
          fieldView.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
            scrollView.scrollTo({ y: top - spacing.lg }),
          );
        }
      },
    }),
    [scrollRef],
  );

  return (
    <FormProvider {...form}>
      <FormActionsContext value={actions}>{children}</FormActionsContext>
    </FormProvider>
  );
}
