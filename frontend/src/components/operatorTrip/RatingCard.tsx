import { durations, type Trip } from '@farelane/domain';

import { useHasPassed } from '../../hooks/useServerTime';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { StarRating } from '../ui/StarRating';
import { Text } from '../ui/Text';

export function RatingCard({ trip: { ratingStars, endedAt } }: { trip: Trip }) {
  const hasWindowClosed = useHasPassed(endedAt && endedAt + durations.ratingWindow);
  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Text variant="bodyStrong">Rider’s rating</Text>
        {ratingStars === null ? (
          <Text color="secondaryText">{hasWindowClosed ? 'Not rated' : 'Not rated yet'}</Text>
        ) : (
          <StarRating stars={ratingStars} size={22} />
        )}
      </Row>
    </Card>
  );
}
