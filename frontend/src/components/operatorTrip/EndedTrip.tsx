import { formatDateTime, type Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { StackScreen } from '../data/StackScreen';
import { VehicleRow } from '../fleet/VehicleRow';
import { SuccessMark } from '../illustrations/SuccessMark';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { InfoRow } from '../ui/InfoRow';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { EarningsCard } from './EarningsCard';
import { RatingCard } from './RatingCard';
import { TripDetails } from './TripDetails';
import { cancellationTextByRule } from './tripWording';

const MARK_SIZE = 72;

function describeOutcome({ cancellation, endedAt, pickupAt }: Trip) {
  if (cancellation) return cancellationTextByRule[cancellation.rule];
  return { title: 'Trip completed', detail: `Ended ${formatDateTime(endedAt ?? pickupAt)}` };
}

export function EndedTrip({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const isCompleted = trip.status === 'completed';
  const { title, detail } = describeOutcome(trip);
  useAnnouncement(title);

  return (
    <StackScreen title="Trip" gap="md" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <Stack gap="sm" align="center" padding="sm">
        {isCompleted ? (
          <SuccessMark size={MARK_SIZE} />
        ) : (
          <IconCircle icon="close" tone="danger" size={MARK_SIZE} />
        )}
        <Text variant="title" role="heading" align="center" aria-live="polite">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {detail}
        </Text>
      </Stack>
      {trip.cancellation?.note ? (
        <Card>
          <InfoRow icon="chatbox-outline" title="Reason" detail={trip.cancellation.note} />
        </Card>
      ) : null}
      {trip.paymentRef !== null && <EarningsCard trip={trip} />}
      {isCompleted && <RatingCard trip={trip} />}
      <TripDetails trip={trip} variant="flat" hasFare={trip.paymentRef === null} />
      <Card>
        <VehicleRow vehicle={trip.vehicle} />
      </Card>
    </StackScreen>
  );
}
