import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Column, Row, StatusPill } from '../../components';
import { spacing } from '../../theme';

/** In order of urgency. */
export const ROW_STATUSES = {
  invalid: { label: 'To fix', tone: 'danger' },
  needs_pin: { label: 'To pin', tone: 'warning' },
  new: { label: 'New', tone: 'success' },
  updated: { label: 'Changed', tone: 'info' },
  unchanged: { label: 'Nothing new', tone: 'neutral' },
};
const PINNED_STATUS = { label: 'Pinned', tone: 'success' };

export function ImportRowCard({ row, isUnpinned, onPlacePin }) {
  const isPinned = row.status === 'needs_pin' && !isUnpinned;
  const status = isPinned ? PINNED_STATUS : ROW_STATUSES[row.status];
  return (
    <Card gap="sm" style={styles.card}>
      <Column accessible gap="xs">
        <Row justify="space-between">
          <AppText variant="label" color="textSecondary">
            Row {row.row_number}
          </AppText>
          <StatusPill {...status} />
        </Row>
        {Boolean(row.title) && <AppText variant="bodyStrong">{row.title}</AppText>}
        {Boolean(row.summary) && <AppText variant="caption">{row.summary}</AppText>}
        {!isPinned &&
          row.problems.map((problem, index) => (
            <Problem key={index} problem={problem} color={status.tone} />
          ))}
      </Column>
      {row.status === 'needs_pin' && (
        <Button
          label={isPinned ? 'Move pin' : 'Place pin'}
          icon="map-marker-outline"
          variant="tinted"
          isCompact
          onPress={onPlacePin}
        />
      )}
    </Card>
  );
}

function Problem({ problem, color }) {
  return (
    <AppText variant="caption" color={color}>
      <AppText variant="label" color={color}>
        {problem.column}:
      </AppText>{' '}
      {problem.message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.md },
});
