import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useProfessional, useSetFavourite } from '../../api/professionals';
import { useCurrentUser } from '../../auth/SessionContext';
import {
  Button,
  Card,
  DetailRow,
  Divider,
  IconButton,
  ListRow,
  QueryGate,
  RowGroup,
  Screen,
  Section,
  useToast,
} from '../../components';
import { formatDate } from '../../utils/dates';
import { formatInteger } from '../../utils/decimal';
import { ProfessionalIdentity } from './ProfessionalIdentity';
import { RequestQuoteSheet } from './RequestQuoteSheet';
import { ReviewCard } from './ReviewCard';
import { NO_REVIEWS } from './ReviewListScreen';

export function ProfessionalProfileScreen({ route }) {
  const query = useProfessional(route.params.userId, route.params.kind);
  return (
    <QueryGate query={query}>
      {detail => <Profile detail={detail} onRefresh={query.refetch} />}
    </QueryGate>
  );
}

function Profile({ detail, onRefresh }) {
  const { professional, is_favourite: isFavourite } = detail;
  const toast = useToast();
  const setFavourite = useSetFavourite(detail);
  const isOwnProfile = useCurrentUser().id === professional.user_id;
  const [isRequesting, setIsRequesting] = useState(false);

  // Only a favourite can be asked for a quote, so asking saves them first.
  function requestQuote() {
    if (isFavourite) {
      setIsRequesting(true);
    } else {
      setFavourite.mutate(true, {
        onSuccess: () => setIsRequesting(true),
        onError: toast.showError,
      });
    }
  }

  const favouriteButton = !isOwnProfile && (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'primary' : 'text'}
      label={isFavourite ? 'Remove from favourites' : 'Save to favourites'}
      isDisabled={setFavourite.isPending}
      onPress={() => setFavourite.mutate(!isFavourite, { onError: toast.showError })}
    />
  );
  const requestButton = !isOwnProfile && professional.is_verified && (
    <Button label="Request quote" isDisabled={setFavourite.isPending} onPress={requestQuote} />
  );
  return (
    <Screen headerRight={favouriteButton} footer={requestButton} onRefresh={onRefresh}>
      <SummaryCard detail={detail} />
      {professional.kind === 'supplier' && <CatalogLink supplier={professional} />}
      <RecentReviews detail={detail} />
      {isRequesting && (
        <RequestQuoteSheet professional={professional} onClose={() => setIsRequesting(false)} />
      )}
    </Screen>
  );
}

function SummaryCard({ detail }) {
  const { professional } = detail;
  const isArtisan = professional.kind === 'artisan';
  return (
    <Card>
      <ProfessionalIdentity professional={professional} isLarge />
      <Divider />
      <DetailRow
        label={isArtisan ? 'Jobs done' : 'Orders delivered'}
        value={formatInteger(professional.completed_count)}
      />
      <DetailRow
        label={isArtisan ? 'Works within' : 'Delivers within'}
        value={`${detail.radius_km} km of ${professional.area_name}`}
      />
      <DetailRow label="Joined" value={formatDate(detail.member_since)} />
    </Card>
  );
}

function CatalogLink({ supplier }) {
  const navigation = useNavigation();
  const params = { supplierId: supplier.user_id, supplierName: supplier.name };
  return (
    <RowGroup>
      <ListRow
        icon="storefront-outline"
        title="Catalogue"
        subtitle="See prices and what is in stock"
        onPress={() => navigation.navigate('SupplierCatalog', params)}
      />
    </RowGroup>
  );
}

function RecentReviews({ detail }) {
  const navigation = useNavigation();
  const { user_id: userId, kind, rating_count: ratingCount } = detail.professional;
  const reviews = detail.recent_reviews;
  const openReviewList = () => navigation.navigate('ReviewList', { userId, kind });
  return (
    <Section title="Reviews" onAction={ratingCount > reviews.length ? openReviewList : undefined}>
      {reviews.map(review => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {reviews.length === 0 && (
        <RowGroup>
          <ListRow
            icon={NO_REVIEWS.icon}
            tone="neutral"
            title={NO_REVIEWS.title}
            subtitle={NO_REVIEWS.message}
          />
        </RowGroup>
      )}
    </Section>
  );
}
