// Account deletion is interrupted in test/integration/users/accountErasure.test.ts.
import { MINUTE_MS } from '@farelane/domain';

import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { assertInvariants } from '../../support/model/invariants';
import { readDatabaseState } from '../../support/model/readDatabaseState';
import { settleBackend } from '../../support/model/settleBackend';
import type { Booking } from '../../support/scenarios/createBooking';
import { interruptOperation } from './interruptOperation';
import {
  deadlineOperations,
  type Operation,
  paymentOperation,
  refundOperations,
} from './operations';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

const listStepLimits = ({ stepCount }: Operation) =>
  Array.from({ length: stepCount - 1 }, (_, index) => index + 1);

async function prepareInterrupted(operation: Operation, stepLimit: number) {
  const { booking, run } = await operation.prepare(backend);
  expect(await interruptOperation(backend, stepLimit, run)).toBe(true);
  assertInvariants(await readDatabaseState(backend));
  return { booking, run };
}

async function getSettledOutcome(booking: Booking) {
  backend.clock.advance(MINUTE_MS);
  await settleBackend(backend);
  return { status: (await booking.getTrip()).status, ...booking.getGatewayTotals() };
}

describe.each([paymentOperation, ...refundOperations, ...deadlineOperations])(
  '$name',
  (operation) => {
    it(`has no more than ${operation.stepCount} steps`, async () => {
      const { run } = await operation.prepare(backend);

      expect(await interruptOperation(backend, operation.stepCount, run)).toBe(false);
    });

    it.each(listStepLimits(operation))(
      'settles when it is repeated after an interruption at step %i',
      async (stepLimit) => {
        const { booking, run } = await prepareInterrupted(operation, stepLimit);

        await run(backend.context);

        expect(await getSettledOutcome(booking)).toEqual(operation.expected);
      },
    );

    it('settles when it runs twice at once', async () => {
      const { booking, run } = await operation.prepare(backend);

      await Promise.all([run(backend.context), run(backend.context)]);

      expect(await getSettledOutcome(booking)).toEqual(operation.expected);
    });
  },
);

describe('without a repeated command, processDeadlines', () => {
  describe.each(refundOperations)('after $name', (operation) => {
    it.each(listStepLimits(operation))('finishes from step %i', async (stepLimit) => {
      const { booking } = await prepareInterrupted(operation, stepLimit);

      expect(await getSettledOutcome(booking)).toEqual(operation.expected);
    });
  });

  it('takes no money for a payment that was interrupted before its charge', async () => {
    const { booking } = await prepareInterrupted(paymentOperation, 1);

    expect(await getSettledOutcome(booking)).toEqual({
      status: 'cancelled',
      charged: 0,
      refunded: 0,
    });
  });

  it('confirms a payment that was interrupted after its charge', async () => {
    const { booking } = await prepareInterrupted(paymentOperation, 2);

    expect(await getSettledOutcome(booking)).toEqual(paymentOperation.expected);
  });
});
