import { Section } from '../../components';
import { ReviewCard } from './ReviewCard';

/** The ratings of a job or an order. It renders nothing before there is one. */
export function ReviewSection({ reviews }) {
  if (reviews.length === 0) {
    return null;
  }
  return (
    <Section title="Ratings">
      {reviews.map(review => (
        <ReviewCard key={review.id} review={review} />
      ))}
    </Section>
  );
}
