import { StyleSheet, View } from 'react-native';

import { getErrorMessage, isAccessError } from '../../api/ApiError';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Column, Row } from '../Layout';

const SKELETON_CARD_COUNT = 3;

/** A centred icon, title and message with the next step: an empty list, a result or a status. */
export function EmptyState({ icon, tone, title, message, actionLabel, onAction, children }) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Column gap="xs">
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </Column>
  );
}

function Skeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.skeletonTile} />
            <Column gap="sm" isFlexible>
              <View style={styles.skeletonLine} />
              <View style={[styles.skeletonLine, styles.shortLine]} />
            </Column>
          </Row>
          <View style={styles.skeletonLine} />
        </Card>
      ))}
    </Column>
  );
}

/** What to show for a query that has no data: a skeleton, or why it did not load. */
export function QueryFallback({ query }) {
  if (isAccessError(query.error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title="Not available"
        message={query.error.message}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title="Not saved on this phone yet"
        message="This will load as soon as you are back online."
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Could not load this"
        message={getErrorMessage(query.error)}
        actionLabel="Try again"
        onAction={query.refetch}
      />
    );
  }
  return <Skeleton />;
}

/** Returns the data to show. Cached data outlives a failed refetch, but not a loss of access. */
export function getVisibleData(query) {
  return isAccessError(query.error) ? undefined : query.data;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  action: { paddingHorizontal: spacing.xxl },
  skeletonTile: {
    width: 48,
    height: 48,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  skeletonLine: { height: 12, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  shortLine: { width: '55%' },
});
