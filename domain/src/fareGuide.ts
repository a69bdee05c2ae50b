import { limits } from './limits';
import { type MinorUnits, roundToPriceStep } from './money';
import { region } from './region';
import type { Itinerary } from './requests';
import { countCalendarDaysBetween } from './time';

export interface FareGuide {
  low: MinorUnits;
  suggested: MinorUnits;
  high: MinorUnits;
}

type FareFacts = Pick<Itinerary, 'distanceKm' | 'carType' | 'tripType' | 'pickupAt' | 'returnAt'>;

const LOW_RATIO = 0.9;
const HIGH_RATIO = 1.15;

const countNightsAway = ({ pickupAt, returnAt }: FareFacts): number =>
  returnAt === null ? 0 : Math.max(0, countCalendarDaysBetween(pickupAt, returnAt));

/** The distance that a fare covers: the route, or the daily minimum of a trip with nights away. */
export function getBillableKm(facts: FareFacts): number {
  const nightCount = countNightsAway(facts);
  const minimumKm = nightCount === 0 ? 0 : (nightCount + 1) * region.minBillableKmPerDay;
  return Math.ceil(Math.max(facts.distanceKm, minimumKm));
}

export function getFareGuide(facts: FareFacts): FareGuide {
  const rates = region.fareRates[facts.carType];
  const ratePerKm = facts.tripType === 'round' ? rates.roundTripPerKm : rates.oneWayPerKm;
  const fare =
    rates.baseFare +
    getBillableKm(facts) * ratePerKm +
    countNightsAway(facts) * region.driverAllowancePerNight;
  const scaleFare = (ratio: number): MinorUnits =>
    Math.min(limits.maxAmount, roundToPriceStep(fare * ratio));
  return { low: scaleFare(LOW_RATIO), suggested: scaleFare(1), high: scaleFare(HIGH_RATIO) };
}
