import { useRef } from 'react';
import { useFormState } from 'react-hook-form';

import { Screen } from '../screen/Screen';
import { FormScope } from './FormScope';
import { SubmitButton } from './SubmitButton';
import { useFormSubmit } from './useFormSubmit';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * A `Screen` of fields with a fixed submit button, under `footer` if there is one.
 * It takes the options of `useFormSubmit`, and guards unsaved input unless `isGuarded` is false.
 */
export function FormScreen({
  form,
  submitLabel,
  retryLabel,
  submitVariant,
  successMessage,
  isSubmitDisabled,
  onSubmit,
  onSuccess,
  getConfirmation,
  fieldNames,
  isGuarded = true,
  footer,
  children,
  ...screenProps
}) {
  const scrollRef = useRef(null);
  const { isDirty } = useFormState({ control: form.control });
  const markSaved = useUnsavedChangesGuard(isGuarded && isDirty);
  const submission = useFormSubmit(form, {
    onSubmit,
    getConfirmation,
    fieldNames,
    successMessage,
    onSuccess: (result, values) => {
      markSaved();
      return onSuccess?.(result, values);
    },
  });

  const actions = (
    <>
      {footer}
      <SubmitButton
        label={submitLabel}
        retryLabel={retryLabel}
        variant={submitVariant}
        isDisabled={isSubmitDisabled}
        submission={submission}
      />
    </>
  );
  return (
    <FormScope form={form} onSubmit={submission.run} scrollRef={scrollRef}>
      <Screen footer={actions} scrollRef={scrollRef} {...screenProps}>
        {children}
      </Screen>
    </FormScope>
  );
}
