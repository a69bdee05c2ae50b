import { limits, vehicleInputSchema } from '@farelane/domain';
import { randomUUID } from 'expo-crypto';

import { useAction } from '../../hooks/useAction';
import { useFleet } from '../../hooks/useFleet';
import { useUser } from '../../hooks/useUser';
import { writeFleetCar, writeFleetDriver } from '../../services/fleetWrites';
import { useLastVehicleStore } from '../../store/lastVehicleStore';
import { showToast } from '../../store/toastStore';
import { toVehicleInput, type VehicleValues } from './vehicleValues';

/** Records sent vehicle values as the last used, and adds them to the fleet if they ask for it. */
export function useRememberVehicle(): (values: VehicleValues) => Promise<void> {
  const user = useUser();
  const fleet = useFleet().data;

  const saveVehicle = useAction(async (client, values: VehicleValues) => {
    const { driverName, driverPhone, ...car } = vehicleInputSchema.parse(toVehicleInput(values));
    useLastVehicleStore.setState({ plate: car.plate, driverName });
    if (!values.savesToFleet || !fleet) return;

    const { cars, drivers } = fleet;
    const driver = { id: randomUUID(), name: driverName, phone: driverPhone ?? user.phone };
    const isNewCar = !cars.some(({ plate }) => plate === car.plate);
    const isNewDriver = !drivers.some(
      ({ name, phone }) => name === driver.name && phone === driver.phone,
    );
    await Promise.all([
      isNewCar && cars.length < limits.maxFleetSize && writeFleetCar(client, user.id, car),
      isNewDriver &&
        drivers.length < limits.maxFleetSize &&
        writeFleetDriver(client, user.id, driver),
    ]);
  });

  return async (values) => {
    const { isOk } = await saveVehicle.run(values);
    if (isOk) return;
    showToast({
      tone: 'warning',
      title: 'Sent, but not saved to your fleet',
      detail: 'You can add the car and driver in Fleet.',
    });
  };
}
