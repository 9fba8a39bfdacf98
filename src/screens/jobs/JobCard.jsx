import { useNavigation } from '@react-navigation/native';

import { Amount, AppText, Card, Column, IconLabel, Row, Thumbnail } from '../../components';
import { formatRelativeTime } from '../../utils/dates';
import { TRADES } from '../../utils/trades';
import { formatJobLocation } from './formatJobLocation';
import { JobPills } from './JobPills';

/** A `JobSummary` that opens its job. */
export function JobCard({ job }) {
  const navigation = useNavigation();
  const { label, icon, tone } = TRADES[job.category];
  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
      <Row>
        <JobPills job={job} />
        <AppText variant="caption">{formatRelativeTime(job.created_at)}</AppText>
      </Row>
      <Row gap="md" align="flex-start">
        <Thumbnail uri={job.thumbnail_url} size={68} icon={icon} tone={tone} />
        <Column gap="xs" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {job.title}
          </AppText>
          <IconLabel icon="map-marker-outline" label={formatJobLocation(job)} numberOfLines={1} />
          <Row isWrapping justify="space-between" gap="xs">
            <IconLabel icon={icon} label={label} />
            {job.amount_kobo !== undefined && <Amount kobo={job.amount_kobo} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
