import { useNavigation } from '@react-navigation/native';

import { Button, Card, Row, Thumbnail } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDraftServices } from '../../offline/DraftsContext';
import { usePlatform } from '../../platform/PlatformContext';
import { formatCount, joinParts } from '../../utils/text';
import { describeDraftStatus } from './describeDraft';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftSummary } from './DraftSummary';

const KINDS = {
  report: { label: 'Issue report', routeName: 'ReportIssue' },
  progress: { label: 'Progress update', routeName: 'ProgressUpdate' },
};

export function DraftCard({ draft }) {
  const { photoStore } = usePlatform();
  const isOnline = useIsOnline();
  const { label } = KINDS[draft.kind];
  const [firstPhoto] = draft.photos;

  return (
    <Card>
      <DraftSummary
        thumbnail={<Thumbnail uri={firstPhoto && photoStore.getPhotoUri(firstPhoto.fileName)} />}
        title={draft.values.title.trim() || 'Untitled'}
        caption={joinParts(label, firstPhoto && formatCount(draft.photos.length, 'photo'))}
        status={describeDraftStatus(draft, isOnline)}
        savedAt={draft.savedAt}
      />
      <DraftActions draft={draft} />
    </Card>
  );
}

function DraftActions({ draft }) {
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const { store, queue } = useDraftServices();
  // The user edited a draft whose earlier version had reached the server without an answer.
  const isAlreadySent = draft.error?.code === 'id_conflict';
  const needsEditing = draft.error?.status === 400;
  const canRetry = isOnline && Boolean(draft.error) && !needsEditing && !draft.isSending;

  const openForm = () =>
    navigation.navigate(KINDS[draft.kind].routeName, { draftId: draft.id, jobId: draft.parentId });
  const openJob = () => navigation.navigate('JobDetail', { jobId: draft.parentId ?? draft.id });

  return (
    <Row>
      {canRetry && (
        <Button
          label={isAlreadySent ? 'View job' : 'Try again'}
          variant="tinted"
          isCompact
          isFlexible
          onPress={isAlreadySent ? openJob : () => queue.retryDraft(draft)}
        />
      )}
      <Button
        label={draft.status === 'editing' ? 'Continue' : 'Edit'}
        variant="secondary"
        isCompact
        isFlexible
        isDisabled={Boolean(draft.isSending)}
        onPress={openForm}
      />
      <DiscardDraftButton onDiscard={() => store.removeDraft(draft.id)} />
    </Row>
  );
}
