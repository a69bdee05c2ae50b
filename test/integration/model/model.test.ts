import * as logger from 'firebase-functions/logger';

import { commandNames } from '../../support/commands/commandSamples';
import { type ModelTestReport, runModelTest } from '../../support/model/runModelTest';

jest.mock('firebase-functions/logger');

const STEP_COUNT = 500;
const SEED = 1;
const TIMEOUT_MS = 300_000;

describe(`${STEP_COUNT} random steps`, () => {
  let report: ModelTestReport;

  beforeAll(async () => {
    report = await runModelTest(STEP_COUNT, SEED);
  }, TIMEOUT_MS);

  it('keep every invariant', () => {
    expect(report.stepCount).toBe(STEP_COUNT);
  });

  it('cause no failure in deferred work', () => {
    expect(logger.error).not.toHaveBeenCalled();
  });

  it('include every command', () => {
    expect(Object.keys(report.outcomeCounts)).toEqual(expect.arrayContaining(commandNames));
  });

  it.each([
    ['payTrip', 'succeeded'],
    ['payTrip', 'paymentDeclined'],
    ['payTrip', 'paymentTimedOut'],
    ['cancelTripAsRider', 'succeeded'],
    ['endTrip', 'succeeded'],
    ['rateTrip', 'succeeded'],
    ['resolveReport', 'succeeded'],
    ['deleteAccount', 'succeeded'],
  ])('reach %s with the outcome %s', (commandName, outcome) => {
    expect(report.outcomeCounts[commandName][outcome]).toBeGreaterThan(0);
  });

  it('reach a paid refund', () => {
    const trips = report.finalStates.flatMap((state) => state.trips);

    expect(trips).toContainEqual(expect.objectContaining({ refundStatus: 'paid' }));
  });
});
