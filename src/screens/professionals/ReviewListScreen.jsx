import { useProfessionalReviews } from '../../api/professionals';
import { PagedList, Screen } from '../../components';
import { ReviewCard } from './ReviewCard';

export const NO_REVIEWS = {
  icon: 'star-outline',
  title: 'No reviews yet',
  message: 'Only people who paid for work through Ulofix can leave one.',
};

export function ReviewListScreen({ route }) {
  const reviews = useProfessionalReviews(route.params.userId, route.params.kind);
  return (
    <Screen isScrollable={false}>
      <PagedList
        query={reviews}
        empty={NO_REVIEWS}
        renderItem={({ item }) => <ReviewCard review={item} />}
      />
    </Screen>
  );
}
