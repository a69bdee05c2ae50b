import { buildTrip } from '../../test/support/builders/documents';
import { SAMPLE_NOW as NOW } from '../../test/support/builders/samples';
import { DAY_MS, HOUR_MS } from './time';
import type { Trip } from './trips';
import {
  activeTripStatuses,
  canRateTrip,
  canTransitionTrip,
  getPickupCodeEntry,
  getTripStage,
  isPositionStale,
  isShareLinkExpired,
  isTripTracked,
} from './tripState';

const completedTrip = buildTrip({ status: 'completed', endedAt: NOW });

test.each([
  ['awaitingPayment', ['confirmed', 'cancelled']],
  ['confirmed', ['enRoute', 'cancelled']],
  ['enRoute', ['inProgress', 'cancelled']],
  ['inProgress', ['completed', 'cancelled']],
  ['completed', []],
  ['cancelled', []],
] as const)('a trip moves from %s only to %j', (from, expectedStatuses) => {
  const statuses = [...activeTripStatuses, 'completed', 'cancelled'] as const;

  expect(statuses.filter((to) => canTransitionTrip(from, to))).toEqual(expectedStatuses);
});

describe.each<[Partial<Trip>, string, boolean]>([
  [{ status: 'awaitingPayment' }, 'awaitingPayment', false],
  [{ status: 'confirmed' }, 'scheduled', false],
  [{ status: 'enRoute' }, 'driverOnTheWay', true],
  [{ status: 'enRoute', arrivedAt: NOW }, 'driverArrived', true],
  [{ status: 'inProgress' }, 'outbound', true],
  [{ status: 'inProgress', leg: 'stay' }, 'stay', false],
  [{ status: 'inProgress', leg: 'return' }, 'return', true],
  [{ status: 'completed', leg: 'return' }, 'completed', false],
  [{ status: 'cancelled' }, 'cancelled', false],
])('a trip with %j', (changes, expectedStage, isTracked) => {
  test(`is at the stage ${expectedStage}`, () => {
    expect(getTripStage(buildTrip(changes))).toBe(expectedStage);
  });

  test(isTracked ? 'is tracked' : 'is not tracked', () => {
    expect(isTripTracked(buildTrip(changes))).toBe(isTracked);
  });
});

describe('getPickupCodeEntry', () => {
  const lockedTrip = buildTrip({ codeLockCount: 4, codeLockedUntil: NOW });

  test('counts the tries left', () => {
    expect(getPickupCodeEntry(buildTrip({ wrongCodeCount: 2 }), NOW)).toEqual({
      state: 'open',
      triesLeft: 1,
    });
  });

  test('is locked until the lock ends', () => {
    expect(getPickupCodeEntry(lockedTrip, NOW - 1)).toEqual({ state: 'locked', until: NOW });
  });

  test('opens when the fourth lock ends', () => {
    expect(getPickupCodeEntry(lockedTrip, NOW)).toEqual({ state: 'open', triesLeft: 3 });
  });

  test('needs a new code after the fifth lock', () => {
    expect(getPickupCodeEntry({ ...lockedTrip, codeLockCount: 5 }, NOW + DAY_MS)).toEqual({
      state: 'replacementRequired',
    });
  });
});

describe('canRateTrip', () => {
  test.each([
    [7 * DAY_MS, true],
    [7 * DAY_MS + 1, false],
  ])('%i ms after completion is %s', (elapsedMs, canRate) => {
    expect(canRateTrip(completedTrip, NOW + elapsedMs)).toBe(canRate);
  });

  test.each<Partial<Trip>>([{ ratingStars: 4 }, { status: 'cancelled' }])(
    'is false with %j',
    (changes) => {
      expect(canRateTrip({ ...completedTrip, ...changes }, NOW)).toBe(false);
    },
  );
});

describe('isShareLinkExpired', () => {
  test.each([
    [HOUR_MS - 1, false],
    [HOUR_MS, true],
  ])('%i ms after the end is %s', (elapsedMs, isExpired) => {
    expect(isShareLinkExpired(completedTrip, NOW + elapsedMs)).toBe(isExpired);
  });

  test('is false while the trip runs, however long', () => {
    expect(isShareLinkExpired(buildTrip({ status: 'inProgress' }), NOW + 30 * DAY_MS)).toBe(false);
  });
});

test.each([
  [45_000, false],
  [45_001, true],
])('isPositionStale at an age of %i ms is %s', (ageMs, isStale) => {
  expect(isPositionStale(NOW - ageMs, NOW)).toBe(isStale);
});
