import { KORAMANGALA, MYSORE_PALACE } from '../../test/support/builders/samples';
import { getArcPoints, getBearing, getDistanceKm, toCoordinates } from './geography';
import { toPublicPlace } from './places';

const origin = { lat: 0, lng: 0 };

test.each([
  [origin, 0],
  [{ lat: 1, lng: 0 }, 111.2],
  [{ lat: 0, lng: 180 }, 20_015.1],
])('getDistanceKm from the origin to %j is %d', (point, expectedKm) => {
  expect(getDistanceKm(origin, point)).toBeCloseTo(expectedKm, 1);
});

test.each([
  [{ lat: 1, lng: 0 }, 0],
  [{ lat: 0, lng: 1 }, 90],
  [{ lat: -1, lng: 0 }, 180],
  [{ lat: 0, lng: -1 }, 270],
])('getBearing from the origin to %j is %i', (point, expectedBearing) => {
  expect(getBearing(origin, point)).toBeCloseTo(expectedBearing);
});

test('getArcPoints starts and ends at the given points', () => {
  const points = getArcPoints(KORAMANGALA, MYSORE_PALACE);

  expect([points[0], points.at(-1)]).toEqual([KORAMANGALA, MYSORE_PALACE].map(toCoordinates));
});

test('toPublicPlace drops the address and rounds to about 1 km', () => {
  expect(toPublicPlace(KORAMANGALA)).toEqual({ label: 'Koramangala', lat: 12.94, lng: 77.62 });
});
