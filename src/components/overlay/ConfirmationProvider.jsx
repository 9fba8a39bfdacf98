import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SubmitButton } from '../form/SubmitButton';
import { TransferSummary } from '../TransferSummary';
import { BottomSheet } from './BottomSheet';

/**
 * @typedef {object} Confirmation
 * @property {string} title
 * @property {string} [message]
 * @property {number} [amountKobo] Required, with `recipientName`, when money moves.
 * @property {string} [recipientName]
 * @property {string} [recipientPrefix] `to` by default.
 * @property {string} confirmLabel
 * @property {string} [cancelLabel]
 * @property {boolean} [isDestructive]
 * @property {() => Promise<any>} [onConfirm] The dialog stays open until it succeeds.
 * @property {(result: any) => void} [onSuccess]
 */

const ConfirmationContext = createContext(null);

/** @returns {(confirmation: Confirmation) => Promise<boolean>} false when the user cancels. */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}

export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);

  const confirm = useCallback(confirmation => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ confirmation, resolve }));
  }, []);

  function closeDialog(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={confirm}>
      {children}
      {request && <ConfirmationDialog {...request.confirmation} onClose={closeDialog} />}
    </ConfirmationContext>
  );
}

function ConfirmationDialog({
  title,
  message,
  amountKobo,
  recipientName,
  recipientPrefix,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  onConfirm,
  onSuccess,
  onClose,
}) {
  const submission = useAsyncAction(async () => {
    const result = await onConfirm?.();
    onClose(true);
    onSuccess?.(result);
  });

  function cancelConfirmation() {
    if (!submission.isPending) {
      onClose(false);
    }
  }

  const footer = (
    <>
      <SubmitButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        submission={submission}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        isDisabled={submission.isPending}
        onPress={cancelConfirmation}
      />
    </>
  );
  return (
    <BottomSheet title={title} footer={footer} onClose={cancelConfirmation}>
      {amountKobo !== undefined && (
        <TransferSummary
          amountKobo={amountKobo}
          recipientName={recipientName}
          recipientPrefix={recipientPrefix}
        />
      )}
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
    </BottomSheet>
  );
}
