import fc from 'fast-check';

import { buildRequest } from '../../test/support/builders/documents';
import { buildRequestInput } from '../../test/support/builders/inputs';
import { SAMPLE_NOW as NOW } from '../../test/support/builders/samples';
import { getFieldErrors } from './fields';
import {
  getDefaultPickupAt,
  getEarliestQuotablePickupAt,
  getRebookingTimes,
  getRequestExpiresAt,
  getRequestStatus,
  type Itinerary,
  tripPlanSchema,
  validateTripPlan,
} from './requests';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const request = buildRequest();
const { pickup, pickupAt } = request;

const getPlaceNorthOfPickup = (metres: number) => ({
  ...pickup,
  lat: pickup.lat + metres / 111_195,
});

describe('validateTripPlan', () => {
  test.each<[string, Partial<Itinerary>]>([
    ['a pickup exactly 30 minutes ahead', { pickupAt: NOW + 30 * MINUTE_MS }],
    ['a pickup exactly 90 days ahead', { pickupAt: NOW + 90 * DAY_MS }],
    ['a return just after the pickup', { tripType: 'round', returnAt: pickupAt + 1 }],
    ['a round trip of 30 days', { tripType: 'round', returnAt: pickupAt + 30 * DAY_MS }],
    ['a drop-off 501 m away', { dropoff: getPlaceNorthOfPickup(501) }],
    ['4 passengers in a sedan', { passengers: 4 }],
    ['6 passengers in an SUV', { carType: 'suv', passengers: 6 }],
    ['12 passengers in a van', { carType: 'van', passengers: 12 }],
  ])('accepts %s', (_title, changes) => {
    expect(validateTripPlan({ ...request, ...changes }, NOW)).toEqual({});
  });

  test.each<[string, Partial<Itinerary>, string]>([
    ['a pickup under 30 minutes ahead', { pickupAt: NOW + 30 * MINUTE_MS - 1 }, 'pickupAt'],
    ['a pickup over 90 days ahead', { pickupAt: NOW + 90 * DAY_MS + 1 }, 'pickupAt'],
    ['a one-way trip with a return', { returnAt: pickupAt + DAY_MS }, 'returnAt'],
    ['a round trip without a return', { tripType: 'round' }, 'returnAt'],
    ['a return at the pickup time', { tripType: 'round', returnAt: pickupAt }, 'returnAt'],
    ['over 30 days away', { tripType: 'round', returnAt: pickupAt + 30 * DAY_MS + 1 }, 'returnAt'],
    ['a drop-off 499 m away', { dropoff: getPlaceNorthOfPickup(499) }, 'dropoff'],
    ['5 passengers in a sedan', { passengers: 5 }, 'carType'],
    ['7 passengers in an SUV', { carType: 'suv', passengers: 7 }, 'carType'],
  ])('refuses %s', (_title, changes, expectedField) => {
    expect(Object.keys(validateTripPlan({ ...request, ...changes }, NOW))).toEqual([expectedField]);
  });
});

test.each([
  [0, ['passengers']],
  [1, []],
  [12, []],
  [13, ['passengers']],
])('tripPlanSchema with %i passengers has errors in %j', (passengers, expectedFields) => {
  const { requestId, ...plan } = buildRequestInput(NOW, { passengers });

  expect(Object.keys(getFieldErrors(tripPlanSchema, plan))).toEqual(expectedFields);
});

describe('expiry', () => {
  test('is 2 hours after creation for a distant pickup', () => {
    expect(getRequestExpiresAt(NOW, NOW + DAY_MS)).toBe(NOW + 2 * HOUR_MS);
  });

  test('is 30 minutes before a near pickup', () => {
    expect(getRequestExpiresAt(NOW, NOW + 2 * HOUR_MS)).toBe(NOW + 90 * MINUTE_MS);
  });

  test('leaves a request open until its deadline', () => {
    expect(getRequestStatus(request, request.expiresAt - 1)).toBe('open');
  });

  test('shows at the deadline, before the server records it', () => {
    expect(getRequestStatus(request, request.expiresAt)).toBe('expired');
  });

  test('does not affect a booked request', () => {
    expect(getRequestStatus({ ...request, status: 'booked' }, request.expiresAt)).toBe('booked');
  });
});

describe('suggested times', () => {
  test('the default pickup is an hour ahead, rounded up to 5 minutes', () => {
    expect(getDefaultPickupAt(NOW + 1)).toBe(NOW + 65 * MINUTE_MS);
  });

  test('the earliest quotable pickup always leaves 10 minutes to quote', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: NOW, max: NOW + DAY_MS }),
        (now) => getRequestExpiresAt(now, getEarliestQuotablePickupAt(now)) - now >= 10 * MINUTE_MS,
      ),
      { seed: 1 },
    );
  });

  test('rebooking keeps a pickup that is still far enough ahead', () => {
    expect(getRebookingTimes(request, NOW)).toEqual({ pickupAt, returnAt: null });
  });

  test('rebooking moves a past round trip and keeps its length', () => {
    const times = { pickupAt: NOW - DAY_MS, returnAt: NOW };

    expect(getRebookingTimes(times, NOW)).toEqual({
      pickupAt: NOW + 40 * MINUTE_MS,
      returnAt: NOW + 40 * MINUTE_MS + DAY_MS,
    });
  });
});
