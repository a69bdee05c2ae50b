import { type Coordinates, getDistanceKm } from './geography';
import type { Place } from './places';
import { getLegCount, type Itinerary } from './requests';
import { type EpochMs, MINUTE_MS } from './time';
import type { Trip } from './trips';

const CITY_DISTANCE_KM = 20;
const CITY_SPEED_KMH = 24;
const HIGHWAY_SPEED_KMH = 55;
/** Road distance over straight-line distance on the driver's way to the pickup. */
const APPROACH_ROAD_RATIO = 1.3;

/** The first kilometres of any drive go at city speed, the rest at highway speed. */
export function estimateDurationMinutes(distanceKm: number): number {
  const cityKm = Math.min(distanceKm, CITY_DISTANCE_KM);
  const hours = cityKm / CITY_SPEED_KMH + (distanceKm - cityKm) / HIGHWAY_SPEED_KMH;
  return Math.max(1, Math.round(hours * 60));
}

const getLegDistanceKm = (itinerary: Itinerary): number =>
  itinerary.distanceKm / getLegCount(itinerary.tripType);

export const getExpectedEndAt = (itinerary: Itinerary): EpochMs =>
  (itinerary.returnAt ?? itinerary.pickupAt) +
  estimateDurationMinutes(getLegDistanceKm(itinerary)) * MINUTE_MS;

/** Whether one car or driver cannot serve both. */
export const doItinerariesOverlap = (first: Itinerary, second: Itinerary): boolean =>
  first.pickupAt < getExpectedEndAt(second) && second.pickupAt < getExpectedEndAt(first);

/** The place that the vehicle drives to next, exact when the trip has its contact details. */
export function getTripTarget(trip: Trip): Place {
  const { pickup, dropoff } = trip.contact ?? trip;
  return trip.status === 'inProgress' && trip.leg === 'outbound' ? dropoff : pickup;
}

export interface ArrivalEstimate {
  remainingKm: number;
  remainingMinutes: number;
  arrivalAt: EpochMs;
}

/** The one ETA formula of the app and the share page. */
export function estimateArrival(trip: Trip, position: Coordinates, now: EpochMs): ArrivalEstimate {
  const { pickup, dropoff } = trip.contact ?? trip;
  const roadRatio =
    trip.status === 'inProgress'
      ? Math.max(1, getLegDistanceKm(trip) / Math.max(1, getDistanceKm(pickup, dropoff)))
      : APPROACH_ROAD_RATIO;
  const remainingKm = getDistanceKm(position, getTripTarget(trip)) * roadRatio;
  const remainingMinutes = estimateDurationMinutes(remainingKm);
  return { remainingKm, remainingMinutes, arrivalAt: now + remainingMinutes * MINUTE_MS };
}
