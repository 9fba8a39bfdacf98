import { AppText, Avatar, Card, Column, RatingStars, Row } from '../../components';
import { formatDate } from '../../utils/dates';

export function ReviewCard({ review }) {
  return (
    <Card gap="sm">
      <Row gap="md">
        <Avatar name={review.reviewer.name} size={36} />
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {review.reviewer.name}
          </AppText>
          <Row isWrapping>
            <RatingStars stars={review.stars} />
            <AppText variant="caption">{formatDate(review.created_at)}</AppText>
          </Row>
        </Column>
      </Row>
      {Boolean(review.text) && <AppText>{review.text}</AppText>}
    </Card>
  );
}
