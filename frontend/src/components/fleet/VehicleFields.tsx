import type { CarType, Itinerary } from '@farelane/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';
import { useFleet } from '../../hooks/useFleet';
import { FieldGroupTitle } from '../ui/FieldGroupTitle';
import { Stack } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CarChoice } from './CarChoice';
import { DriverChoice } from './DriverChoice';
import { OverlapWarning } from './OverlapWarning';
import { useOverlappingTrips } from './useOverlappingTrips';
import { VehicleRow } from './VehicleRow';
import {
  findFleetCar,
  findFleetDriver,
  validateVehicleValues,
  type VehicleForm,
  type VehicleValues,
} from './vehicleValues';

interface VehicleFieldsProps<Values> {
  /** Validates with `validateVehicleValues`, and calls `useRememberVehicle` after sending. */
  form: VehicleForm<Values>;
  /** The request or trip that the car is for. */
  itinerary: Itinerary & { id: string };
  minimumCarType: CarType;
  /** Shows valid initial values as one row with a Change button. */
  isCollapsible?: boolean;
}

/** A car and a driver, each chosen from the fleet or typed. */
export function VehicleFields<Values extends VehicleValues>({
  form,
  itinerary,
  minimumCarType,
  isCollapsible = false,
}: VehicleFieldsProps<Values>) {
  const { values } = form;
  const { cars, drivers } = useFleet().data ?? { cars: [], drivers: [] };
  const overlappingTrips = useOverlappingTrips(itinerary);
  const [isCollapsed, setIsCollapsed] = useState(
    () => isCollapsible && Object.keys(validateVehicleValues(values, minimumCarType)).length === 0,
  );
  const overlapWarning = <OverlapWarning plate={values.plate} itinerary={itinerary} />;

  if (isCollapsed) {
    const changeButton = (
      <Touchable
        label="Change car or driver"
        onPress={() => setIsCollapsed(false)}
        style={styles.changeButton}
      >
        <Text variant="label" color="primary">
          Change
        </Text>
      </Touchable>
    );
    return (
      <Stack gap="sm">
        <FieldGroupTitle title="Car and driver" />
        <VehicleRow vehicle={values} trailing={changeButton} />
        {overlapWarning}
      </Stack>
    );
  }

  const isInFleet = findFleetCar(cars, values) && findFleetDriver(drivers, values);
  return (
    <Stack>
      <FieldGroupTitle title="Car" />
      <CarChoice
        form={form}
        cars={cars}
        minimumCarType={minimumCarType}
        overlappingTrips={overlappingTrips}
      />
      {overlapWarning}
      <FieldGroupTitle title="Driver" />
      <DriverChoice form={form} drivers={drivers} overlappingTrips={overlappingTrips} />
      {!isInFleet && (
        <SwitchRow
          title="Save to my fleet"
          detail="Filled in for you next time"
          value={values.savesToFleet}
          onChange={(savesToFleet) => void form.setValues({ ...values, savesToFleet })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  changeButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
