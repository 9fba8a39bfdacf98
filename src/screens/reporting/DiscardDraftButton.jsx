import { DISCARD_DRAFT_CONFIRMATION, IconButton, useConfirmation } from '../../components';

export function DiscardDraftButton({ onDiscard }) {
  const confirm = useConfirmation();
  return (
    <IconButton
      icon="trash-can-outline"
      label="Discard"
      variant="plain"
      color="danger"
      onPress={() => confirm({ ...DISCARD_DRAFT_CONFIRMATION, onConfirm: onDiscard })}
    />
  );
}
