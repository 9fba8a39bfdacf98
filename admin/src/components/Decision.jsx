import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { useZodForm } from '../../../src/components/form/useZodForm';
import { createTextSchema } from '../../../src/utils/schemas';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { Button } from './Button';
import { Field } from './Field';
import { Modal } from './Modal';
import { Notice } from './StateViews';
import { useToast } from './ToastProvider';

const emptySchema = z.object({});
const reasonSchema = z.object({ reason: createTextSchema('Give a reason.', 1000) });

/**
 * Asks before a decision is sent. `children` are its fields, described by `schema`.
 * A conflict means that someone else decided first, so it closes the dialog, unless the
 * dialog `isCreating` a record and the admin can correct the input.
 */
export function DecisionDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  isCreating = false,
  schema = emptySchema,
  defaultValues,
  successMessage,
  onConfirm,
  onSuccess,
  onClose,
  children,
}) {
  const showToast = useToast();
  const form = useZodForm(schema, defaultValues);
  const { errors, isDirty, isSubmitting } = form.formState;

  const handleSubmit = useFormSubmit(form, async values => {
    try {
      const result = await onConfirm(values);
      if (successMessage) {
        showToast({ message: successMessage });
      }
      onSuccess?.(result);
    } catch (error) {
      if (error.status !== 409 || isCreating) {
        throw error;
      }
      showToast({ message: error.message, tone: 'danger' });
    }
    onClose();
  });

  function handleDismiss() {
    if (!isSubmitting && (!isDirty || window.confirm('Discard what you typed?'))) {
      onClose();
    }
  }

  return (
    <Modal title={title} onClose={handleDismiss}>
      <FormProvider {...form}>
        <form noValidate onSubmit={handleSubmit}>
          <div className="modal-body">
            <p>{message}</p>
            {children}
            {errors.root && <Notice tone="danger" message={errors.root.message} />}
          </div>
          <div className="modal-footer">
            <Button label="Cancel" onClick={handleDismiss} />
            <Button
              type="submit"
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isPending={isSubmitting}
            />
          </div>
        </form>
      </FormProvider>
    </Modal>
  );
}

/** A button that opens a `DecisionDialog`. */
export function DecisionButton({ label, icon, variant, ...dialogProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={label} icon={icon} variant={variant} onClick={() => setIsOpen(true)} />
      {isOpen && <DecisionDialog {...dialogProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** A `DecisionButton` whose `onConfirm` receives `{ reason }`. */
export function ReasonButton({ reasonHint, ...buttonProps }) {
  return (
    <DecisionButton
      isDestructive
      schema={reasonSchema}
      defaultValues={{ reason: '' }}
      {...buttonProps}
    >
      <Field name="reason" label="Reason" hint={reasonHint} isMultiline />
    </DecisionButton>
  );
}
