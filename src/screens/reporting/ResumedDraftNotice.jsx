import { Notice, RestoredDraftNotice } from '../../components';

/** Says why a form opened with content in it. Renders nothing for a new or a queued draft. */
export function ResumedDraftNotice({ draft, onStartAgain }) {
  if (draft.status === 'refused') {
    return <Notice tone="danger" title="This was not sent" message={draft.error.message} />;
  }
  return draft.status === 'editing' && <RestoredDraftNotice onDiscard={onStartAgain} />;
}
