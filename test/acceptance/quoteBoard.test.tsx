import { type Quote, SECOND_MS, type Trip, type TripRequest } from '@farelane/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createOperator } from '../support/actors/actors';
import { createBooking } from '../support/actors/bookings';
import { listDocuments, patchDocument, readDocument } from '../support/actors/database';
import { createBidder } from '../support/actors/quoting';
import { renderApp } from '../support/app/renderApp';
import { acceptOnlyQuote, openBooking, pressButton } from '../support/app/riderSteps';
import { buildQuoteInput } from '../support/builders/inputs';

/** From top to bottom. The list reuses its cells, so their order in the tree says nothing. */
function getListedCompanies(): string[] {
  const getRowIndex = (element) => element.props.index ?? getRowIndex(element.parent);
  return screen
    .getAllByRole('button', { name: /^Accept ₹.* from/ })
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((button) => button.props.accessibilityLabel.split(' from ')[1]);
}

async function createTwoQuotes() {
  const booking = await createBooking('requested');
  await Promise.all([
    createBidder(booking.requestId, {
      companyName: 'Budget Cabs',
      price: 2400_00,
      terms: { extraCaps: { tolls: 320_00 }, roundTrip: null },
    }),
    createBidder(booking.requestId, {
      companyName: 'Premium Cabs',
      price: 2600_00,
      profile: { ratingAvg: 4.9, ratingCount: 10 },
    }),
  ]);
  return booking;
}

describe('comparing quotes', () => {
  test('check 3: the board lists both quotes by price, and the rider has 2 notifications', async () => {
    const { rider, requestId } = await createBooking('requested');
    await renderApp({ user: rider });

    await createBidder(requestId, { companyName: 'Premium Cabs', price: 3100_00 });
    await createBidder(requestId, { companyName: 'Budget Cabs', price: 2650_00 });

    expect(
      await screen.findByRole('button', { name: 'Notifications, 2 unread' }),
    ).toBeOnTheScreen();
    await pressButton('To Mysore Palace');
    await waitFor(() => expect(getListedCompanies()).toEqual(['Budget Cabs', 'Premium Cabs']));
    expect(
      await listDocuments('notifications', { userId: rider.id, kind: 'quoteReceived' }),
    ).toHaveLength(2);
  });

  test.each(['Rating', 'Most you pay'])('sorts by %s', async (sortLabel) => {
    await openBooking((await createTwoQuotes()).rider);

    fireEvent.press(await screen.findByRole('radio', { name: sortLabel }));

    await waitFor(() => expect(getListedCompanies()).toEqual(['Premium Cabs', 'Budget Cabs']));
  });

  test('a tap in flight opens the quote under the finger when a cheaper one arrives', async () => {
    const { rider, requestId } = await createTwoQuotes();
    await openBooking(rider);
    const touchedButton = await screen.findByRole('button', {
      name: 'Accept ₹2,400 from Budget Cabs',
    });

    await createBidder(requestId, { companyName: 'Late Cabs', price: 2100_00 });
    await waitFor(() =>
      expect(getListedCompanies()).toEqual(['Late Cabs', 'Budget Cabs', 'Premium Cabs']),
    );
    fireEvent.press(touchedButton);

    expect(screen.getByRole('button', { name: 'Accept and pay ₹2,400' })).toBeOnTheScreen();
  });

  test('a quote that arrived without a connection is there when it returns', async () => {
    const { rider, requestId } = await createBooking('requested');
    const app = await openBooking(rider);
    await screen.findByText('Waiting for quotes');
    await app.setAirplaneMode(true);

    await createBidder(requestId, { companyName: 'Budget Cabs' });
    await app.setAirplaneMode(false);

    expect(
      await screen.findByRole('button', { name: 'Accept ₹2,900 from Budget Cabs' }),
    ).toBeOnTheScreen();
  });

  test('announces a new quote', async () => {
    const { rider, requestId } = await createBooking('requested');
    await openBooking(rider);
    await screen.findByText('Waiting for quotes');

    await createBidder(requestId, { companyName: 'Budget Cabs' });

    await screen.findByRole('button', { name: 'Accept ₹2,900 from Budget Cabs' });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'New quote: ₹2,900 from Budget Cabs',
    );
  });

  test('hides a withdrawn quote', async () => {
    const { rider, operator, requestId } = await createBooking('quoted');
    await openBooking(rider);
    await screen.findByText('Quotes (1)');

    await operator.run('withdrawQuote', { requestId });

    expect(await screen.findByText('Waiting for quotes')).toBeOnTheScreen();
  });

  test('raises the offer after a decline as too low', async () => {
    const { rider, requestId } = await createBooking('requested');
    await (await createOperator()).run('declineRequest', { requestId, reason: 'priceTooLow' });
    await openBooking(rider);

    await pressButton('Offer more');
    await pressButton('Offer ₹2,900');

    await screen.findByText('Offer raised to ₹2,900');
    expect(await readDocument(`requests/${requestId}`)).toMatchObject({ proposedPrice: 2900_00 });
  });
});

describe('accepting a quote', () => {
  test('check 5: the quote is accepted, the other two show as lost, and Payment opens', async () => {
    const { rider, requestId } = await createTwoQuotes();
    const winner = await createBidder(requestId, { companyName: 'Middle Cabs', price: 2500_00 });
    await openBooking(rider);

    await pressButton('Accept ₹2,500 from Middle Cabs');
    await pressButton('Accept and pay ₹2,500');

    await screen.findByText('Pay by card');
    expect(screen.getByRole('heading', { name: 'Payment' })).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
    expect(screen.getAllByText('Lost')).toHaveLength(2);
    expect(await readDocument<Quote>(`requests/${requestId}/quotes/${winner.id}`)).toMatchObject({
      status: 'accepted',
    });
  });

  test('a tap meant for the old price does not book an edited quote', async () => {
    const { rider, operator, requestId } = await createBooking('quoted');
    await openBooking(rider);
    await pressButton(/^Accept ₹2,900 from/);

    await operator.run('sendQuote', buildQuoteInput(requestId, { price: 3300_00 }));

    expect(await screen.findByText('The fare was ₹2,900 and is now ₹3,300.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Accept and pay/ })).toBeDisabled();
  });

  test('books an edited quote after the rider has seen its new terms', async () => {
    const { rider, operator, requestId } = await createBooking('quoted');
    await openBooking(rider);
    await pressButton(/^Accept ₹2,900 from/);
    await operator.run('sendQuote', buildQuoteInput(requestId, { price: 3300_00 }));

    await pressButton('Continue with the new terms');
    await pressButton('Accept and pay ₹3,300');

    expect(await screen.findByRole('button', { name: 'Pay ₹3,300' })).toBeOnTheScreen();
  });

  test('accepting again after cancelling before payment makes a new trip', async () => {
    const { rider, requestId } = await createBooking('quoted');
    await openBooking(rider);
    await acceptOnlyQuote();
    await pressButton('Cancel trip');
    await pressButton('Yes, cancel trip');

    await acceptOnlyQuote();

    const trips = await listDocuments<Trip>('trips', { requestId });
    expect(trips.map(({ status }) => status).sort()).toEqual(['awaitingPayment', 'cancelled']);
  });
});

describe('a closed request', () => {
  async function openExpiringRequest() {
    const booking = await createBooking('requested');
    await openBooking(booking.rider);
    await screen.findByText('Waiting for quotes');
    await patchDocument(`requests/${booking.requestId}`, { expiresAt: Date.now() + SECOND_MS });
    return booking;
  }

  test('check 10: a request without quotes shows as expired when its expiry passes', async () => {
    await openExpiringRequest();

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'This request expired' })).toBeOnTheScreen();
  });

  test('is posted again in one tap', async () => {
    const { requestId } = await openExpiringRequest();

    await pressButton('Post again');

    await screen.findByText('Waiting for quotes');
    expect(
      await listDocuments<TripRequest>('requests', { previousRequestId: requestId }),
    ).toMatchObject([{ status: 'open', proposedPrice: 2800_00 }]);
  });

  test('can be deleted after it is cancelled', async () => {
    const { rider } = await createBooking('requested');
    await openBooking(rider);
    await pressButton('Cancel request');
    await pressButton('Yes, cancel request');

    await pressButton('Delete request');
    await pressButton('Yes, delete request');

    await screen.findByText('Request deleted');
    expect(await listDocuments('requests', { riderId: rider.id })).toEqual([]);
  });
});
