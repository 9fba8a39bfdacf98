import { useNavigation } from '@react-navigation/native';

import { AppText, ListRow, RowGroup, Section } from '../../components';
import { formatDay, formatTimeRange } from '../../utils/dates';

export function VisitSection({ visits }) {
  const navigation = useNavigation();
  if (visits.length === 0) {
    return null;
  }
  return (
    <Section title="Upcoming visits">
      <RowGroup>
        {visits.map(visit => (
          <ListRow
            key={visit.id}
            icon="calendar-check-outline"
            tone="info"
            title={formatDay(visit.starts_at)}
            onPress={() => navigation.navigate('JobDetail', { jobId: visit.job_id })}
          >
            <AppText variant="caption" numberOfLines={1}>
              {visit.job_title}
            </AppText>
            <AppText variant="label">{formatTimeRange(visit.starts_at, visit.ends_at)}</AppText>
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
