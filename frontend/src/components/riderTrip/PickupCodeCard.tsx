import { getFirstName, type Trip } from '@farelane/domain';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useLiveData } from '../../hooks/useLiveData';
import { getTripSecretsSource } from '../../services/sources/tripSources';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { composeTextMessage } from '../ui/links';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { formatPassengerMessage } from './tripWording';

export function PickupCodeCard({ trip }: { trip: Trip }) {
  const isOffline = useIsOffline();
  const pickupCode = useLiveData(getTripSecretsSource(trip.id)).data?.pickupCode;
  const { contact } = trip;
  const passenger = contact?.passenger;
  const instruction = passenger
    ? `${getFirstName(passenger.name)} tells the driver at the car`
    : 'Tell the driver once you’ve checked the plate';

  return (
    <Card variant="tinted">
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="label">Pickup code</Text>
          <Text variant="detail" color="secondaryText">
            {!pickupCode && isOffline ? 'It appears when you’re back online' : instruction}
          </Text>
        </Stack>
        {pickupCode ? (
          <Text
            variant="amount"
            color="primary"
            isTabular
            role="img"
            aria-label={`Pickup code ${[...pickupCode].join(' ')}`}
            style={styles.code}
          >
            {pickupCode}
          </Text>
        ) : (
          <Skeleton width={120} height={48} />
        )}
      </Row>
      {passenger && pickupCode ? (
        <Button
          label="Text details to passenger"
          icon="chatbubble-outline"
          variant="neutral"
          isCompact
          onPress={() =>
            void composeTextMessage(
              passenger.phone,
              formatPassengerMessage(trip, contact.driverPhone, pickupCode),
            )
          }
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
