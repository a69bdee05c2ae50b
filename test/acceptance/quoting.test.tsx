import { randomUUID } from 'node:crypto';

import { DAY_MS, type Quote } from '@farelane/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { listDocuments, patchDocument, readDocument } from '../support/actors/database';
import {
  AMAZE,
  createAreaOperator,
  createRiderRequest,
  DZIRE,
  INNOVA,
  saveFleet,
  writeOpenRequest,
  writeTrip,
} from '../support/actors/market';
import { openOnlyRequest, REQUEST_CARD_NAME } from '../support/app/marketSteps';
import { chooseOption, fillField } from '../support/app/screenSteps';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/riderSteps';
import { buildQuoteInput } from '../support/builders/inputs';

async function createFeedWithRequest({ cars = [AMAZE], request = {} } = {}) {
  const operator = await createAreaOperator();
  if (cars.length > 0) await saveFleet(operator, cars);
  const { id: requestId } = await writeOpenRequest(operator, request);
  const readQuote = () => readDocument<Quote>(`requests/${requestId}/quotes/${operator.id}`);
  return { operator, requestId, readQuote };
}

async function sendQuote(buttonName = 'Send quote'): Promise<void> {
  await pressButton(buttonName);
  await screen.findByText('Quote sent');
}

describe('sending a quote', () => {
  test('check 4: Send quote is disabled for a pending operator', async () => {
    const operator = await createAreaOperator({ status: 'pending' });
    await saveFleet(operator, [AMAZE]);
    await writeOpenRequest(operator);

    await openOnlyRequest(operator);

    expect(await screen.findByRole('button', { name: 'Send quote' })).toBeDisabled();
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('a quote with a saved car takes 2 taps from Home', async () => {
    const { operator, readQuote } = await createFeedWithRequest();
    await renderApp({ user: operator });

    for (const buttonName of [REQUEST_CARD_NAME, 'Send quote']) await pressButton(buttonName);

    await screen.findByText('You quoted ₹2,800');
    expect(await readQuote()).toMatchObject({ ...AMAZE, price: 2800_00, driverName: 'Ravi' });
  });

  test('a price and a plate as people type them are stored in their standard form', async () => {
    const { operator, readQuote } = await createFeedWithRequest({ cars: [] });
    await openOnlyRequest(operator);

    await fillField('Your quote', '₹ 2,950.50');
    await fillField('Car model', 'Honda Amaze');
    await fillField('Number plate', 'ka01ab1234');
    await fillField('Driver’s name', 'Ravi');
    await sendQuote();

    expect(await readQuote()).toMatchObject({ price: 2950_50, plate: 'KA 01 AB 1234' });
  });

  test('a typed car and driver are saved to the fleet', async () => {
    const { operator } = await createFeedWithRequest({ cars: [] });
    await openOnlyRequest(operator);

    await fillField('Car model', 'Honda Amaze');
    await fillField('Number plate', 'KA-01-AB-1234');
    await fillField('Driver’s name', 'Ravi');
    await sendQuote();

    await waitFor(async () => {
      expect(await listDocuments(`users/${operator.id}/cars`)).toMatchObject([AMAZE]);
      expect(await listDocuments(`users/${operator.id}/drivers`)).toMatchObject([{ name: 'Ravi' }]);
    });
  });

  test('an invalid price names its cause, and nothing is sent', async () => {
    const { operator, requestId } = await createFeedWithRequest();
    await openOnlyRequest(operator);

    for (const [text, expectedMessage] of [
      ['0', 'The price must be more than zero'],
      ['12.345', 'Use at most two digits after the decimal point'],
      ['1e5', 'Enter the price in digits, like 2800'],
      ['8401', 'Quote between ₹1,400 and ₹8,400'],
    ]) {
      await fillField('Your quote', text);
      await pressButton('Send quote');
      await screen.findByText(expectedMessage);
    }

    expect(await listDocuments(`requests/${requestId}/quotes`)).toEqual([]);
  });

  test('a round-trip quote carries its extras and kilometres', async () => {
    const request = { tripType: 'round', returnAt: Date.now() + DAY_MS, distanceKm: 300 };
    const { operator, readQuote } = await createFeedWithRequest({ request });
    await openOnlyRequest(operator);

    await chooseOption('With extras');
    await fillField(/^Tolls/, '320');
    await fillField('Kilometres included', '450');
    await sendQuote();

    expect((await readQuote()).terms).toEqual({
      extraCaps: { tolls: 320_00 },
      roundTrip: { carStaysWithRider: true, includedKm: 450 },
    });
  });

  test('the draft is back after a restart', async () => {
    const { operator } = await createFeedWithRequest();
    const { adapters } = await openOnlyRequest(operator);
    await chooseOption('₹3,200');
    await screen.findByDisplayValue('3,200');

    await renderApp({ storedItems: adapters.storage.items });
    await pressButton(REQUEST_CARD_NAME);

    expect(await screen.findByLabelText('Your quote')).toHaveDisplayValue('3,200');
  });

  test('offline, the form opens and Send quote is disabled', async () => {
    const { operator } = await createFeedWithRequest();
    const app = await renderApp({ user: operator });
    await screen.findByRole('button', { name: REQUEST_CARD_NAME });

    await app.setAirplaneMode(true);
    await pressButton(REQUEST_CARD_NAME);

    expect(await screen.findByRole('button', { name: 'Send quote' })).toBeDisabled();
  });

  test('the quote on a request that is posted again is repeated in one tap', async () => {
    const { operator, requestId: previousRequestId } = await createFeedWithRequest({ cars: [] });
    await operator.run('sendQuote', buildQuoteInput(previousRequestId, { price: 3100_00 }));
    await patchDocument(`requests/${previousRequestId}`, { status: 'expired' });
    await writeOpenRequest(operator, { previousRequestId });
    await openOnlyRequest(operator);

    await sendQuote('Repeat quote');

    expect(await screen.findByText('You quoted ₹3,100')).toBeOnTheScreen();
  });
});

describe('one plate on two overlapping trips', () => {
  test('a free car is preselected over a booked one', async () => {
    const { operator } = await createFeedWithRequest({ cars: [AMAZE, DZIRE, INNOVA] });
    await writeTrip(operator);

    await openOnlyRequest(operator);

    expect(await screen.findByText('Maruti Dzire')).toBeOnTheScreen();
  });

  test('the operator is warned when quoting', async () => {
    const { operator } = await createFeedWithRequest();
    await writeTrip(operator);

    await openOnlyRequest(operator);

    expect(await screen.findByText('KA 01 AB 1234 is booked at this time')).toBeOnTheScreen();
  });

  test('the operator is warned on both trips', async () => {
    const operator = await createAreaOperator();
    await Promise.all([writeTrip(operator), writeTrip(operator)]);
    await renderApp({ user: operator });

    await chooseOption('Trips (2)');

    expect(await screen.findAllByText('KA 01 AB 1234 is booked at this time')).toHaveLength(2);
  });
});

describe('after a response', () => {
  async function openQuotedRequest() {
    const operator = await createAreaOperator();
    const booking = await createRiderRequest(operator);
    await operator.run('sendQuote', buildQuoteInput(booking.requestId));
    await openOnlyRequest(operator);
    await screen.findByRole('button', { name: 'Edit quote' });
    return booking;
  }

  test('an edit changes the price and keeps the driver’s number', async () => {
    const { operator, requestId } = await openQuotedRequest();

    await pressButton('Edit quote');
    await pressButton('Increase your quote');
    await sendQuote('Update quote');

    const quotePath = `requests/${requestId}/quotes/${operator.id}`;
    expect(await readDocument(quotePath)).toMatchObject({ price: 3000_00, revision: 2 });
    expect((await readDocument(`${quotePath}/private/driver`)).driverPhone).toBe('+919100000077');
  });

  test('a withdrawn quote can be sent again', async () => {
    await openQuotedRequest();

    await pressButton('Withdraw');
    await pressButton('Withdraw quote');

    await screen.findByText('You withdrew your quote');
    expect(await screen.findByRole('button', { name: 'Send quote' })).toBeEnabled();
  });

  test('a declined request leaves the feed, and its reason is stored', async () => {
    const { operator, requestId } = await createFeedWithRequest();
    await openOnlyRequest(operator);

    await pressButton('Decline');
    await chooseOption(/^The offer is too low/);
    await pressButton('Decline request');

    await screen.findByText('No open requests');
    expect(await listDocuments(`requests/${requestId}/declines`)).toMatchObject([
      { reason: 'priceTooLow' },
    ]);
  });

  test('an accepted quote links to its trip', async () => {
    const { rider, operator, requestId } = await openQuotedRequest();

    const tripId = randomUUID();
    await rider.run('acceptQuote', { requestId, quoteId: operator.id, revision: 1, tripId });

    expect(await screen.findByRole('button', { name: 'Open trip' })).toBeOnTheScreen();
  });

  test('a quote shows as lost when the rider cancels', async () => {
    const { rider, requestId } = await openQuotedRequest();

    await rider.run('cancelRequest', { requestId });

    await screen.findByText('The rider cancelled this request');
    expect(await screen.findByText('Lost')).toBeOnTheScreen();
  });

  test('a request that closes without the operator’s quote says so', async () => {
    const { operator, requestId } = await createFeedWithRequest();
    await openOnlyRequest(operator);
    await screen.findByRole('button', { name: 'Send quote' });

    await patchDocument(`requests/${requestId}`, { status: 'booked' });

    expect(await screen.findByText('This request has closed')).toBeOnTheScreen();
  });
});
