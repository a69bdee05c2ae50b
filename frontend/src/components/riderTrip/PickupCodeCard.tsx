import {
  formatTime,
  getFirstName,
  getPickupCodeEntry,
  SECOND_MS,
  type Trip,
} from '@farelane/domain';
import { StyleSheet } from 'react-native';

import { useCommand } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLiveData } from '../../hooks/useLiveData';
import { useServerNow } from '../../hooks/useServerTime';
import { composeTextMessage } from '../../services/links';
import { getTripSecretsSource } from '../../services/sources/tripSources';
import { showToast } from '../../store/toastStore';
import { SendButton } from '../data/SendButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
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
    <>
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
      {trip.codeLockCount > 0 && <CodeLockNotice trip={trip} />}
    </>
  );
}

function describeLock(entry: ReturnType<typeof getPickupCodeEntry>): string {
  switch (entry.state) {
    case 'locked':
      return `The driver can try again at ${formatTime(entry.until)}, or at once with a new code.`;
    case 'replacementRequired':
      return 'The trip can’t start until you get a new code.';
    case 'open':
      return 'The driver can try again now. Give your code only at the car.';
  }
}

function CodeLockNotice({ trip }: { trip: Trip }) {
  const entry = getPickupCodeEntry(trip, useServerNow(SECOND_MS));
  const replacePickupCode = useCommand('replacePickupCode');

  async function replaceCode() {
    const { isOk } = await replacePickupCode.run({ tripId: trip.id });
    if (isOk) showToast({ tone: 'success', title: 'You have a new pickup code' });
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="lock-closed-outline"
        title={entry.state === 'open' ? 'A wrong code was entered' : 'Code entry is locked'}
        detail={describeLock(entry)}
      />
      {replacePickupCode.errorMessage ? (
        <Banner tone="danger" title={replacePickupCode.errorMessage} />
      ) : null}
      <SendButton
        label="Get a new code"
        icon="refresh"
        variant="secondary"
        isCompact
        isLoading={replacePickupCode.isPending}
        onPress={() => void replaceCode()}
      />
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
