import { Notice, useConfirmation } from '../../components';
import { DISCARD_DRAFT_CONFIRMATION } from './describeDraft';

/** Says why a form opened with content in it. Renders nothing for a new or a queued draft. */
export function ResumedDraftNotice({ draft, onStartAgain }) {
  const confirm = useConfirmation();
  if (draft.status === 'refused') {
    return <Notice tone="danger" title="This was not sent" message={draft.error.message} />;
  }
  if (draft.status !== 'editing') {
    return null;
  }
  const confirmStartAgain = () =>
    confirm({ ...DISCARD_DRAFT_CONFIRMATION, onConfirm: onStartAgain });
  return (
    <Notice
      icon="file-edit-outline"
      message="We kept what you entered last time. It has not been sent."
      actions={[{ label: 'Start again', onPress: confirmStartAgain }]}
    />
  );
}
