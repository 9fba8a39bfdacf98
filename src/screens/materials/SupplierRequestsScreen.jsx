import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useMaterialRequests, useNearbyMaterialRequests } from '../../api/materialRequests';
import { FilterChips, PagedList, Screen, SectionHeader } from '../../components';
import { ProfessionalAgenda } from '../home/ProfessionalAgenda';
import { VerificationGate } from '../onboarding/VerificationGate';
import { MaterialRequestCard } from './MaterialRequestCard';

const FILTER_OPTIONS = [
  { value: 'nearby', label: 'Near you' },
  { value: 'quoted', label: 'Your quotes' },
];

/** A supplier's home. */
export function SupplierRequestsScreen() {
  const [filter, setFilter] = useState('nearby');
  const header = (
    <>
      <ProfessionalAgenda kind="supplier" />
      <SectionHeader title="Material requests" />
      <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
    </>
  );
  return (
    <VerificationGate kind="supplier">
      <Screen isScrollable={false}>
        {filter === 'nearby' ? (
          <NearbyRequestList header={header} />
        ) : (
          <QuotedRequestList header={header} onBrowse={() => setFilter('nearby')} />
        )}
      </Screen>
    </VerificationGate>
  );
}

function NearbyRequestList({ header }) {
  const navigation = useNavigation();
  const query = useNearbyMaterialRequests();
  const empty = {
    icon: 'clipboard-text-outline',
    title: 'No requests near you',
    message: 'We will tell you when a buyer in your delivery area needs materials.',
    actionLabel: 'Change delivery area',
    onAction: () => navigation.navigate('ServiceArea', { kind: 'supplier' }),
  };
  return <PagedList query={query} header={header} empty={empty} renderItem={renderRequest} />;
}

function QuotedRequestList({ header, onBrowse }) {
  const query = useMaterialRequests({ side: 'professional' });
  const empty = {
    icon: 'tag-outline',
    title: 'No quotes yet',
    message: 'Open a request near you and price it from your catalogue.',
    actionLabel: 'See requests',
    onAction: onBrowse,
  };
  return <PagedList query={query} header={header} empty={empty} renderItem={renderRequest} />;
}

function renderRequest({ item }) {
  return <MaterialRequestCard request={item} side="professional" />;
}
