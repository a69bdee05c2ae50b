import { randomUUID } from 'node:crypto';

import { durations, MINUTE_MS } from '@farelane/domain';

import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { buildQuoteInput } from '../../support/builders/inputs';
import { createBooking, FARE } from '../../support/scenarios/createBooking';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

describe('acceptQuote', () => {
  it('creates an unpaid trip on the terms of the quote, without contact details', async () => {
    const terms = { extraCaps: { tolls: 300_00 }, roundTrip: null };
    const operator = await backend.createOperator({ lateRefundPercent: 75 });
    const booking = await createBooking(backend, 'awaitingPayment', { operator, quote: { terms } });

    expect(await booking.getTrip()).toMatchObject({
      status: 'awaitingPayment',
      paymentStatus: 'unpaid',
      fare: FARE,
      terms,
      lateRefundPercent: 75,
      contact: null,
      paymentDueAt: backend.clock.now + 15 * MINUTE_MS,
    });
  });

  it('books the request and marks the other quotes as lost', async () => {
    const rival = await backend.createOperator();
    const booking = await createBooking(backend, 'awaitingPayment', { rivals: [rival] });

    expect(await booking.getRequest()).toMatchObject({ status: 'booked', tripId: booking.tripId });
    expect((await booking.getQuote()).status).toBe('accepted');
    expect((await booking.getQuote(rival.id)).status).toBe('lost');
  });

  it('issues a 4-digit code and a 128-bit share link', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');

    const { pickupCode, shareToken } = await booking.getSecrets();

    expect(pickupCode).toMatch(/^\d{4}$/);
    expect(shareToken).toMatch(/^[0-9a-f]{32}$/);
    const link = await backend.collections.shareLinks.doc(shareToken).get();
    expect(link.data()).toEqual({ tripId: booking.tripId, riderId: booking.rider.id });
  });

  it('notifies the operator', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');

    expect(await backend.listNotifications(booking.operator.id)).toEqual([
      expect.objectContaining({
        kind: 'quoteAccepted',
        refId: booking.tripId,
        title: 'Your ₹2,900 quote was accepted',
      }),
    ]);
  });

  it('creates one trip for a double tap', async () => {
    const booking = await createBooking(backend, 'quoted');

    const results = await Promise.all([booking.acceptQuote(), booking.acceptQuote()]);

    expect(results).toEqual([{ tripId: booking.tripId }, { tripId: booking.tripId }]);
    expect((await backend.collections.shareLinks.get()).size).toBe(1);
  });

  it('returns the live trip when the reply was lost and the app sends a new tripId', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');

    expect(await booking.acceptQuote({ tripId: randomUUID() })).toEqual({ tripId: booking.tripId });
    expect((await backend.collections.trips.get()).size).toBe(1);
  });

  it('creates a new trip after the request has reopened', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    await booking.cancelAsRider(0);
    const tripId = randomUUID();

    expect(await booking.acceptQuote({ tripId })).toEqual({ tripId });
    expect(await booking.getRequest()).toMatchObject({ status: 'booked', tripId });
  });

  it('refuses a second quote of a booked request', async () => {
    const rival = await backend.createOperator();
    const booking = await createBooking(backend, 'awaitingPayment', { rivals: [rival] });

    await expectRefusal(
      booking.acceptQuote({ quoteId: rival.id, tripId: randomUUID() }),
      'requestNotOpen',
    );
  });

  it('refuses a quote that was edited after the rider saw it', async () => {
    const booking = await createBooking(backend, 'quoted');
    await booking.operator.run('sendQuote', buildQuoteInput(booking.requestId, { price: 3500_00 }));

    await expectRefusal(booking.acceptQuote(), 'quoteChanged');
    expect((await booking.getRequest()).status).toBe('open');
  });

  it('refuses a withdrawn quote', async () => {
    const booking = await createBooking(backend, 'quoted');
    await booking.operator.run('withdrawQuote', { requestId: booking.requestId });

    await expectRefusal(booking.acceptQuote(), 'quoteUnavailable');
  });

  it('refuses the quote of an operator who has lost approval', async () => {
    const booking = await createBooking(backend, 'quoted');
    await backend.collections.operatorProfiles
      .doc(booking.operator.id)
      .update({ status: 'pending' });

    await expectRefusal(booking.acceptQuote(), 'quoteUnavailable');
  });

  it('accepts 1 ms before the request expires', async () => {
    const booking = await createBooking(backend, 'quoted');
    backend.clock.advance(durations.requestLifetime - 1);

    expect(await booking.acceptQuote()).toEqual({ tripId: booking.tripId });
  });

  it('refuses at the expiry time', async () => {
    const booking = await createBooking(backend, 'quoted');
    backend.clock.advance(durations.requestLifetime);

    await expectRefusal(booking.acceptQuote(), 'requestNotOpen');
  });

  it('changes nothing without a payment gateway', async () => {
    const booking = await createBooking(backend, 'quoted');
    backend.context.gateways.payment = null;

    await expectRefusal(booking.acceptQuote(), 'paymentsUnavailable');
    expect((await booking.getRequest()).status).toBe('open');
  });

  it('refuses another rider', async () => {
    const { requestId, tripId, operator } = await createBooking(backend, 'quoted');
    const otherRider = await backend.createRider();

    await expectRefusal(
      otherRider.run('acceptQuote', { requestId, tripId, quoteId: operator.id, revision: 1 }),
      'forbidden',
    );
  });

  it('refuses the tripId of another booking', async () => {
    const { tripId } = await createBooking(backend, 'confirmed');
    const booking = await createBooking(backend, 'quoted');

    await expectRefusal(booking.acceptQuote({ tripId }), 'forbidden');
  });
});
