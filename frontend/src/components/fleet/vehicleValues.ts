import {
  type CarType,
  carTypeSchema,
  type FieldErrors,
  type FleetCar,
  type FleetDriver,
  formatPhone,
  getFieldErrors,
  parsePhone,
  parsePlate,
  validateCarType,
  type Vehicle,
  vehicleInputSchema,
} from '@farelane/domain';
import type { FormikProps } from 'formik';
import { z } from 'zod';

/** The fields of `VehicleFields`, as typed. A form extends it with its own fields. */
export const vehicleValuesSchema = z.object({
  carType: carTypeSchema,
  carModel: z.string(),
  plate: z.string(),
  driverName: z.string(),
  driverPhone: z.string(),
  savesToFleet: z.boolean(),
});
export type VehicleValues = z.infer<typeof vehicleValuesSchema>;

export type VehicleForm<Values> = Pick<
  FormikProps<Values>,
  'values' | 'setValues' | 'getFieldMeta' | 'getFieldHelpers' | 'submitCount'
>;

export function toVehicleValues(
  { carType, carModel = '', plate = '', driverName = '' }: Partial<Vehicle> & { carType: CarType },
  driverPhone = '',
): VehicleValues {
  return {
    carType,
    carModel,
    plate,
    driverName,
    driverPhone: formatPhone(driverPhone),
    savesToFleet: true,
  };
}

/** The vehicle fields of `sendQuote` and `changeVehicle`. */
export function toVehicleInput({ carType, carModel, plate, ...driver }: VehicleValues) {
  const driverPhone = driver.driverPhone.trim() || null;
  return { carType, carModel, plate, driverName: driver.driverName, driverPhone };
}

export const validateVehicleValues = (values: VehicleValues, minimum: CarType): FieldErrors => ({
  ...getFieldErrors(vehicleInputSchema, toVehicleInput(values)),
  ...validateCarType(values.carType, minimum),
});

export const findFleetCar = (cars: FleetCar[], values: VehicleValues) =>
  cars.find(
    (car) =>
      car.plate === parsePlate(values.plate) &&
      car.carType === values.carType &&
      car.carModel === values.carModel.trim(),
  );

export const findFleetDriver = (drivers: FleetDriver[], values: VehicleValues) =>
  drivers.find(
    ({ name, phone }) =>
      name === values.driverName.trim() && phone === parsePhone(values.driverPhone),
  );
