// Arranges what an operator sees. Tests share one database, so each feed gets an area of its own.
import { randomInt, randomUUID } from 'node:crypto';

import {
  type Car,
  type Coordinates,
  durations,
  getPointCells,
  HOUR_MS,
  type Place,
  type Trip,
  type TripRequest,
} from '@farelane/domain';

import { writeFleetCar, writeFleetDriver } from '../../../frontend/src/services/fleetWrites';
import { buildRequest, buildTrip } from '../builders/documents';
import { type Actor, createOperator } from './actors';
import { createBooking } from './bookings';
import { patchDocument, writeDocument } from './database';

interface AreaOperator extends Actor {
  /** The centre of the service area. */
  base: Place;
}

export const AMAZE: Car = { carType: 'sedan', carModel: 'Honda Amaze', plate: 'KA 01 AB 1234' };
export const DZIRE: Car = { carType: 'sedan', carModel: 'Maruti Dzire', plate: 'KA 05 MN 4821' };
export const INNOVA: Car = { carType: 'suv', carModel: 'Toyota Innova', plate: 'KA 03 HX 7702' };

/** Far from every real place that another test uses. */
const getRandomCentre = (): Coordinates => ({
  lat: -randomInt(5000) / 100,
  lng: randomInt(-17_000, 17_000) / 100,
});

export async function createAreaOperator(
  options: Parameters<typeof createOperator>[0] = {},
): Promise<AreaOperator> {
  const serviceCentre = options.serviceCentre ?? getRandomCentre();
  const operator = await createOperator({ ...options, serviceCentre });
  return { ...operator, base: { label: 'Koramangala', ...serviceCentre } };
}

export async function saveFleet(operator: Actor, cars: Car[], driverNames = ['Ravi']) {
  const { client, id } = operator;
  await Promise.all([
    ...cars.map((car) => writeFleetCar(client, id, car)),
    ...driverNames.map((name, index) =>
      writeFleetDriver(client, id, { id: `driver${index}`, name, phone: `+91910000007${index}` }),
    ),
  ]);
}

/** An open ₹2,800 sedan request from the operator's base, four hours from now. */
export async function writeOpenRequest(
  { base }: AreaOperator,
  overrides: Partial<TripRequest> = {},
): Promise<TripRequest> {
  const now = Date.now();
  const request = buildRequest({
    id: randomUUID(),
    riderId: randomUUID(),
    pickup: base,
    pickupAt: now + 4 * HOUR_MS,
    createdAt: now,
    expiresAt: now + durations.requestLifetime,
    ...overrides,
  });
  await writeDocument(`requests/${request.id}`, request);
  return request;
}

/** A real rider's request, which can be accepted or cancelled, moved to the operator's base. */
export async function createRiderRequest(operator: AreaOperator) {
  const booking = await createBooking('requested', { operator });
  await patchDocument(`requests/${booking.requestId}`, {
    pickup: operator.base,
    pickupCells: getPointCells(operator.base),
  });
  return booking;
}

/** A confirmed trip in `AMAZE`, four hours from now. */
export async function writeTrip(operator: Actor, overrides: Partial<Trip> = {}): Promise<Trip> {
  const trip = buildTrip({
    id: randomUUID(),
    riderId: randomUUID(),
    operatorId: operator.id,
    pickupAt: Date.now() + 4 * HOUR_MS,
    ...overrides,
  });
  await writeDocument(`trips/${trip.id}`, trip);
  return trip;
}
