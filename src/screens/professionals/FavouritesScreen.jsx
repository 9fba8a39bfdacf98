import { useState } from 'react';

import { useFavourites } from '../../api/professionals';
import { Button, Card, FilterChips, PagedList, Screen, Touchable } from '../../components';
import { ProfessionalIdentity } from './ProfessionalIdentity';
import { RequestQuoteSheet } from './RequestQuoteSheet';

const KIND_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'artisan', label: 'Artisans' },
  { value: 'supplier', label: 'Suppliers' },
];

export function FavouritesScreen({ navigation }) {
  const [kind, setKind] = useState();
  const [invitedProfessional, setInvitedProfessional] = useState(null);
  const favourites = useFavourites(kind);
  const empty = {
    icon: 'heart-outline',
    title: 'No favourites yet',
    message: 'Get quotes, then tap the heart on a profile to save someone for next time.',
    actionLabel: kind === 'supplier' ? 'Request materials' : 'Report issue',
    onAction: () =>
      navigation.navigate(kind === 'supplier' ? 'MaterialRequestForm' : 'ReportIssue'),
  };

  function renderFavourite({ item }) {
    return (
      <Card>
        <Touchable
          onPress={() =>
            navigation.navigate('ProfessionalProfile', { userId: item.user_id, kind: item.kind })
          }
        >
          <ProfessionalIdentity professional={item} />
        </Touchable>
        {item.is_verified && (
          <Button
            label="Request quote"
            variant="tinted"
            onPress={() => setInvitedProfessional(item)}
          />
        )}
      </Card>
    );
  }

  return (
    <Screen isScrollable={false}>
      <PagedList
        query={favourites}
        header={<FilterChips options={KIND_OPTIONS} value={kind} onChange={setKind} />}
        empty={empty}
        keyExtractor={item => `${item.user_id}:${item.kind}`}
        renderItem={renderFavourite}
      />
      {invitedProfessional && (
        <RequestQuoteSheet
          professional={invitedProfessional}
          onClose={() => setInvitedProfessional(null)}
        />
      )}
    </Screen>
  );
}
