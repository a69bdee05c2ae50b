import { MINUTE_MS } from '@farelane/domain';

import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { createBooking } from '../../support/scenarios/createBooking';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

describe('cancelling an unpaid trip', () => {
  it('reopens the request and returns its quotes to sent', async () => {
    const rival = await backend.createOperator();
    const booking = await createBooking(backend, 'awaitingPayment', { rivals: [rival] });

    await booking.cancelAsRider(0);

    expect(await booking.getRequest()).toMatchObject({ status: 'open', tripId: booking.tripId });
    expect((await booking.getQuote()).status).toBe('sent');
    expect((await booking.getQuote(rival.id)).status).toBe('sent');
  });

  it('notifies the operators whose quotes are live again', async () => {
    const rival = await backend.createOperator();
    const booking = await createBooking(backend, 'awaitingPayment', { rivals: [rival] });

    await booking.cancelAsRider(0);

    expect(await backend.listNotifications(rival.id)).toEqual([
      expect.objectContaining({ kind: 'requestUpdate', refId: booking.requestId }),
    ]);
  });

  it('does not restore a quote that had been withdrawn', async () => {
    const rival = await backend.createOperator();
    const booking = await createBooking(backend, 'quoted', { rivals: [rival] });
    await rival.run('withdrawQuote', { requestId: booking.requestId });
    await booking.acceptQuote();

    await booking.cancelAsRider(0);

    expect((await booking.getQuote(rival.id)).status).toBe('withdrawn');
  });

  it('does not restore the quote of an operator who has lost approval', async () => {
    const rival = await backend.createOperator();
    const booking = await createBooking(backend, 'awaitingPayment', { rivals: [rival] });
    await backend.collections.operatorProfiles.doc(rival.id).update({ status: 'suspended' });

    await booking.cancelAsRider(0);

    expect((await booking.getQuote(rival.id)).status).toBe('withdrawn');
    expect(await backend.listNotifications(rival.id)).toEqual([]);
  });

  it('does not restore the quote of the operator who cancelled', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');

    await booking.cancelAsOperator();

    expect((await booking.getRequest()).status).toBe('open');
    expect((await booking.getQuote()).status).toBe('withdrawn');
  });

  it('counts neither against the operator nor in the earnings', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');

    await booking.cancelAsOperator();

    expect((await booking.getOperatorProfile()).cancelledTripCount).toBe(0);
    expect(await booking.listEarnings()).toEqual([]);
  });

  it.each([
    { offsetMs: -1, requestStatus: 'open', quoteStatus: 'sent' },
    { offsetMs: 0, requestStatus: 'expired', quoteStatus: 'lost' },
  ])(
    'leaves the request $requestStatus at $offsetMs ms from its expiry',
    async ({ offsetMs, requestStatus, quoteStatus }) => {
      const booking = await createBooking(backend, 'quoted');
      const { expiresAt } = await booking.getRequest();
      backend.clock.set(expiresAt - MINUTE_MS);
      await booking.acceptQuote();
      backend.clock.set(expiresAt + offsetMs);

      await booking.cancelAsRider(0);

      expect((await booking.getRequest()).status).toBe(requestStatus);
      expect((await booking.getQuote()).status).toBe(quoteStatus);
    },
  );
});
