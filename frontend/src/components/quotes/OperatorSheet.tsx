import {
  formatCount,
  formatDate,
  getCancellationPercent,
  MINUTE_MS,
  type OperatorReviews,
  type Quote,
  type Stars,
} from '@farelane/domain';
import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { useServerQuery } from '../../hooks/useServerQuery';
import { createStyles } from '../../hooks/useTheme';
import { sendCommand } from '../../services/callables';
import { LoadingState } from '../data/LoadingState';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { CardListSkeleton } from '../ui/CardListSkeleton';
import { DetailRow } from '../ui/DetailRow';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { StarRating } from '../ui/StarRating';
import { Text } from '../ui/Text';
import { getCompanyName } from './quoteWording';

const STARS_DESCENDING: Stars[] = [5, 4, 3, 2, 1];

export function OperatorSheet({ quote, onClose }: { quote: Quote; onClose: () => void }) {
  const { operatorId } = quote;
  const reviews = useServerQuery({
    queryKey: ['operatorReviews', operatorId],
    fetchData: (client) => sendCommand(client, 'getOperatorReviews', { operatorId }),
    staleTime: MINUTE_MS,
  });
  return (
    <Sheet isVisible onClose={onClose} title={getCompanyName(quote.operator)}>
      {reviews.data ? (
        <Reviews reviews={reviews.data} />
      ) : (
        <LoadingState loadable={reviews} skeleton={<CardListSkeleton cardCount={2} />} />
      )}
    </Sheet>
  );
}

function Reviews({ reviews }: { reviews: OperatorReviews }) {
  const cancellationPercent = getCancellationPercent(reviews);
  return (
    <>
      {reviews.ratingCount === 0 ? (
        <Banner
          icon="sparkles-outline"
          title="New on Farelane"
          detail="This operator is approved, and no rider has rated them yet."
        />
      ) : (
        <RatingDistribution reviews={reviews} />
      )}
      <Card variant="inset" gap="sm">
        <DetailRow label="Completed trips" value={String(reviews.completedTripCount)} />
        {cancellationPercent !== null && (
          <DetailRow label="Cancelled" value={`${cancellationPercent}%`} />
        )}
      </Card>
      {reviews.recentComments.length > 0 && <SectionHeader title="Recent comments" />}
      {reviews.recentComments.map(({ stars, comment, createdAt }) => (
        <Card key={`${createdAt}:${comment}`} variant="outlined" gap="sm">
          <Row justify="space-between">
            <StarRating stars={stars} size={14} />
            <Text variant="detail" color="secondaryText">
              {formatDate(createdAt)}
            </Text>
          </Row>
          <Text>{comment}</Text>
        </Card>
      ))}
    </>
  );
}

function RatingDistribution({ reviews }: { reviews: OperatorReviews }) {
  const styles = useStyles();
  const { ratingAvg, ratingCount, ratingCountByStars } = reviews;
  return (
    <Row gap="xl">
      <Stack gap="xs" align="center">
        <Text variant="amount">{ratingAvg.toFixed(1)}</Text>
        <StarRating stars={ratingAvg} size={14} />
        <Text variant="detail" color="secondaryText">
          {formatCount(ratingCount, 'rating')}
        </Text>
      </Stack>
      <Stack gap="xs" isFlexible>
        {STARS_DESCENDING.map((stars) => (
          <Row
            key={stars}
            gap="sm"
            accessible
            role="img"
            aria-label={`${formatCount(stars, 'star')}: ${formatCount(ratingCountByStars[stars], 'rating')}`}
          >
            <Text variant="caption" color="secondaryText" isTabular>
              {stars}
            </Text>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { width: `${(ratingCountByStars[stars] / ratingCount) * 100}%` },
                ]}
              />
            </View>
            <Text
              variant="caption"
              color="secondaryText"
              align="right"
              isTabular
              style={styles.count}
            >
              {ratingCountByStars[stars]}
            </Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flex: 1, height: 8, borderRadius: radii.full, backgroundColor: colors.border },
  bar: { height: 8, borderRadius: radii.full, backgroundColor: colors.star },
  count: { minWidth: 28 },
}));
