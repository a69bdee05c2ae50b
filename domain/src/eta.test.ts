import fc from 'fast-check';

import { buildTrip } from '../../test/support/builders/documents';
import { KORAMANGALA, MYSORE_PALACE, SAMPLE_NOW as NOW } from '../../test/support/builders/samples';
import {
  doItinerariesOverlap,
  estimateArrival,
  estimateDurationMinutes,
  getExpectedEndAt,
  getTripTarget,
} from './eta';
import { getDistanceKm } from './geography';
import { DAY_MS, MINUTE_MS } from './time';
import type { Trip } from './trips';

/** The drive of 150 km: 20 km in the city, the rest on the highway. */
const LEG_MS = 192 * MINUTE_MS;

const trip = buildTrip({ status: 'inProgress' });
const roundTrip: Trip = { ...trip, tripType: 'round', distanceKm: 300, returnAt: NOW + DAY_MS };

describe('estimateDurationMinutes', () => {
  test.each([
    [0, 1],
    [20, 50],
    [75, 110],
  ])('of %i km is %i', (distanceKm, expectedMinutes) => {
    expect(estimateDurationMinutes(distanceKm)).toBe(expectedMinutes);
  });

  test('never falls as the distance grows', () => {
    const distances = fc.double({ min: 0, max: 3000, noNaN: true });
    fc.assert(
      fc.property(
        distances,
        distances,
        (km, extraKm) => estimateDurationMinutes(km + extraKm) >= estimateDurationMinutes(km),
      ),
      { seed: 1 },
    );
  });
});

describe('getTripTarget', () => {
  test.each([
    ['on the way to the rider', buildTrip({ status: 'enRoute' }), KORAMANGALA],
    ['on the outbound leg', trip, MYSORE_PALACE],
    ['on the return leg', { ...roundTrip, leg: 'return' } as const, KORAMANGALA],
    ['without contact details', { ...trip, contact: null }, trip.dropoff],
  ])('%s', (_title, currentTrip, expectedPlace) => {
    expect(getTripTarget(currentTrip)).toEqual(expectedPlace);
  });
});

describe('estimateArrival', () => {
  test("at the pickup, covers the trip's road distance", () => {
    expect(estimateArrival(trip, KORAMANGALA, NOW)).toEqual({
      remainingKm: expect.closeTo(150),
      remainingMinutes: 192,
      arrivalAt: NOW + LEG_MS,
    });
  });

  test('covers one leg of a round trip', () => {
    expect(estimateArrival(roundTrip, KORAMANGALA, NOW).remainingKm).toBeCloseTo(150);
  });

  test('at the destination, is a minute away', () => {
    expect(estimateArrival(trip, MYSORE_PALACE, NOW).arrivalAt).toBe(NOW + MINUTE_MS);
  });

  test("adds 30% to the straight line of the driver's approach", () => {
    const { remainingKm } = estimateArrival(buildTrip({ status: 'enRoute' }), MYSORE_PALACE, NOW);

    expect(remainingKm).toBeCloseTo(getDistanceKm(MYSORE_PALACE, KORAMANGALA) * 1.3);
  });
});

describe('getExpectedEndAt', () => {
  test('of a one-way trip follows the pickup by one leg', () => {
    expect(getExpectedEndAt(trip)).toBe(trip.pickupAt + LEG_MS);
  });

  test('of a round trip follows the return time by one leg', () => {
    expect(getExpectedEndAt(roundTrip)).toBe(NOW + DAY_MS + LEG_MS);
  });
});

test.each([
  [LEG_MS - 1, true],
  [LEG_MS, false],
  [1 - LEG_MS, true],
  [-LEG_MS, false],
])('doItinerariesOverlap for pickups %i ms apart is %s', (offsetMs, isOverlapping) => {
  expect(doItinerariesOverlap(trip, { ...trip, pickupAt: trip.pickupAt + offsetMs })).toBe(
    isOverlapping,
  );
});
