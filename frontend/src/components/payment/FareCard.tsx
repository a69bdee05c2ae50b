import {
  formatAmount,
  formatDateTime,
  formatRoute,
  hasExtraCharges,
  type Trip,
} from '@farelane/domain';

import { CarIllustration } from '../illustrations/CarIllustration';
import { formatExtraCharges, getCompanyName } from '../quotes/quoteWording';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function FareCard({ trip }: { trip: Trip }) {
  return (
    <Card>
      <Row justify="space-between" gap="xs" canWrap>
        <Stack gap="none" accessible>
          <Text variant="detail" color="secondaryText">
            {hasExtraCharges(trip.terms) ? 'Fare to pay now' : 'Total fare, all inclusive'}
          </Text>
          <Text variant="amount">{formatAmount(trip.fare)}</Text>
        </Stack>
        <CarIllustration carType={trip.vehicle.carType} width={104} />
      </Row>
      <Divider />
      <Stack gap="xs">
        <Text variant="label">{formatRoute(trip)}</Text>
        <Text variant="detail" color="secondaryText">
          {formatDateTime(trip.pickupAt)} · {getCompanyName(trip.operator)}
        </Text>
        {formatExtraCharges(trip.terms).map((line) => (
          <Text key={line} variant="detail" color="warning">
            {line}, paid on the road
          </Text>
        ))}
      </Stack>
    </Card>
  );
}
