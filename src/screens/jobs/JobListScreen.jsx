import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useJobs } from '../../api/jobs';
import { FilterChips, IconButton, PagedList, Screen } from '../../components';
import { JobCard } from './JobCard';

const STATE_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'finished', label: 'Finished' },
  { value: 'all', label: 'All' },
];

const EMPTY_TITLES = {
  active: 'No active jobs',
  finished: 'No finished jobs',
  all: 'No jobs yet',
};

export function JobListScreen({ route }) {
  const { side = 'client', propertyId, unitId, locationLabel } = route.params ?? {};
  if (side === 'professional') {
    return <ArtisanJobsScreen />;
  }
  return <ClientJobsScreen propertyId={propertyId} unitId={unitId} locationLabel={locationLabel} />;
}

function ClientJobsScreen({ propertyId, unitId, locationLabel }) {
  const navigation = useNavigation();
  const openReport = () =>
    navigation.navigate('ReportIssue', { propertyId, unitId, locationLabel });
  const isRepairHistory = Boolean(propertyId ?? unitId);
  return (
    <Screen
      title={isRepairHistory ? 'Repairs' : undefined}
      subtitle={locationLabel}
      isScrollable={false}
      headerRight={
        <IconButton icon="plus" label="Report issue" variant="filled" onPress={openReport} />
      }
    >
      <JobList
        filters={{ side: 'client', property_id: propertyId, unit_id: unitId }}
        initialState={isRepairHistory ? 'all' : 'active'}
        empty={{
          message: 'Report an issue to get quotes from verified artisans nearby.',
          actionLabel: 'Report an issue',
          onAction: openReport,
        }}
      />
    </Screen>
  );
}

export function ArtisanJobsScreen() {
  const navigation = useNavigation();
  return (
    <Screen isScrollable={false}>
      <JobList
        filters={{ side: 'professional' }}
        initialState="active"
        empty={{
          message: 'The jobs that you quote on appear here.',
          actionLabel: 'Find jobs nearby',
          onAction: () => navigation.navigate('Tabs', { screen: 'NearbyTab' }),
        }}
      />
    </Screen>
  );
}

function JobList({ filters, initialState, empty }) {
  const [state, setState] = useState(initialState);
  const query = useJobs({ ...filters, state: state === 'all' ? undefined : state });
  return (
    <PagedList
      query={query}
      header={
        <FilterChips label="Show jobs" options={STATE_OPTIONS} value={state} onChange={setState} />
      }
      renderItem={({ item }) => <JobCard job={item} />}
      empty={{ icon: 'hammer-wrench', title: EMPTY_TITLES[state], ...empty }}
    />
  );
}
