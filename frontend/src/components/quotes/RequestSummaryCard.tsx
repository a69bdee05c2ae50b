import { carTypeLabels, formatCount, formatDateTime, type TripRequest } from '@farelane/domain';

import { RouteSummary } from '../trips/RouteSummary';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function RequestSummaryCard({ request }: { request: TripRequest }) {
  const facts = [
    formatDateTime(request.pickupAt),
    carTypeLabels[request.carType],
    formatCount(request.passengers, 'passenger').replace(' ', '\u00a0'),
  ];
  return (
    <Card gap="sm">
      <RouteSummary route={request} amount={request.proposedPrice} amountCaption="Your offer" />
      <Text variant="detail" color="secondaryText">
        {facts.join(' · ')}
        {request.returnAt !== null && `\nRound trip, returning ${formatDateTime(request.returnAt)}`}
      </Text>
    </Card>
  );
}
