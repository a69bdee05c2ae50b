import * as z from 'zod';

import { amountSchema, createOptionalTextSchema, epochMsSchema, type FieldErrors } from './fields';
import { getDistanceKm } from './geography';
import { durations, limits } from './limits';
import type { MinorUnits } from './money';
import { type ExactPlace, exactPlaceSchema, formatRoute, type Place } from './places';
import { type EpochMs, formatDateTime, MINUTE_MS } from './time';
import { type Person, personSchema } from './users';
import { type CarType, carTypeSchema, seatCountByCarType } from './vehicles';

export const tripTypes = ['oneWay', 'round'] as const;
export type TripType = (typeof tripTypes)[number];
export const tripTypeLabels: Record<TripType, string> = { oneWay: 'One-way', round: 'Round trip' };

/** The facts that a request and its trip share. Places are rounded to about 1 km. */
export interface Itinerary {
  pickup: Place;
  dropoff: Place;
  pickupAt: EpochMs;
  tripType: TripType;
  returnAt: EpochMs | null;
  /** The type that the rider asked for. */
  carType: CarType;
  passengers: number;
  /** Both legs of a round trip. */
  distanceKm: number;
}

export function toItinerary(source: Itinerary): Itinerary {
  const { pickup, dropoff, pickupAt, tripType, returnAt, carType, passengers, distanceKm } = source;
  return { pickup, dropoff, pickupAt, tripType, returnAt, carType, passengers, distanceKm };
}

export const getLegCount = (tripType: TripType): number => (tripType === 'round' ? 2 : 1);

export type RequestStatus = 'open' | 'booked' | 'expired' | 'cancelled';

/** What a pending operator may see of an open request. */
export interface RequestPreview extends Itinerary {
  id: string;
  proposedPrice: MinorUnits;
  currency: string;
  status: RequestStatus;
  expiresAt: EpochMs;
  createdAt: EpochMs;
}

/** `requests/{id}` */
export interface TripRequest extends RequestPreview {
  riderId: string;
  note: string | null;
  /** `getPointCells` of the pickup, for the operators' feed. */
  pickupCells: string[];
  /** The latest trip, which stays set after a reopening; null if it never became one. */
  tripId: string | null;
  /** The request that this one posts again. */
  previousRequestId: string | null;
}

/** `requests/{id}/private/details`, read only by the rider. */
export interface RequestDetails {
  riderId: string;
  pickup: ExactPlace;
  dropoff: ExactPlace;
  passenger: Person | null;
}

export const declineReasons = ['priceTooLow', 'noCar', 'tooFar', 'other'] as const;
export type DeclineReason = (typeof declineReasons)[number];

/** `requests/{requestId}/declines/{operatorId}` */
export interface Decline {
  requestId: string;
  operatorId: string;
  reason: DeclineReason;
  createdAt: EpochMs;
}

const passengersMessage = `Choose between 1 and ${limits.maxPassengers} passengers`;

export const tripPlanSchema = z.strictObject({
  pickup: exactPlaceSchema,
  dropoff: exactPlaceSchema,
  pickupAt: epochMsSchema,
  tripType: z.enum(tripTypes),
  returnAt: epochMsSchema.nullable().default(null),
  carType: carTypeSchema,
  passengers: z
    .int(passengersMessage)
    .min(1, passengersMessage)
    .max(limits.maxPassengers, passengersMessage),
  proposedPrice: amountSchema,
  note: createOptionalTextSchema(),
  /** Set when the rider books for someone else. */
  passenger: personSchema.nullable().default(null),
});
export type TripPlan = z.output<typeof tripPlanSchema>;

type TripPlanFacts = Omit<Itinerary, 'distanceKm'>;

function getReturnAtError({ tripType, pickupAt, returnAt }: TripPlanFacts): string | undefined {
  if (tripType === 'oneWay')
    return returnAt === null ? undefined : 'A one-way trip has no return time';
  if (returnAt === null) return 'Choose a return time';
  if (returnAt <= pickupAt) return 'The return must be after the pickup';
  if (returnAt - pickupAt > durations.maxRoundTrip) return 'A round trip can last at most 30 days';
  return undefined;
}

export function getRouteError(route: Pick<Itinerary, 'pickup' | 'dropoff'>): string | undefined {
  return getDistanceKm(route.pickup, route.dropoff) < limits.minTripDistanceKm
    ? 'Pickup and drop-off must be at least 500 m apart'
    : undefined;
}

/** The rules that depend on the clock or on several fields. */
export function validateTripPlan(plan: TripPlanFacts, now: EpochMs): FieldErrors {
  const errors: FieldErrors = {};
  if (plan.pickupAt - now < durations.minPickupLead) {
    errors.pickupAt = 'Pickup must be at least 30 minutes from now';
  } else if (plan.pickupAt - now > durations.maxPickupLead) {
    errors.pickupAt = 'Pickup can be at most 90 days from now';
  }
  const returnAtError = getReturnAtError(plan);
  if (returnAtError) errors.returnAt = returnAtError;
  const routeError = getRouteError(plan);
  if (routeError) errors.dropoff = routeError;
  if (plan.passengers > seatCountByCarType[plan.carType]) {
    errors.carType = `Choose a car with at least ${plan.passengers} seats`;
  }
  return errors;
}

export const getRequestExpiresAt = (createdAt: EpochMs, pickupAt: EpochMs): EpochMs =>
  Math.min(createdAt + durations.requestLifetime, pickupAt - durations.minPickupLead);

/** The stored status lags the deadline by up to a minute; this one does not. */
export const getRequestStatus = (request: RequestPreview, now: EpochMs): RequestStatus =>
  request.status === 'open' && now >= request.expiresAt ? 'expired' : request.status;

const PICKUP_TIME_STEP_MS = 5 * MINUTE_MS;
const roundUpToPickupStep = (time: EpochMs): EpochMs =>
  Math.ceil(time / PICKUP_TIME_STEP_MS) * PICKUP_TIME_STEP_MS;

export const getDefaultPickupAt = (now: EpochMs): EpochMs =>
  roundUpToPickupStep(now + durations.defaultPickupLead);

/** The earliest pickup that leaves operators time to quote before the request expires. */
export const getEarliestQuotablePickupAt = (now: EpochMs): EpochMs =>
  roundUpToPickupStep(now + durations.minPickupLead + durations.minUsefulQuoteWindow);

/** The times of a request that is posted again. A round trip that moves keeps its length. */
export function getRebookingTimes(
  { pickupAt, returnAt }: Pick<Itinerary, 'pickupAt' | 'returnAt'>,
  now: EpochMs,
): Pick<Itinerary, 'pickupAt' | 'returnAt'> {
  const delayMs = Math.max(0, getEarliestQuotablePickupAt(now) - pickupAt);
  return { pickupAt: pickupAt + delayMs, returnAt: returnAt === null ? null : returnAt + delayMs };
}

/** "Koramangala to Mysore Palace, Sat 16 Jan, 7:30 AM" */
export const formatItinerary = (itinerary: Itinerary): string =>
  `${formatRoute(itinerary)}, ${formatDateTime(itinerary.pickupAt)}`;
