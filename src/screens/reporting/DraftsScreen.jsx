import { useEffect, useState } from 'react';

import { EmptyState, ListRow, RowGroup, Screen } from '../../components';
import { useDraftServices, useJobDrafts } from '../../offline/DraftsContext';
import { DraftCard } from './DraftCard';
import { FormDraftCard } from './FormDraftCard';
import { useFormDrafts } from './useFormDrafts';

export function DraftsScreen({ navigation }) {
  const drafts = useJobDrafts();
  const sentDrafts = useSentDrafts();
  const { formDrafts, discardFormDraft } = useFormDrafts();

  return (
    <Screen>
      {sentDrafts.length > 0 && (
        <RowGroup>
          {sentDrafts.map(draft => (
            <ListRow
              key={draft.id}
              icon="check-circle-outline"
              tone="success"
              title={draft.values.title || 'Progress update'}
              subtitle="Sent. Tap to open the job."
              onPress={() =>
                navigation.navigate('JobDetail', { jobId: draft.parentId ?? draft.id })
              }
            />
          ))}
        </RowGroup>
      )}
      {drafts.map(draft => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      {formDrafts.map(draft => (
        <FormDraftCard
          key={draft.key}
          draft={draft}
          onDiscard={() => discardFormDraft(draft.key)}
        />
      ))}
      {drafts.length + formDrafts.length + sentDrafts.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title="Nothing waiting to send"
          message="Forms that you have not finished wait here. So do reports and progress updates that you make offline."
          actionLabel="Report issue"
          onAction={() => navigation.navigate('ReportIssue')}
        />
      )}
    </Screen>
  );
}

/** Returns the drafts sent while this screen is open, so that none vanishes as the user watches. */
function useSentDrafts() {
  const { queue } = useDraftServices();
  const [sentDrafts, setSentDrafts] = useState([]);
  useEffect(
    () => queue.addSentListener(draft => setSentDrafts(earlierDrafts => [...earlierDrafts, draft])),
    [queue],
  );
  return sentDrafts.filter(draft => draft.kind !== 'message');
}
