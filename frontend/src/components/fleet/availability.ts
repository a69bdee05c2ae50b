import {
  carTypes,
  doItinerariesOverlap,
  isSameOrLargerCarType,
  type Itinerary,
  type Trip,
} from '@farelane/domain';

import type { Fleet } from '../../hooks/useFleet';
import type { LastVehicle } from '../../store/lastVehicleStore';
import { toVehicleValues, type VehicleValues } from './vehicleValues';

/** The trips that run at the time of `itinerary`. When that is a trip, it is left out itself. */
export const listOverlappingTrips = (trips: Trip[], itinerary: Itinerary & { id: string }) =>
  trips.filter((trip) => trip.id !== itinerary.id && doItinerariesOverlap(trip, itinerary));

/** The last used candidate if it is free, otherwise the first free one, otherwise the first. */
function selectCandidate<Candidate>(
  candidates: Candidate[],
  isFree: (candidate: Candidate) => boolean,
  isLastUsed: (candidate: Candidate) => boolean,
): Candidate | undefined {
  const freeCandidates = candidates.filter(isFree);
  return freeCandidates.find(isLastUsed) ?? freeCandidates[0] ?? candidates[0];
}

/** The car and driver that a new quote starts with. The fields are blank where none is saved. */
export function preselectVehicle(
  { cars, drivers }: Fleet,
  { carType }: Itinerary,
  overlappingTrips: Trip[],
  lastVehicle: LastVehicle,
): VehicleValues {
  const busyVehicles = overlappingTrips.map((trip) => trip.vehicle);
  const fittingCars = cars
    .filter((car) => isSameOrLargerCarType(car.carType, carType))
    .sort((first, second) => carTypes.indexOf(first.carType) - carTypes.indexOf(second.carType));
  const car = selectCandidate(
    fittingCars,
    ({ plate }) => !busyVehicles.some((vehicle) => vehicle.plate === plate),
    ({ plate }) => plate === lastVehicle.plate,
  );
  const driver = selectCandidate(
    drivers,
    ({ name }) => !busyVehicles.some((vehicle) => vehicle.driverName === name),
    ({ name }) => name === lastVehicle.driverName,
  );
  return toVehicleValues({ carType, ...car, driverName: driver?.name }, driver?.phone);
}
