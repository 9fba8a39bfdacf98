import { formatCount } from '../utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

const STAR_VALUES = [1, 2, 3, 4, 5];

export function RatingStars({ stars, size = 16 }) {
  return (
    <Row gap="none" accessible role="img" aria-label={`${stars} out of 5 stars`}>
      {STAR_VALUES.map(value => (
        <Icon
          key={value}
          name={value <= Math.round(stars) ? 'star' : 'star-outline'}
          size={size}
          color="star"
        />
      ))}
    </Row>
  );
}

/** Shows `★ 4.8 (12)`, or that there are no ratings. */
export function RatingSummary({ average, count }) {
  if (count === 0) {
    return <AppText variant="caption">No ratings yet</AppText>;
  }
  const averageText = average.toFixed(1);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`Rated ${averageText} from ${formatCount(count, 'review')}`}
    >
      <Icon name="star" size={16} color="star" />
      <AppText variant="label">{averageText}</AppText>
      <AppText variant="caption">({count})</AppText>
    </Row>
  );
}
