import fc from 'fast-check';

import { buildRequest, buildTrip } from '../../test/support/builders/documents';
import { BENGALURU_CENTRE } from '../../test/support/builders/samples';
import { getExpectedEndAt } from './eta';
import type { Coordinates } from './geography';
import { limits } from './limits';
import type { TripRequest } from './requests';
import { getPointCells, getServiceCells, isInServiceArea, isReturnLegMatch } from './serviceArea';
import { DAY_MS, HOUR_MS } from './time';
import type { Trip } from './trips';

const RADIANS_PER_DEGREE = Math.PI / 180;
const homeArea = { serviceCentre: BENGALURU_CENTRE, serviceRadiusKm: 50 };

/** The point `distanceKm` along a great circle from `origin`. */
function movePoint(origin: Coordinates, distanceKm: number, bearingDegrees = 0): Coordinates {
  const { sin, cos, asin, atan2 } = Math;
  const angle = distanceKm / 6371;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const lat = asin(sin(originLat) * cos(angle) + cos(originLat) * sin(angle) * cos(bearing));
  const lngDelta = atan2(
    sin(bearing) * sin(angle) * cos(originLat),
    cos(angle) - sin(originLat) * sin(lat),
  );
  return { lat: lat / RADIANS_PER_DEGREE, lng: origin.lng + lngDelta / RADIANS_PER_DEGREE };
}

// `fc.double` clusters near its bounds, so degrees come from integers.
const createDegrees = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

const createAreas = (lat: fc.Arbitrary<number>, lng: fc.Arbitrary<number>) =>
  fc.record({
    serviceCentre: fc.record({ lat, lng }),
    serviceRadiusKm: fc.integer({ min: limits.minServiceRadiusKm, max: limits.maxServiceRadiusKm }),
  });

describe('getServiceCells', () => {
  test('covers every point of an area in the region, up to its edge', () => {
    const areas = createAreas(createDegrees(6, 37), createDegrees(68, 98));
    const radiusPercents = fc.oneof(fc.constant(100), fc.nat(100));
    fc.assert(
      fc.property(areas, radiusPercents, fc.nat(359), (area, radiusPercent, bearing) => {
        const distanceKm = (area.serviceRadiusKm * radiusPercent) / 100;
        const pointCells = getPointCells(movePoint(area.serviceCentre, distanceKm, bearing));
        return getServiceCells(area).some((cell) => pointCells.includes(cell));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('returns 1 to 30 cells for any valid area', () => {
    fc.assert(
      fc.property(createAreas(createDegrees(-80, 80), createDegrees(-180, 180)), (area) => {
        const cellCount = getServiceCells(area).length;
        return cellCount >= 1 && cellCount <= 30;
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('uses cells of about 39 km for the default radius', () => {
    expect(new Set(getServiceCells(homeArea).map((cell) => cell.length))).toEqual(new Set([4]));
  });
});

test.each([
  [49.99, true],
  [50.01, false],
])('isInServiceArea at %d km of 50 is %s', (distanceKm, isInside) => {
  expect(isInServiceArea(movePoint(BENGALURU_CENTRE, distanceKm), homeArea)).toBe(isInside);
});

describe('isReturnLegMatch', () => {
  const trip = buildTrip();
  const endAt = getExpectedEndAt(trip);
  const request = buildRequest({ pickup: trip.dropoff, dropoff: trip.pickup, pickupAt: endAt });
  const getPlaceNear = (origin: Coordinates, distanceKm: number) => ({
    label: 'Nearby',
    ...movePoint(origin, distanceKm),
  });

  test.each<[string, Partial<TripRequest>]>([
    ['at the expected end', {}],
    ['a day after it', { pickupAt: endAt + DAY_MS }],
    ['from 29 km away', { pickup: getPlaceNear(trip.dropoff, 29) }],
    ['for a smaller car', { carType: 'hatchback' }],
  ])('matches a request %s', (_title, changes) => {
    expect(isReturnLegMatch({ ...request, ...changes }, trip, homeArea)).toBe(true);
  });

  test.each<[string, Partial<TripRequest>]>([
    ['before the expected end', { pickupAt: endAt - 1 }],
    ['over a day after it', { pickupAt: endAt + DAY_MS + 1 }],
    ['from 31 km away', { pickup: getPlaceNear(trip.dropoff, 31) }],
    ['that ends outside the home area', { dropoff: getPlaceNear(BENGALURU_CENTRE, 51) }],
    ['for a larger car', { carType: 'suv' }],
    ['for a round trip', { tripType: 'round' }],
  ])('does not match a request %s', (_title, changes) => {
    expect(isReturnLegMatch({ ...request, ...changes }, trip, homeArea)).toBe(false);
  });

  test.each<[string, Partial<Trip>]>([
    ['is unpaid', { status: 'awaitingPayment', paymentStatus: 'unpaid', paymentRef: null }],
    ['was cancelled', { status: 'cancelled', endedAt: endAt }],
    ['is a round trip', { tripType: 'round' }],
  ])('does not match when the trip %s', (_title, changes) => {
    expect(isReturnLegMatch(request, { ...trip, ...changes }, homeArea)).toBe(false);
  });

  test('does not match when the trip ends inside the home area', () => {
    expect(isReturnLegMatch(request, trip, { ...homeArea, serviceRadiusKm: 200 })).toBe(false);
  });

  test('counts from the actual end of a completed trip', () => {
    const completedTrip = buildTrip({ status: 'completed', endedAt: endAt - HOUR_MS });

    expect(isReturnLegMatch({ ...request, pickupAt: endAt - 1 }, completedTrip, homeArea)).toBe(
      true,
    );
  });

  test('still matches after a partial refund of the trip', () => {
    const refundedTrip = buildTrip({ paymentStatus: 'refunded', refundAmount: 200_00 });

    expect(isReturnLegMatch(request, refundedTrip, homeArea)).toBe(true);
  });
});
