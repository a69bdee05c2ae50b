import {
  carTypeLabels,
  carTypes,
  formatCount,
  getFittingCarType,
  limits,
  seatCountByCarType,
} from '@farelane/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { CarIllustration } from '../illustrations/CarIllustration';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import type { TripFormState } from './useTripForm';

/** Above it the names no longer fit four to a row. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.1;

export function CarFields({ tripForm: { form, changeValues } }: { tripForm: TripFormState }) {
  const { carType: selectedCarType, passengers } = form.values;
  const { fontScale } = useWindowDimensions();
  const isWide = !useIsCompactWidth();
  const flexBasis = fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '40%' : '20%';

  return (
    <>
      <Row
        role="radiogroup"
        aria-label="Car type"
        gap={isWide ? 'sm' : 'xs'}
        align="stretch"
        canWrap
      >
        {carTypes.map((carType) => {
          const seats = formatCount(seatCountByCarType[carType], 'seat');
          const isSelected = carType === selectedCarType;
          return (
            <ChoiceCard
              key={carType}
              label={`${carTypeLabels[carType]}, ${seats}`}
              isSelected={isSelected}
              isDisabled={seatCountByCarType[carType] < passengers}
              padding="none"
              style={{ flexGrow: 1, flexBasis }}
              onPress={() => changeValues({ carType })}
            >
              <View style={styles.content}>
                <CarIllustration carType={carType} width={isWide ? 68 : 58} />
                <Text variant="caption" color={isSelected ? 'primary' : 'text'} style={styles.name}>
                  {carTypeLabels[carType]}
                </Text>
                <Text variant="detail" color="secondaryText">
                  {seats}
                </Text>
              </View>
            </ChoiceCard>
          );
        })}
      </Row>
      <Stepper
        label="Passengers"
        icon="people-outline"
        value={passengers}
        min={1}
        max={limits.maxPassengers}
        onChange={(count) =>
          changeValues({ passengers: count, carType: getFittingCarType(selectedCarType, count) })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: 6 },
  name: { marginTop: spacing.xs, letterSpacing: -0.2 },
});
