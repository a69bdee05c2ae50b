import { DAY_MS } from '@farelane/domain';

import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { type Booking, createBooking, FARE } from '../../support/scenarios/createBooking';

const NOTE = 'The car broke down';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

async function closeTrip(
  { tripId }: Booking,
  outcome: 'completed' | 'cancelled',
  refundAmount: number,
): Promise<void> {
  const admin = await backend.createAdmin();
  await admin.run('closeTrip', { tripId, outcome, refundAmount, note: NOTE });
}

describe('closeTrip', () => {
  it('cancels a running trip with the stated refund', async () => {
    const booking = await createBooking(backend, 'inProgress');

    await closeTrip(booking, 'cancelled', 1000_00);

    expect(await booking.getTrip()).toMatchObject({
      status: 'cancelled',
      cancellation: { rule: 'adminClosed', note: NOTE },
    });
    expect(booking.getGatewayTotals().refunded).toBe(1000_00);
  });

  it('completes a running trip and keeps the note on a resolved report', async () => {
    const booking = await createBooking(backend, 'inProgress');

    await closeTrip(booking, 'completed', 0);

    expect((await booking.getTrip()).status).toBe('completed');
    expect(await booking.listReports()).toMatchObject([{ status: 'resolved', response: NOTE }]);
  });

  it('resolves the report of an overdue trip', async () => {
    const booking = await createBooking(backend, 'inProgress');
    backend.clock.advance(2 * DAY_MS);
    await processDeadlines(backend.context);

    await closeTrip(booking, 'cancelled', 0);

    expect(await booking.listReports()).toMatchObject([
      { category: 'tripOverdue', status: 'resolved' },
    ]);
  });

  it('refunds and records the action once when repeated', async () => {
    const booking = await createBooking(backend, 'inProgress');

    await closeTrip(booking, 'completed', 1000_00);
    await closeTrip(booking, 'completed', 1000_00);

    expect(booking.getGatewayTotals().refunded).toBe(1000_00);
    expect((await backend.collections.adminActions.get()).size).toBe(1);
  });

  it('refunds at most the charge', async () => {
    const booking = await createBooking(backend, 'inProgress');

    await expectRefusal(closeTrip(booking, 'cancelled', FARE + 1), 'refundExceedsCharge');
    await closeTrip(booking, 'cancelled', FARE);

    expect(booking.getGatewayTotals().refunded).toBe(FARE);
  });

  it('refuses a trip that the operator has ended', async () => {
    const booking = await createBooking(backend, 'completed');

    await expectRefusal(closeTrip(booking, 'completed', 1000_00), 'tripStatusChanged');
  });

  it('refuses to complete a trip that never started', async () => {
    const booking = await createBooking(backend, 'confirmed');

    await expectRefusal(closeTrip(booking, 'completed', 0), 'tripStatusChanged');
  });

  it('is refused for the rider', async () => {
    const { rider, tripId } = await createBooking(backend, 'inProgress');

    await expectRefusal(
      rider.run('closeTrip', { tripId, outcome: 'cancelled', refundAmount: FARE, note: NOTE }),
      'forbidden',
    );
  });
});
