import { MINUTE_MS } from '@farelane/domain';

import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  AT_PICKUP,
  type Booking,
  createBooking,
  FARE,
} from '../../support/scenarios/createBooking';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

describe('cancelTripAsOperator', () => {
  it('refunds in full and stores the reason', async () => {
    const booking = await createBooking(backend, 'enRoute');
    backend.clock.set(booking.pickupAt);

    await booking.cancelAsOperator();

    expect((await booking.getTrip()).cancellation).toEqual({
      rule: 'operatorCancelled',
      note: 'Unable to run this trip',
    });
    expect(booking.getGatewayTotals().refunded).toBe(FARE);
  });

  it('counts once against the operator when repeated', async () => {
    const booking = await createBooking(backend, 'confirmed');

    await booking.cancelAsOperator();
    await booking.cancelAsOperator();

    expect((await booking.getOperatorProfile()).cancelledTripCount).toBe(1);
  });

  it('tells the rider the refund, without the free text of the reason', async () => {
    const booking = await createBooking(backend, 'confirmed');

    await booking.cancelAsOperator();

    expect(backend.push.sentMessages.at(-1)).toMatchObject({
      userId: booking.rider.id,
      title: 'The operator cancelled your trip',
      body: 'Koramangala to Mysore Palace, Sat 16 Jan, 1:30 PM. Your refund of ₹2,900 is on its way.',
    });
  });

  it('is refused after the code is entered', async () => {
    const booking = await createBooking(backend, 'inProgress');

    await expectRefusal(booking.cancelAsOperator(), 'cancellationNotAllowed');
  });
});

describe('cancelling for an absent rider', () => {
  async function waitAtPickup(durationMs: number): Promise<Booking> {
    const booking = await createBooking(backend, 'arrived');
    backend.clock.set(booking.pickupAt + durationMs);
    return booking;
  }

  it('refunds as a late cancellation 30 minutes after the pickup time', async () => {
    const booking = await waitAtPickup(30 * MINUTE_MS);
    await booking.sendPing();

    await booking.cancelAsOperator('riderAbsent');

    expect(booking.getGatewayTotals().refunded).toBe(FARE / 2);
    expect((await booking.getOperatorProfile()).cancelledTripCount).toBe(0);
  });

  it('is refused 1 ms earlier', async () => {
    const booking = await waitAtPickup(30 * MINUTE_MS - 1);
    await booking.sendPing();

    await expectRefusal(booking.cancelAsOperator('riderAbsent'), 'cancellationNotAllowed');
  });

  it('counts the 30 minutes from a late arrival', async () => {
    const booking = await createBooking(backend, 'enRoute');
    backend.clock.set(booking.pickupAt + 10 * MINUTE_MS);
    await booking.markArrived();
    backend.clock.advance(30 * MINUTE_MS - 1);
    await booking.sendPing();

    await expectRefusal(booking.cancelAsOperator('riderAbsent'), 'cancellationNotAllowed');
  });

  it('accepts a ping that is 5 minutes old', async () => {
    const booking = await waitAtPickup(30 * MINUTE_MS);
    await booking.sendPing();
    backend.clock.advance(5 * MINUTE_MS);

    await booking.cancelAsOperator('riderAbsent');

    expect((await booking.getTrip()).cancellation?.rule).toBe('riderAbsent');
  });

  it('is refused when the last ping is older', async () => {
    const booking = await waitAtPickup(30 * MINUTE_MS);
    await booking.sendPing();
    backend.clock.advance(5 * MINUTE_MS + 1);

    await expectRefusal(booking.cancelAsOperator('riderAbsent'), 'riderAbsenceUnproven');
  });

  it('is refused when the vehicle has left the pickup', async () => {
    const booking = await waitAtPickup(30 * MINUTE_MS);
    await booking.sendPing();
    backend.clock.advance(MINUTE_MS);
    await booking.sendPing({ ...AT_PICKUP, lat: AT_PICKUP.lat + 0.1 });

    await expectRefusal(booking.cancelAsOperator('riderAbsent'), 'riderAbsenceUnproven');
  });
});
