import { useRef } from 'react';
import { useFormState } from 'react-hook-form';

import { Screen } from '../screen/Screen';
import { FormScope } from './FormScope';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { SubmitButton } from './SubmitButton';
import { useAutosave } from './useAutosave';
import { useFormSubmit } from './useFormSubmit';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * A `Screen` of fields with a fixed submit button, under `footer` if there is one.
 * It takes the options of `useFormSubmit`, and guards unsaved input unless `isGuarded` is false.
 * With `autosaveKey` the input, which must be JSON, is instead kept on the phone until it is sent,
 * and `onSubmit` also receives `{ draftId }`: the `id` for a create that the server could duplicate.
 * `draftListing` is then required: the `DraftListing` under which the Drafts screen shows the input.
 */
export function FormScreen({
  form,
  submitLabel,
  retryLabel,
  successMessage,
  isSubmitDisabled,
  onSubmit,
  onSuccess,
  getConfirmation,
  fieldNames,
  autosaveKey,
  draftListing,
  restoreValues,
  isGuarded = !autosaveKey,
  footer,
  children,
  ...screenProps
}) {
  const scrollRef = useRef(null);
  const { isDirty } = useFormState({ control: form.control });
  const markSaved = useUnsavedChangesGuard(isGuarded && isDirty);
  const { draftId, isRestored, markSent, discardDraft } = useAutosave(form, {
    key: autosaveKey,
    listing: draftListing,
    restoreValues,
  });
  const submission = useFormSubmit(form, {
    onSubmit: values => onSubmit(values, { draftId }),
    getConfirmation,
    fieldNames,
    successMessage,
    onSuccess: (result, values) => {
      markSaved();
      if (autosaveKey) {
        markSent();
      }
      return onSuccess?.(result, values);
    },
  });

  const actions = (
    <>
      {footer}
      <SubmitButton
        label={submitLabel}
        retryLabel={retryLabel}
        isDisabled={isSubmitDisabled}
        submission={submission}
      />
    </>
  );
  return (
    <FormScope form={form} onSubmit={submission.run} scrollRef={scrollRef}>
      <Screen footer={actions} scrollRef={scrollRef} {...screenProps}>
        {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
        {children}
      </Screen>
    </FormScope>
  );
}
