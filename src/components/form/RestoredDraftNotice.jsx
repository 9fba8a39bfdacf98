import { Notice } from '../Notice';
import { useConfirmation } from '../overlay/ConfirmationProvider';

export const DISCARD_DRAFT_CONFIRMATION = {
  title: 'Discard this draft?',
  message: 'Everything in it will be removed from Ulofix on this phone.',
  confirmLabel: 'Yes, discard',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

export function RestoredDraftNotice({ onDiscard }) {
  const confirm = useConfirmation();
  const confirmDiscard = () => confirm({ ...DISCARD_DRAFT_CONFIRMATION, onConfirm: onDiscard });
  return (
    <Notice
      icon="file-edit-outline"
      message="We kept what you entered last time. It has not been sent."
      actions={[{ label: 'Start again', onPress: confirmDiscard }]}
    />
  );
}
