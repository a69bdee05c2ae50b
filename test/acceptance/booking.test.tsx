import { randomInt, randomUUID } from 'node:crypto';

import { formatAmount, MINUTE_MS, type OperatorProfile, type Trip } from '@farelane/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_CARDS } from '../fakes/testCards';
import { createAdmin } from '../support/actors/actors';
import { listDocuments } from '../support/actors/database';
import { readSignInCode } from '../support/actors/inbox';
import {
  listPings,
  movePhone,
  submitPickupCode,
  waitUntilTracking,
} from '../support/app/driverSteps';
import { choosePlace } from '../support/app/planTrip';
import { renderApp } from '../support/app/renderApp';
import { acceptOnlyQuote, fillCard, pressButton } from '../support/app/riderSteps';
import { chooseOption, fillField } from '../support/app/screenSteps';

const BOOKING_TIMEOUT_MS = 4 * MINUTE_MS;
const MADDUR = { lat: 12.58, lng: 77.04 };

// Each preset runs this file against the same database, so each run has its own company and offer.
const companyName = `Airport Cabs ${randomUUID().slice(0, 8)}`;
const offerRupees = randomInt(3000, 4000);

/** Returns the function that opens the app on one phone, and closes it on the other. */
function createPhone() {
  const storedItems = new Map<string, string>();
  return () => renderApp({ storedItems });
}

async function signIn(name: string, phone: string) {
  const email = `${randomUUID()}@example.test`;
  await fillField('Phone number or email', email);
  await pressButton('Continue');
  const codeField = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(codeField, await readSignInCode(email));
  await fillField('Full name', name);
  await fillField('Mobile number', phone);
}

/** The small radius leaves out the requests that other tests post in the city. */
async function signUpOperator() {
  await signIn('Suresh Gowda', '91000 00002');
  await chooseOption(/^Operator/);
  await fillField('Company name', companyName);
  await fillField('Licence number', 'KA-TO-2024-0113');
  await pressButton(/^Based in/);
  await fillField('Search for a place', 'blr airport');
  await pressButton(/^Bengaluru Airport, /);
  await screen.findByRole('button', { name: 'Based in, Bengaluru Airport' });
  await chooseOption('25 km');
  await screen.findByRole('radio', { name: '25 km', checked: true });
  await pressButton('Create account');
  await screen.findByText('Waiting for approval');
}

async function approveOperator() {
  const [{ userId: operatorId }] = await listDocuments<OperatorProfile>('operatorProfiles', {
    companyName,
  });
  await (await createAdmin()).run('setOperatorStatus', { operatorId, status: 'approved' });
  await screen.findByText('Your account is approved');
  return operatorId;
}

async function signUpRider() {
  await signIn('Ananya Rao', '91000 00001');
  await pressButton('Create account');
  await screen.findByText('No trips yet');
}

async function postRequest() {
  await pressButton('Plan trip');
  await choosePlace('Pickup', 'Bengaluru Airport');
  await choosePlace('Drop-off', 'Mysuru Palace');
  await screen.findByText(/^Fare guide/);
  await fillField('Your offer', String(offerRupees));
  await pressButton('Send request');
  await screen.findByText('Waiting for quotes');
}

async function sendQuote() {
  await pressButton(formatAmount(offerRupees * 100));
  await fillField('Your quote', '4300');
  await fillField('Car model', 'Honda Amaze');
  await fillField('Number plate', 'KA 01 AB 1234');
  await fillField('Driver’s name', 'Ravi');
  await pressButton('Send quote');
  await screen.findByText('You quoted ₹4,300');
}

/** Returns the pickup code that the rider's screen shows. */
async function acceptAndPay(): Promise<string> {
  await pressButton('To Mysuru Palace');
  await acceptOnlyQuote();
  fillCard(TEST_CARDS.approve.number);
  await pressButton('Pay ₹4,300');
  await screen.findByText('Your trip is confirmed');
  return (await screen.findByLabelText(/^Pickup code \d/)).props.children;
}

async function pickUpRider(pickupCode: string) {
  await chooseOption(/^Trips/);
  await pressButton(/^KA 01 AB 1234/);
  await pressButton('Start pickup');
  await pressButton('Enter code');
  await submitPickupCode(pickupCode);
  await screen.findByText('On the trip');
}

async function readVehiclePosition() {
  await pressButton('On trip');
  await screen.findByText(/^Arriving at/);
  return screen.getByLabelText('Map of the trip').props.vehicle.position;
}

async function endTrip() {
  await pressButton(/^Open running trip/);
  await pressButton('End trip');
  await pressButton('Yes, end trip');
  await screen.findByText('Trip completed');
}

async function rateTrip() {
  await pressButton(/^Rate trip/);
  await chooseOption('4 stars, Very good');
  await screen.findByRole('radio', { name: '4 stars, Very good', checked: true });
  await pressButton('Submit rating');
  await screen.findByText('Thanks for your rating');
}

test(
  'a rider and an operator complete a booking, from sign-in to rating',
  async () => {
    const openRiderApp = createPhone();
    const openOperatorApp = createPhone();

    await openOperatorApp();
    await signUpOperator();
    const operatorId = await approveOperator();

    await openRiderApp();
    await signUpRider();
    await postRequest();

    await openOperatorApp();
    await sendQuote();

    await openRiderApp();
    const pickupCode = await acceptAndPay();

    const { adapters } = await openOperatorApp();
    await pickUpRider(pickupCode);
    await waitUntilTracking(adapters);
    await movePhone(adapters, MADDUR);
    const [{ id: tripId }] = await listDocuments<Trip>('trips', { operatorId });
    await waitFor(async () => expect(await listPings(tripId)).not.toEqual([]));

    await openRiderApp();
    expect(await readVehiclePosition()).toMatchObject(MADDUR);

    await openOperatorApp();
    await endTrip();

    await openRiderApp();
    await rateTrip();

    expect(await listDocuments('trips', { operatorId })).toMatchObject([
      { status: 'completed', fare: 4300_00, ratingStars: 4 },
    ]);
  },
  BOOKING_TIMEOUT_MS,
);
