import type { Trip } from '@farelane/domain';

import { useCommand } from '../../hooks/useAction';
import { playSuccessHaptic } from '../../services/haptics';
import { SendButton } from '../data/SendButton';
import { CarIllustration } from '../illustrations/CarIllustration';
import { formatCar } from '../quotes/quoteWording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorBanner } from '../ui/ErrorBanner';
import { InfoRow } from '../ui/InfoRow';
import { NumberPlate } from '../ui/NumberPlate';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface CheckPlateSheetProps {
  trip: Trip;
  onMismatch: () => void;
  onClose: () => void;
}

export function CheckPlateSheet({ trip, onMismatch, onClose }: CheckPlateSheetProps) {
  const confirmVehicle = useCommand('confirmVehicle');
  const { vehicle } = trip;

  async function sendConfirmation() {
    if (!(await confirmVehicle.run({ tripId: trip.id })).isOk) return;
    playSuccessHaptic();
    onClose();
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title="Is this your car?"
      isDismissible={!confirmVehicle.isPending}
      footer={
        <>
          <ErrorBanner message={confirmVehicle.errorMessage} />
          <SendButton
            label="Yes, they match"
            icon="checkmark"
            isLoading={confirmVehicle.isPending}
            onPress={() => void sendConfirmation()}
          />
          <Button
            label="It’s a different car or driver"
            variant="dangerText"
            isDisabled={confirmVehicle.isPending}
            onPress={onMismatch}
          />
        </>
      }
    >
      <Card variant="inset">
        <Stack gap="sm" align="center">
          <CarIllustration carType={vehicle.carType} width={168} />
          <Row>
            <NumberPlate plate={vehicle.plate} />
          </Row>
          <Text variant="label" align="center">
            {formatCar(vehicle)}
          </Text>
        </Stack>
      </Card>
      <InfoRow
        icon="car-outline"
        title="Match the plate"
        detail="Do this at the car, before you get in"
      />
      <InfoRow
        icon="person-outline"
        title="Ask the driver’s name"
        detail={`It should be ${vehicle.driverName}`}
      />
      <InfoRow
        icon="keypad-outline"
        title="Then give your pickup code"
        detail="It starts the trip"
      />
    </Sheet>
  );
}
