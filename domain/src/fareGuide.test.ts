import fc from 'fast-check';

import { buildRequest } from '../../test/support/builders/documents';
import { getBillableKm, getFareGuide } from './fareGuide';
import { amountSchema } from './fields';
import { DAY_MS, getStartOfDay } from './time';
import { carTypes } from './vehicles';

const request = buildRequest({ carType: 'sedan', distanceKm: 150 });
const midnight = getStartOfDay(request.pickupAt) + DAY_MS;

const buildRoundTrip = (returnAt: number, distanceKm = 300) =>
  buildRequest({ tripType: 'round', returnAt, distanceKm });

describe('getFareGuide', () => {
  test('suggests the base fare plus the distance for a one-way trip', () => {
    expect(getFareGuide(request)).toEqual({ low: 2500_00, suggested: 2800_00, high: 3200_00 });
  });

  test('uses the lower rate for a round trip', () => {
    expect(getFareGuide(buildRoundTrip(midnight - 1, 350)).suggested).toBe(250_00 + 350 * 13_00);
  });

  test("adds the driver's allowance for a night away", () => {
    expect(getFareGuide(buildRoundTrip(midnight, 450)).suggested).toBe(
      250_00 + 450 * 13_00 + 400_00,
    );
  });

  test('gives valid prices in order for any trip', () => {
    const trips = fc.record({
      carType: fc.constantFrom(...carTypes),
      distanceKm: fc.double({ min: 0.5, max: 40_000, noNaN: true }),
    });
    fc.assert(
      fc.property(trips, (changes) => {
        const { low, suggested, high } = getFareGuide({ ...request, ...changes });
        const isValid = (amount: number) => amountSchema.safeParse(amount).success;
        return low <= suggested && suggested <= high && [low, suggested, high].every(isValid);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['a same-day return', buildRoundTrip(midnight - 1), 300],
  ['a night away on a short route', buildRoundTrip(midnight), 400],
  ['a night away on a long route', buildRoundTrip(midnight, 600.2), 601],
])('getBillableKm of %s', (_title, facts, expectedKm) => {
  expect(getBillableKm(facts)).toBe(expectedKm);
});
