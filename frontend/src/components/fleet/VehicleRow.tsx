import { parsePlate, type Vehicle } from '@farelane/domain';
import type { ReactNode } from 'react';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { CarIllustration } from '../illustrations/CarIllustration';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function VehicleRow({ vehicle, trailing }: { vehicle: Vehicle; trailing?: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <Row>
      {!isLargeText && <CarIllustration carType={vehicle.carType} width={72} />}
      <Stack gap="none" isFlexible accessible>
        <Text variant="bodyStrong">{vehicle.carModel}</Text>
        <Text variant="detail" color="secondaryText">
          {parsePlate(vehicle.plate)} · {vehicle.driverName}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
