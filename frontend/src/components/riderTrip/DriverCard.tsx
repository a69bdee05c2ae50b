import type { Trip } from '@farelane/domain';
import { useWindowDimensions } from 'react-native';

import { CarIllustration } from '../illustrations/CarIllustration';
import { formatCar, getCompanyName } from '../quotes/quoteWording';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { NumberPlate } from '../ui/NumberPlate';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const DRAWING_WIDTH_RATIO = 0.27;

export function DriverCard({ trip }: { trip: Trip }) {
  const { width } = useWindowDimensions();
  const { vehicle, operator } = trip;
  return (
    <Card variant="outlined">
      <Row>
        <Avatar name={vehicle.driverName} />
        <Stack gap="none" isFlexible accessible>
          <Text variant="bodyStrong">{vehicle.driverName || 'Your driver'}</Text>
          <Text variant="detail" color="secondaryText">
            {getCompanyName(operator)}
            {operator.ratingCount > 0 && (
              <>
                {' · '}
                <Icon name="star" size={13} color="star" />
                <Text variant="detailStrong">{`\u00a0${operator.ratingAvg.toFixed(1)}`}</Text>
              </>
            )}
          </Text>
        </Stack>
        {trip.status === 'enRoute' && trip.vehicleConfirmedAt !== null && (
          <Badge tone="success" icon="checkmark" label="Checked" />
        )}
      </Row>
      <Row gap="xs">
        <Stack gap="xs" isFlexible>
          {vehicle.plate ? <NumberPlate plate={vehicle.plate} /> : null}
          <Text variant="detail" color="secondaryText">
            {formatCar(vehicle)}
          </Text>
        </Stack>
        <CarIllustration
          carType={vehicle.carType}
          width={Math.min(120, width * DRAWING_WIDTH_RATIO)}
        />
      </Row>
    </Card>
  );
}
