import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '../Button';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { BottomSheet } from '../overlay/BottomSheet';
import { FormScope } from './FormScope';
import { SubmitButton } from './SubmitButton';
import { useFormSubmit } from './useFormSubmit';
import { DISCARD_CONFIRMATION } from './useUnsavedChangesGuard';

/** A short form in a `BottomSheet`. It closes itself after a successful submit. */
export function FormSheet({
  title,
  form,
  submitLabel,
  submitVariant,
  successMessage,
  onSubmit,
  onSuccess,
  fieldNames,
  onClose,
  children,
}) {
  const { isDirty } = useFormState({ control: form.control });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const submission = useFormSubmit(form, {
    onSubmit,
    fieldNames,
    successMessage,
    onSuccess: (result, values) => {
      onClose();
      return onSuccess?.(result, values);
    },
  });

  function requestClose() {
    if (submission.isPending) {
      return;
    }
    if (isDirty) {
      setIsDiscarding(true);
    } else {
      onClose();
    }
  }

  const footer = isDiscarding ? (
    <DiscardPrompt onDiscard={onClose} onCancel={() => setIsDiscarding(false)} />
  ) : (
    <SubmitButton label={submitLabel} variant={submitVariant} submission={submission} />
  );
  return (
    <FormScope form={form} onSubmit={submission.run}>
      <BottomSheet title={title} footer={footer} onClose={requestClose}>
        {children}
      </BottomSheet>
    </FormScope>
  );
}

/** Inline, because iOS cannot present the confirmation dialog beside an open modal. */
function DiscardPrompt({ onDiscard, onCancel }) {
  const { title, confirmLabel, cancelLabel } = DISCARD_CONFIRMATION;
  return (
    <>
      <Notice tone="warning" title={title} />
      <Row>
        <Button label={cancelLabel} variant="secondary" isFlexible onPress={onCancel} />
        <Button label={confirmLabel} variant="danger" isFlexible onPress={onDiscard} />
      </Row>
    </>
  );
}
