import { type CommandInput, type CommandName, durations } from '@farelane/domain';

import type { ServiceContext } from '../../../backend/src/services/context';
import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { executeCommand } from '../../../backend/src/services/executeCommand';
import { TEST_CARDS } from '../../fakes/testCards';
import type { TestBackend } from '../../support/backend/openTestBackend';
import type { TestUser } from '../../support/backend/testUsers';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { type Booking, createBooking, FARE } from '../../support/scenarios/createBooking';

/** An operation of several steps that moves money, and the state in which it must end. */
export interface Operation {
  name: string;
  /** Its transactions and payment gateway calls. */
  stepCount: number;
  prepare(backend: TestBackend): Promise<{
    booking: Booking;
    run(context: ServiceContext): Promise<unknown>;
  }>;
  expected: { status: string; charged: number; refunded: number };
}

function bindCommand<Name extends CommandName>(
  { id }: TestUser,
  commandName: Name,
  input: CommandInput<Name>,
  hasAdminClaim = false,
) {
  return (context: ServiceContext) =>
    executeCommand({ ...context, callerId: id, hasAdminClaim }, commandName, input);
}

const FULLY_REFUNDED = { status: 'cancelled', charged: FARE, refunded: FARE };
const PARTIAL_REFUND = 500_00;

export const paymentOperation: Operation = {
  name: 'a payment',
  stepCount: 3,
  async prepare(backend) {
    const booking = await createBooking(backend, 'awaitingPayment');
    const input = { tripId: booking.tripId, cardToken: TEST_CARDS.approve.token };
    return { booking, run: bindCommand(booking.rider, 'payTrip', input) };
  },
  expected: { status: 'confirmed', charged: FARE, refunded: 0 },
};

export const refundOperations: Operation[] = [
  {
    name: "a rider's late cancellation",
    stepCount: 3,
    async prepare(backend) {
      const booking = await createBooking(backend, 'confirmed');
      backend.clock.set(booking.pickupAt);
      const run = bindCommand(booking.rider, 'cancelTripAsRider', {
        tripId: booking.tripId,
        cause: 'changeOfPlans',
        expectedRefundAmount: FARE / 2,
      });
      return { booking, run };
    },
    expected: { status: 'cancelled', charged: FARE, refunded: FARE / 2 },
  },
  {
    name: "an admin's refund",
    stepCount: 3,
    async prepare(backend) {
      const booking = await createBooking(backend, 'confirmed');
      const reportId = 'report';
      await booking.rider.run('reportProblem', {
        tripId: booking.tripId,
        reportId,
        category: 'extraCharge',
        description: 'I was asked to pay more',
      });
      const input = { reportId, refundAmount: PARTIAL_REFUND, response: 'Refunded' };
      return {
        booking,
        run: bindCommand(await backend.createAdmin(), 'resolveReport', input, true),
      };
    },
    expected: { status: 'confirmed', charged: FARE, refunded: PARTIAL_REFUND },
  },
  {
    name: 'a suspension',
    stepCount: 4,
    async prepare(backend) {
      const booking = await createBooking(backend, 'confirmed');
      const input = { operatorId: booking.operator.id, status: 'suspended' } as const;
      const admin = await backend.createAdmin();
      return { booking, run: bindCommand(admin, 'setOperatorStatus', input, true) };
    },
    expected: FULLY_REFUNDED,
  },
];

export const deadlineOperations: Operation[] = [
  {
    name: 'processDeadlines with a pickup timeout',
    stepCount: 3,
    async prepare(backend) {
      const booking = await createBooking(backend, 'confirmed');
      backend.clock.set(booking.pickupAt + durations.pickupTimeout);
      return { booking, run: processDeadlines };
    },
    expected: FULLY_REFUNDED,
  },
  {
    name: 'processDeadlines with a charge that outlived its trip',
    stepCount: 4,
    async prepare(backend) {
      const booking = await createBooking(backend, 'awaitingPayment');
      await expectRefusal(booking.payTrip('chargeThenTimeout'), 'paymentTimedOut');
      await booking.cancelAsRider(0);
      backend.clock.advance(durations.paymentWindow);
      return { booking, run: processDeadlines };
    },
    expected: FULLY_REFUNDED,
  },
];
