import * as z from 'zod';

import { createRequiredTextSchema, type FieldErrors, phoneSchema, plateSchema } from './fields';

/** In order of size. */
export const carTypes = ['hatchback', 'sedan', 'suv', 'van'] as const;
export type CarType = (typeof carTypes)[number];
export const carTypeSchema = z.enum(carTypes, 'Choose a car type');

export const seatCountByCarType: Record<CarType, number> = {
  hatchback: 4,
  sedan: 4,
  suv: 6,
  van: 12,
};

export const carTypeLabels: Record<CarType, string> = {
  hatchback: 'Hatchback',
  sedan: 'Sedan',
  suv: 'SUV',
  van: 'Van',
};

export const isSameOrLargerCarType = (carType: CarType, minimum: CarType): boolean =>
  carTypes.indexOf(carType) >= carTypes.indexOf(minimum);

/** `preferred` if it seats everyone, otherwise the next car type that does. */
export function getFittingCarType(preferred: CarType, passengers: number): CarType {
  const fittingType = carTypes.find(
    (carType) =>
      isSameOrLargerCarType(carType, preferred) && seatCountByCarType[carType] >= passengers,
  );
  return fittingType ?? 'van';
}

/** Applies to a quote against its request, and to a change of car against the booked one. */
export function validateCarType(carType: CarType, minimum: CarType): FieldErrors {
  return isSameOrLargerCarType(carType, minimum)
    ? {}
    : { carType: `Choose a car of type ${carTypeLabels[minimum]} or larger` };
}

export const carSchema = z.strictObject({
  carType: carTypeSchema,
  carModel: createRequiredTextSchema('Enter the car model'),
  plate: plateSchema,
});
export type Car = z.output<typeof carSchema>;

export const driverSchema = z.strictObject({
  name: createRequiredTextSchema('Enter the driver’s name'),
  phone: phoneSchema,
});

/** A car with its driver, as quoted and booked. */
export interface Vehicle extends Car {
  driverName: string;
}

export const vehicleInputSchema = carSchema.extend({
  driverName: driverSchema.shape.name,
  /** Null means the operator's own number. */
  driverPhone: phoneSchema.nullable().default(null),
});

/** `users/{userId}/cars/{id}`; the id comes from the plate, so one car is saved once. */
export interface FleetCar extends Car {
  id: string;
}

export const getFleetCarId = (plate: string): string => plate.replace(/ /g, '');

/** `users/{userId}/drivers/{id}` */
export interface FleetDriver extends z.output<typeof driverSchema> {
  id: string;
}
