import { type Car, carSchema, type FleetCar, getFieldErrors, parsePlate } from '@farelane/domain';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useUser } from '../../hooks/useUser';
import { deleteFleetCar, writeFleetCar } from '../../services/fleetWrites';
import { CarIllustration } from '../illustrations/CarIllustration';
import { CarFields } from './CarFields';
import { FleetEntrySheet } from './FleetEntrySheet';
import { vehicleValuesSchema } from './vehicleValues';

const draftSchema = vehicleValuesSchema.pick({ carType: true, carModel: true, plate: true });
const BLANK_CAR: Car = { carType: 'sedan', carModel: '', plate: '' };

interface CarSheetProps {
  /** Null adds a car. */
  car: FleetCar | null;
  otherCars: FleetCar[];
  onClose: () => void;
}

export function CarSheet({ car, otherCars, onClose }: CarSheetProps) {
  const operatorId = useUser().id;
  const saveCar = useAction((client, values: Car) =>
    writeFleetCar(client, operatorId, carSchema.parse(values), car?.id),
  );
  const removeCar = useAction((client, id: string) => deleteFleetCar(client, operatorId, id));

  const form = useDraftForm({
    draftKey: `fleetCar:${car?.id ?? 'new'}`,
    draftSchema,
    initialValues: draftSchema.parse(car ?? BLANK_CAR),
    validate: (values) => {
      const errors = getFieldErrors(carSchema, values);
      const isDuplicate = otherCars.some(({ plate }) => plate === parsePlate(values.plate));
      return isDuplicate ? { ...errors, plate: 'This car is already in your fleet' } : errors;
    },
    onSubmit: async (values) => {
      const { isOk } = await saveCar.run(values);
      if (isOk) onClose();
      return isOk;
    },
  });

  return (
    <FleetEntrySheet
      noun="car"
      entry={car && { id: car.id, name: car.plate }}
      saveAction={saveCar}
      removeAction={removeCar}
      onSave={form.handleSubmit}
      onClose={onClose}
    >
      <View style={styles.illustration}>
        <CarIllustration carType={form.values.carType} width={160} />
      </View>
      <CarFields form={form} />
    </FleetEntrySheet>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center' } });
