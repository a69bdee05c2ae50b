import {
  formatAmount,
  formatDistance,
  formatRelativeDateTime,
  MINUTE_MS,
  type Trip,
} from '@farelane/domain';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServerNow } from '../../hooks/useServerTime';
import { CarIllustration } from '../illustrations/CarIllustration';
import { SuccessMark } from '../illustrations/SuccessMark';
import { getCompanyName } from '../quotes/quoteWording';
import { getPaymentCaption } from '../trips/statusBadges';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { getDriverFirstName } from './tripWording';

export function ArrivalSummary({ trip }: { trip: Trip }) {
  const isLargeText = useIsLargeText();
  const now = useServerNow(MINUTE_MS);
  const endedAt = trip.endedAt ?? now;
  const finalPlace = trip.tripType === 'round' ? trip.pickup : trip.dropoff;
  return (
    <Stack gap="xl">
      <Stack gap="xs" align="center">
        <SuccessMark />
        <Text variant="hero" align="center" role="heading">
          You’ve arrived
        </Text>
        <Text color="secondaryText" align="center">
          {finalPlace.label} · {formatRelativeDateTime(endedAt, now)}
        </Text>
      </Stack>
      <Card variant="outlined">
        <Row gap="sm">
          {!isLargeText && <CarIllustration carType={trip.vehicle.carType} width={64} />}
          <Stack gap="none" isFlexible>
            <Text variant="label" numberOfLines={2}>
              {getCompanyName(trip.operator)}
            </Text>
            <Text variant="detail" color="secondaryText">
              {getDriverFirstName(trip)} · {formatDistance(trip.distanceKm)}
            </Text>
          </Stack>
          <Stack gap="none" align="flex-end">
            <Text variant="section">{formatAmount(trip.fare)}</Text>
            <Text variant="caption" color="success">
              {getPaymentCaption(trip)}
            </Text>
          </Stack>
        </Row>
      </Card>
    </Stack>
  );
}
