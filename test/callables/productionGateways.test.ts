// The emulator serves the development entry, so the production one runs in this process.
import { deleteApp, getApp } from 'firebase-admin/app';

import { runCommand } from '../../backend/src';
import { TEST_CARDS } from '../fakes/testCards';
import { type Booking, createBooking } from '../support/actors/bookings';
import { closeClients } from '../support/actors/clients';
import { listDocuments, readDocument } from '../support/actors/database';

jest.mock('firebase-functions/logger');

const PAYMENTS_UNAVAILABLE = {
  code: 'failed-precondition',
  details: { reason: 'paymentsUnavailable' },
};

afterAll(async () => {
  await closeClients();
  await deleteApp(getApp());
});

const runInProduction = async ({ rider }: Booking, commandName: string, input: unknown) =>
  runCommand.run({ data: { commandName, input }, auth: { uid: rider.id, token: {} } });

const readBookingDocuments = ({ requestId }: Booking) =>
  Promise.all([
    readDocument(`requests/${requestId}`),
    listDocuments(`requests/${requestId}/quotes`),
    listDocuments('trips', { requestId }),
  ]);

describe('the production entry, which has no payment gateway,', () => {
  it('refuses Accept before anything changes', async () => {
    const booking = await createBooking('quoted');
    const { requestId, operator, tripId } = booking;
    const initialDocuments = await readBookingDocuments(booking);
    const input = { requestId, quoteId: operator.id, revision: 1, tripId };

    await expect(runInProduction(booking, 'acceptQuote', input)).rejects.toMatchObject(
      PAYMENTS_UNAVAILABLE,
    );

    expect(await readBookingDocuments(booking)).toEqual(initialDocuments);
  });

  it('approves no test card', async () => {
    const booking = await createBooking('accepted');
    const input = { tripId: booking.tripId, cardToken: TEST_CARDS.approve.token };

    await expect(runInProduction(booking, 'payTrip', input)).rejects.toMatchObject(
      PAYMENTS_UNAVAILABLE,
    );
  });
});
