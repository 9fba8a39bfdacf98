import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../../auth/SessionContext';
import {
  AppText,
  Button,
  Card,
  Column,
  IconTile,
  PhotoStrip,
  Row,
  Section,
} from '../../../components';
import { colors, spacing } from '../../../theme';
import { formatDayAndTime } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { describeEvent } from './describeEvent';

// Earlier events load on request, because their photos use mobile data.
const FIRST_PAGE_SIZE = 5;
const NEXT_PAGE_SIZE = 20;

/** The job's events, newest first. */
export function TimelineSection({ job: { timeline } }) {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (timeline.length === 0) {
    return null;
  }
  const events = timeline.slice(-visibleCount).reverse();
  return (
    <Section title="Timeline">
      <Card gap="none">
        {events.map(event => (
          <EventRow key={event.id} event={event} isOldest={event === timeline[0]} />
        ))}
        {timeline.length > visibleCount && (
          <Button
            label="Show earlier"
            variant="text"
            isCompact
            onPress={() => setVisibleCount(visibleCount + NEXT_PAGE_SIZE)}
          />
        )}
      </Card>
    </Section>
  );
}

function EventRow({ event, isOldest }) {
  const user = useCurrentUser();
  const { title, icon, tone } = describeEvent(event);
  const { actor = { name: 'Ulofix' }, at, note, photo } = event;
  return (
    <Row gap="md" align="stretch">
      <Column gap="none" align="center">
        <IconTile icon={icon} tone={tone} size={32} />
        {!isOldest && <View style={styles.connector} />}
      </Column>
      <Column gap="xs" isFlexible style={!isOldest && styles.spaced}>
        <Column gap="none">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption">
            {joinParts(actor.id === user.id ? 'You' : actor.name, formatDayAndTime(at))}
          </AppText>
        </Column>
        {Boolean(note) && <AppText>{note}</AppText>}
        {photo && <PhotoStrip photos={[photo]} size={120} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.lg },
});
