import { formatDateTime, type Itinerary, type MinorUnits } from '@farelane/domain';
import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { RouteSummary } from './RouteSummary';
import type { StatusBadge } from './statusBadges';

interface ItineraryCardProps {
  itinerary: Itinerary;
  badge: StatusBadge;
  amount: MinorUnits;
  amountCaption: string;
  onPress: () => void;
  variant?: ComponentProps<typeof Card>['variant'];
  /** Read-only content under the route. Controls go outside, since the whole card is one button. */
  children?: ReactNode;
}

/** A request or a trip in a list. */
export function ItineraryCard({
  itinerary,
  badge,
  amount,
  amountCaption,
  onPress,
  variant,
  children,
}: ItineraryCardProps) {
  return (
    <Card variant={variant} gap="md" onPress={onPress}>
      <Row gap="sm" justify="space-between" canWrap>
        <Badge {...badge} />
        <Text variant="detail" color="secondaryText">
          {formatDateTime(itinerary.pickupAt)}
        </Text>
      </Row>
      <RouteSummary route={itinerary} amount={amount} amountCaption={amountCaption} />
      {children}
    </Card>
  );
}
