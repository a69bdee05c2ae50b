import {
  carTypeLabels,
  formatDate,
  formatDateTime,
  formatDistance,
  formatTime,
  type RequestPreview,
  tripTypeLabels,
} from '@farelane/domain';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RouteSummary } from '../trips/RouteSummary';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { InfoRow } from '../ui/InfoRow';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface RequestFactsCardProps {
  /** A pending operator's preview has no note. */
  request: RequestPreview & { note?: string | null };
}

export function RequestFactsCard({ request }: RequestFactsCardProps) {
  const factWidth = useIsLargeText() ? '48%' : 'auto';
  const facts = [
    { label: formatDate(request.pickupAt), value: formatTime(request.pickupAt) },
    { label: tripTypeLabels[request.tripType], value: formatDistance(request.distanceKm) },
    { label: 'Car', value: carTypeLabels[request.carType] },
    { label: 'Passengers', value: String(request.passengers) },
  ];
  return (
    <Card>
      <RouteSummary route={request} amount={request.proposedPrice} amountCaption="Rider’s offer" />
      <Divider />
      <Row gap="xs" justify="space-between" canWrap>
        {facts.map(({ label, value }) => (
          <Stack key={label} gap="none" accessible style={{ width: factWidth }}>
            <Text variant="detail" color="secondaryText">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </Stack>
        ))}
      </Row>
      {request.returnAt !== null && (
        <InfoRow icon="repeat-outline" title={`Returns ${formatDateTime(request.returnAt)}`} />
      )}
      {request.note ? (
        <Row gap="sm" align="flex-start">
          <Icon name="chatbox-outline" size={18} color="secondaryText" />
          <Text variant="detail" color="secondaryText" isFlexible>
            “{request.note}”
          </Text>
        </Row>
      ) : null}
    </Card>
  );
}
