import { SECOND_MS, type Trip } from '@farelane/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_CARDS } from '../fakes/testCards';
import { createBooking } from '../support/actors/bookings';
import { listDocuments, patchDocument, readDocument } from '../support/actors/database';
import { acceptOnlyQuote, fillCard, openBooking, pressButton } from '../support/app/riderSteps';

async function openPayment() {
  const { rider, requestId } = await createBooking('quoted');
  const app = await openBooking(rider);
  await acceptOnlyQuote();
  const [trip] = await listDocuments<Trip>('trips', { requestId });
  return { app, rider, tripId: trip.id };
}

async function pressButtonTwice(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
}

const countPaidEvents = (trip: Trip): number =>
  trip.timeline.filter(({ kind }) => kind === 'paid').length;

test('check 6: a declined card shows the failure and Retry, and the trip stays awaitingPayment', async () => {
  const { tripId } = await openPayment();
  fillCard(TEST_CARDS.decline.number);

  await pressButton('Pay ₹2,900');

  expect(await screen.findByText('Your card was declined')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry payment' })).toBeEnabled();
  expect(await readDocument(`trips/${tripId}`)).toMatchObject({ status: 'awaitingPayment' });
});

test('a double tap on Accept, then on Pay, makes one trip that is paid once', async () => {
  const { rider, requestId } = await createBooking('quoted');
  await openBooking(rider);
  await pressButton(/^Accept ₹2,900 from/);

  await pressButtonTwice('Accept and pay ₹2,900');
  await screen.findByText('Pay by card');
  fillCard(TEST_CARDS.approve.number);
  await pressButtonTwice('Pay ₹2,900');

  await screen.findByText('Your trip is confirmed');
  expect((await listDocuments<Trip>('trips', { requestId })).map(countPaidEvents)).toEqual([1]);
});

test('Retry confirms the trip after a charge whose reply timed out', async () => {
  await openPayment();
  fillCard(TEST_CARDS.chargeThenTimeout.number);
  await pressButton('Pay ₹2,900');
  await screen.findByText('The payment timed out');

  await pressButton('Retry payment');

  expect(await screen.findByText('Your trip is confirmed')).toBeOnTheScreen();
});

test('leaves by itself when the trip is paid, and Back then leads to Home', async () => {
  const { rider, tripId } = await openPayment();

  await rider.run('payTrip', { tripId, cardToken: TEST_CARDS.approve.token });
  await screen.findByText('Your trip is confirmed');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Plan trip' })).toBeOnTheScreen();
});

test('removes the card form when the time to pay runs out', async () => {
  const { tripId } = await openPayment();

  await patchDocument(`trips/${tripId}`, { paymentDueAt: Date.now() + SECOND_MS });

  expect(await screen.findByRole('heading', { name: 'Time to pay ran out' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Card number')).toBeNull();
});

test('disables Pay while offline', async () => {
  const { app } = await openPayment();

  await app.setAirplaneMode(true);

  await screen.findByText('You’re offline');
  expect(screen.getByRole('button', { name: 'Pay ₹2,900' })).toBeDisabled();
});
