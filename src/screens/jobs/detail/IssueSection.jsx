import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  BottomSheet,
  Card,
  Column,
  DetailRow,
  Divider,
  PhotoStrip,
  Section,
} from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import { radii } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import { TRADES } from '../../../utils/trades';
import { formatJobLocation } from '../formatJobLocation';

const URGENCY_LABELS = { low: 'Low', normal: 'Normal', urgent: 'Urgent' };

export function IssueSection({ job }) {
  // The map loads only on request, because its tiles use mobile data.
  const [isMapOpen, setIsMapOpen] = useState(false);
  const openMap = job.lat === undefined ? undefined : () => setIsMapOpen(true);
  return (
    <Section title="The issue" actionLabel="View map" onAction={openMap}>
      <Card>
        <PhotoStrip photos={job.photos} size={128} />
        <AppText>{job.description}</AppText>
        <Divider />
        <Column gap="xs">
          <DetailRow label="Trade" value={TRADES[job.category].label} />
          <DetailRow label="Urgency" value={URGENCY_LABELS[job.urgency]} />
          <DetailRow label="Reported" value={formatDateTime(job.created_at)} />
        </Column>
      </Card>
      {isMapOpen && <JobMapSheet job={job} onClose={() => setIsMapOpen(false)} />}
    </Section>
  );
}

function JobMapSheet({ job, onClose }) {
  const { MapPicker } = usePlatform();
  const point = { lat: job.lat, lng: job.lng };
  return (
    <BottomSheet title="Where it is" onClose={onClose}>
      <AppText selectable>{formatJobLocation(job)}</AppText>
      <MapPicker point={point} center={point} style={styles.map} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  map: { height: 280, borderRadius: radii.md, overflow: 'hidden' },
});
