import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Section } from '../../components';
import { formatTimeWindow } from '../../utils/dates';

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
            title={formatTimeWindow(visit.starts_at, visit.ends_at)}
            subtitle={visit.job_title}
            onPress={() => navigation.navigate('JobDetail', { jobId: visit.job_id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
