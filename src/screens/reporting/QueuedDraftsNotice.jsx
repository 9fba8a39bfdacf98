import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, Icon, ListRow } from '../../components';
import { useJobDrafts } from '../../offline/DraftsContext';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';

// The first status that any draft has is the one shown.
const SUMMARIES = [
  {
    status: 'refused',
    tone: 'danger',
    icon: 'alert-circle-outline',
    suffix: 'could not be sent',
    message: 'See why, and fix it.',
  },
  {
    status: 'queued',
    tone: 'warning',
    icon: 'cloud-upload-outline',
    suffix: 'waiting to send',
    message: 'Saved on this phone.',
  },
  {
    status: 'editing',
    tone: 'info',
    icon: 'file-edit-outline',
    suffix: 'not finished',
    message: 'Continue where you stopped.',
  },
];

/** Leads to the unsent drafts, or only to those of `jobId`. Renders nothing when there are none. */
export function QueuedDraftsNotice({ jobId }) {
  const navigation = useNavigation();
  const drafts = useJobDrafts().filter(draft => !jobId || draft.parentId === jobId);
  const countDrafts = ({ status }) => drafts.filter(draft => draft.status === status).length;
  const summary = SUMMARIES.find(candidate => countDrafts(candidate) > 0);
  if (!summary) {
    return null;
  }
  return (
    <Card tone={summary.tone} style={styles.card}>
      <ListRow
        leading={<Icon name={summary.icon} size={24} tone={summary.tone} />}
        title={`${formatCount(countDrafts(summary), 'draft')} ${summary.suffix}`}
        subtitle={summary.message}
        onPress={() => navigation.navigate('Drafts')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
