import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNearbyJobs } from '../../api/jobs';
import { useCurrentUser } from '../../auth/SessionContext';
import { Column, FilterChips, IconLabel, PagedList, Screen, SectionHeader } from '../../components';
import { spacing } from '../../theme';
import { findProfessionalProfile } from '../../utils/roles';
import { TRADES } from '../../utils/trades';
import { ProfessionalAgenda } from '../home/ProfessionalAgenda';
import { VerificationGate } from '../onboarding/VerificationGate';
import { JobCard } from './JobCard';

const ALL_TRADES = { value: 'all', label: 'All trades' };

export function NearbyScreen() {
  return (
    <VerificationGate kind="artisan">
      <NearbyFeed />
    </VerificationGate>
  );
}

function NearbyFeed() {
  const navigation = useNavigation();
  const { trades, radius_km, area_name } = findProfessionalProfile(useCurrentUser(), 'artisan');
  const [selectedTrade, setSelectedTrade] = useState(ALL_TRADES.value);
  const category = trades.find(trade => trade === selectedTrade);
  const openServiceArea = () => navigation.navigate('ServiceArea', { kind: 'artisan' });

  const header = (
    <>
      <ProfessionalAgenda kind="artisan" />
      <Column gap="xs" style={styles.heading}>
        <SectionHeader title="Jobs near you" actionLabel="Change area" onAction={openServiceArea} />
        <IconLabel
          icon="map-marker-radius-outline"
          label={`Within ${radius_km} km · ${area_name}`}
        />
      </Column>
      {trades.length > 1 && (
        <FilterChips
          label="Trade"
          options={[ALL_TRADES, ...trades.map(value => ({ value, label: TRADES[value].label }))]}
          value={category ?? ALL_TRADES.value}
          onChange={setSelectedTrade}
        />
      )}
    </>
  );
  return (
    <Screen isScrollable={false}>
      <PagedList
        query={useNearbyJobs(category)}
        header={header}
        renderItem={({ item }) => <JobCard job={item} />}
        empty={{
          icon: 'map-search-outline',
          title: 'No open jobs nearby',
          message: 'New jobs appear here as they are reported. A wider area shows more.',
          actionLabel: 'Edit service area',
          onAction: openServiceArea,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
});
