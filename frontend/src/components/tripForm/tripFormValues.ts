import {
  carTypes,
  durations,
  type EpochMs,
  type FieldErrors,
  formatAmountDigits,
  getAmountError,
  getDefaultPickupAt,
  getEarliestQuotablePickupAt,
  getFieldErrors,
  type MinorUnits,
  parseAmount,
  type Person,
  formatPhone,
  type Trip,
  tripPlanSchema,
  type TripRequest,
  tripTypes,
  validateTripPlan,
} from '@farelane/domain';
import { z } from 'zod';

import { toExactPlace } from '../../store/placeChoice';
import type { PlannedRoute } from '../../store/tripDraftStore';

export const tripFormSchema = z.object({
  tripType: z.enum(tripTypes),
  pickupAt: z.int(),
  /** Kept while the trip is one-way, so that switching back restores it. */
  returnAt: z.int().nullable(),
  /** Whether the form replaced a stored pickup time that had become too early. */
  isPickupMoved: z.boolean(),
  carType: z.enum(carTypes),
  passengers: z.int(),
  priceText: z.string(),
  /** The route that `priceText` was set for. On any other, the price follows the fare guide. */
  pricedRouteKey: z.string().nullable(),
  note: z.string(),
  isForSomeoneElse: z.boolean(),
  passengerName: z.string(),
  passengerPhone: z.string(),
});
export type TripFormValues = z.infer<typeof tripFormSchema>;

export const getRouteKey = ({ pickup, dropoff }: PlannedRoute): string =>
  JSON.stringify([pickup.label, dropoff.label]);

export function getDefaultValues(now: EpochMs): TripFormValues {
  return {
    tripType: 'oneWay',
    pickupAt: getDefaultPickupAt(now),
    returnAt: null,
    isPickupMoved: false,
    carType: 'sedan',
    passengers: 1,
    priceText: '',
    pricedRouteKey: null,
    note: '',
    isForSomeoneElse: false,
    passengerName: '',
    passengerPhone: '',
  };
}

/** A round trip that moves keeps its length. */
export function movePickup(values: TripFormValues, pickupAt: EpochMs): TripFormValues {
  const returnAt = values.returnAt === null ? null : values.returnAt + pickupAt - values.pickupAt;
  return { ...values, pickupAt, returnAt, isPickupMoved: false };
}

export function refreshStalePickup(values: TripFormValues, now: EpochMs): TripFormValues {
  return values.pickupAt - now < durations.minPickupLead
    ? { ...movePickup(values, getDefaultPickupAt(now)), isPickupMoved: true }
    : values;
}

/** The form of an earlier trip or request. Its time and note stay only if that journey is still ahead. */
export function getRepeatValues(
  source: Trip | TripRequest,
  { route, passenger }: { route: PlannedRoute; passenger: Person | null },
  now: EpochMs,
): TripFormValues {
  const { tripType, pickupAt, returnAt, carType, passengers } = source;
  const price: MinorUnits = 'fare' in source ? source.fare : source.proposedPrice;
  const values: TripFormValues = {
    ...getDefaultValues(now),
    tripType,
    pickupAt,
    returnAt,
    carType,
    passengers,
    priceText: formatAmountDigits(price),
    pricedRouteKey: getRouteKey(route),
    isForSomeoneElse: passenger !== null,
    passengerName: passenger?.name ?? '',
    passengerPhone: passenger ? formatPhone(passenger.phone) : '',
  };
  const isAhead = source.status !== 'completed' && pickupAt >= getEarliestQuotablePickupAt(now);
  return isAhead
    ? { ...values, note: source.note ?? '' }
    : movePickup(values, getDefaultPickupAt(now));
}

export const getReturnAt = (values: TripFormValues): EpochMs | null =>
  values.tripType === 'round' ? values.returnAt : null;

/** `priceText` is the price on screen, typed or from the fare guide. */
export function toTripPlanInput(values: TripFormValues, route: PlannedRoute, priceText: string) {
  const { pickupAt, tripType, carType, passengers, note } = values;
  return {
    pickup: toExactPlace(route.pickup),
    dropoff: toExactPlace(route.dropoff),
    pickupAt,
    tripType,
    returnAt: getReturnAt(values),
    carType,
    passengers,
    proposedPrice: parseAmount(priceText) ?? 0,
    note,
    passenger: values.isForSomeoneElse
      ? { name: values.passengerName, phone: values.passengerPhone }
      : null,
  };
}
type TripPlanInput = ReturnType<typeof toTripPlanInput>;

const formFieldByPlanPath: Record<string, string> = {
  proposedPrice: 'priceText',
  'pickup.address': 'pickupAddress',
  'dropoff.address': 'dropoffAddress',
  'passenger.name': 'passengerName',
  'passenger.phone': 'passengerPhone',
};

/** Renames the errors of a trip plan, the server's too, after the form's fields. */
export const toFormErrors = (planErrors: FieldErrors): FieldErrors =>
  Object.fromEntries(
    Object.entries(planErrors).map(([path, error]) => [formFieldByPlanPath[path] ?? path, error]),
  );

export function validateTripForm(
  plan: TripPlanInput,
  priceText: string,
  now: EpochMs,
): FieldErrors {
  const priceError = getAmountError(priceText);
  return toFormErrors({
    ...getFieldErrors(tripPlanSchema, plan),
    ...validateTripPlan(plan, now),
    ...(priceError && { proposedPrice: priceError }),
  });
}
