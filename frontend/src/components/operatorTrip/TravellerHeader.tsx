import {
  formatAmount,
  formatCount,
  getTripStage,
  getTripTarget,
  type Person,
  type Trip,
} from '@farelane/domain';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getPaymentCaption } from '../trips/statusBadges';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { callPhone, openNavigation } from '../ui/links';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Who rides and for what fare, with the two things that a driver needs at hand. */
export function TravellerHeader({ trip, traveller }: { trip: Trip; traveller: Person }) {
  const isLargeText = useIsLargeText();
  const { dropoff } = trip.contact ?? trip;
  // During the stay, the driver's next stop is where the traveller was dropped off.
  const nextStop = getTripStage(trip) === 'stay' ? dropoff : getTripTarget(trip);
  const destination = trip.leg === 'outbound' ? trip.dropoff : trip.pickup;
  return (
    <>
      <Row>
        {!isLargeText && <Avatar name={traveller.name} />}
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {traveller.name}
          </Text>
          <Text variant="detail" color="secondaryText" numberOfLines={2}>
            To {destination.label} ·{' '}
            {formatCount(trip.passengers, 'passenger').replace(' ', '\u00a0')}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end" accessible>
          <Text variant="bodyStrong" isTabular>
            {formatAmount(trip.fare)}
          </Text>
          <Text variant="caption" color="success">
            {getPaymentCaption(trip)}
          </Text>
        </Stack>
      </Row>
      <Row gap="sm" align="stretch">
        <Stack isFlexible>
          <Button
            label="Navigate"
            accessibilityLabel={`Navigate to ${nextStop.label}`}
            icon="navigate-outline"
            variant="neutral"
            isCompact
            onPress={() => void openNavigation(nextStop)}
          />
        </Stack>
        <Stack isFlexible>
          <Button
            label="Call"
            accessibilityLabel={`Call ${traveller.name}`}
            icon="call-outline"
            variant="neutral"
            isCompact
            onPress={() => void callPhone(traveller.phone)}
          />
        </Stack>
      </Row>
    </>
  );
}
