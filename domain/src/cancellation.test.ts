import { buildTrip } from '../../test/support/builders/documents';
import {
  type CancellationCause,
  type CancellationRule,
  getCancellationRefund,
  getCancellationTerms,
  getLateRefundAmount,
  isOperatorAtFault,
} from './cancellation';
import { HOUR_MS, MINUTE_MS } from './time';
import type { Trip } from './trips';

const FULL = 2900_00;
const LATE = 1450_00;

const confirmedTrip = buildTrip({ fare: FULL, lateRefundPercent: 50 });
const { pickupAt } = confirmedTrip;
const unpaidTrip = buildTrip({ status: 'awaitingPayment', paymentRef: null });
const arrivedTrip = buildTrip({ status: 'enRoute', arrivedAt: pickupAt, arrivalDistanceKm: 3 });
const distantArrivalTrip = { ...arrivedTrip, arrivalDistanceKm: 3.01 };
const changedCarTrip = buildTrip({ vehicleChangedAt: pickupAt - HOUR_MS });
const confirmedCar = { vehicleConfirmedAt: pickupAt };

/** `offsetMs` is relative to the pickup time. */
type Row = [title: string, trip: Trip, offsetMs: number, rule?: CancellationRule, refund?: number];

// prettier-ignore
const rowsByCause: Record<CancellationCause, Row[]> = {
  changeOfPlans: [
    ['before paying', unpaidTrip, -HOUR_MS, 'beforePayment', 0],
    ['more than 2 hours before pickup', confirmedTrip, -2 * HOUR_MS - 1, 'early', FULL],
    ['exactly 2 hours before pickup', confirmedTrip, -2 * HOUR_MS, 'late', LATE],
    ['with the driver under 15 minutes late', confirmedTrip, 15 * MINUTE_MS - 1, 'late', LATE],
    ['with the driver 15 minutes late', confirmedTrip, 15 * MINUTE_MS, 'driverLate', FULL],
    ['after an arrival within 3 km', arrivedTrip, 15 * MINUTE_MS, 'late', LATE],
    ['after an arrival from over 3 km', distantArrivalTrip, 15 * MINUTE_MS, 'driverLate', FULL],
    ['after a change of car', changedCarTrip, 0, 'vehicleChanged', FULL],
    ['after confirming the changed car', { ...changedCarTrip, ...confirmedCar }, 0, 'late', LATE],
  ],
  wrongVehicle: [
    ['before paying', unpaidTrip, 0],
    ['before the arrival', confirmedTrip, 0],
    ['after the arrival', arrivedTrip, 0, 'wrongVehicle', LATE],
    ['when a plain cancellation refunds more', distantArrivalTrip, HOUR_MS, 'driverLate', FULL],
    ['after confirming the car', { ...arrivedTrip, ...confirmedCar }, 0],
  ],
  operatorUnavailable: [
    ['before payment', unpaidTrip, 0, 'operatorCancelled', 0],
    ['after payment', arrivedTrip, 0, 'operatorCancelled', FULL],
  ],
  riderAbsent: [
    ['without an arrival', confirmedTrip, HOUR_MS],
    ['after an arrival from over 3 km', distantArrivalTrip, HOUR_MS],
    ['under 30 minutes after pickup time', { ...arrivedTrip, arrivedAt: pickupAt - HOUR_MS }, 30 * MINUTE_MS - 1],
    ['under 30 minutes after a late arrival', { ...arrivedTrip, arrivedAt: pickupAt + 1 }, 30 * MINUTE_MS],
    ['30 minutes after both', arrivedTrip, 30 * MINUTE_MS, 'riderAbsent', LATE],
  ],
};

describe.each(Object.entries(rowsByCause))('getCancellationTerms for %s', (cause, rows) => {
  for (const [title, trip, offsetMs, rule, refundAmount] of rows) {
    test(`${title}: ${rule ?? 'not allowed'}`, () => {
      expect(getCancellationTerms(trip, cause, pickupAt + offsetMs)).toEqual(
        rule ? { rule, refundAmount } : null,
      );
    });
  }

  test.each(['inProgress', 'completed', 'cancelled'] as const)('once %s: not allowed', (status) => {
    expect(getCancellationTerms({ ...arrivedTrip, status }, cause, pickupAt + HOUR_MS)).toBeNull();
  });
});

describe('getCancellationRefund', () => {
  test.each(['pickupTimeout', 'operatorSuspended'] as const)('is the fare for %s', (rule) => {
    expect(getCancellationRefund(confirmedTrip, rule)).toBe(FULL);
  });

  test("follows the trip's late refund percentage", () => {
    expect(getCancellationRefund(buildTrip({ lateRefundPercent: 25 }), 'late')).toBe(725_00);
  });

  test('never takes the refunds of a trip past its fare', () => {
    expect(getCancellationRefund(buildTrip({ refundAmount: 2000_00 }), 'early')).toBe(900_00);
  });
});

test("getLateRefundAmount rounds in the rider's favour", () => {
  expect(getLateRefundAmount(101, 25)).toBe(26);
});

test.each<[CancellationRule, string, boolean, Trip]>([
  ['operatorCancelled', 'a paid trip', true, confirmedTrip],
  ['operatorCancelled', 'an unpaid trip', false, unpaidTrip],
  ['driverLate', 'a paid trip', true, confirmedTrip],
  ['pickupTimeout', 'a trip without an arrival', true, confirmedTrip],
  ['pickupTimeout', 'a trip with an arrival', false, arrivedTrip],
  ['riderAbsent', 'a trip with an arrival', false, arrivedTrip],
  ['late', 'a paid trip', false, confirmedTrip],
])('isOperatorAtFault for %s of %s is %s', (rule, _title, isAtFault, trip) => {
  expect(isOperatorAtFault(trip, rule)).toBe(isAtFault);
});
