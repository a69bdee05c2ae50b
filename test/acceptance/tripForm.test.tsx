import { HOUR_MS, MINUTE_MS, type RequestDetails, type TripRequest } from '@farelane/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type Actor, createRider } from '../support/actors/actors';
import { listDocuments, readDocument } from '../support/actors/database';
import { HOME, storeEndedTrip, storeSavedPlaces } from '../support/actors/planning';
import { dropNextReply } from '../support/app/dropNextReply';
import { choosePlace, chooseTime, openTripForm } from '../support/app/planTrip';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/riderSteps';
import { fillField } from '../support/app/screenSteps';
import { KORAMANGALA } from '../support/builders/samples';

const position = { lat: KORAMANGALA.lat, lng: KORAMANGALA.lng };
let rider: Actor;

beforeEach(async () => {
  rider = await createRider();
});
afterEach(() => jest.restoreAllMocks());

const listRequests = () => listDocuments<TripRequest>('requests', { riderId: rider.id });
const getOffer = () => screen.getByLabelText('Your offer').props.value;

async function renderTripForm() {
  const app = await renderApp({ user: rider, position });
  await openTripForm();
  return app;
}

async function sendRequest() {
  await pressButton('Send request');
  await screen.findByText('Waiting for quotes');
  const [request] = await listRequests();
  const details = await readDocument<RequestDetails>(`requests/${request.id}/private/details`);
  return { request, details };
}

async function sendAndLoseReply() {
  await Promise.all([dropNextReply('createRequest'), pressButton('Send request')]);
  await screen.findByText('Your request was sent');
}

describe('tap counts', () => {
  test('a first request takes 3 taps and the typed destination', async () => {
    const press = jest.spyOn(fireEvent, 'press');
    await renderTripForm();
    const { request } = await sendRequest();

    expect(request.dropoff.label).toBe('Mysuru Palace');
    expect(press).toHaveBeenCalledTimes(3);
  });

  test('a repeat request takes 2 taps and keeps the door address', async () => {
    await storeEndedTrip(rider, Date.now() - HOUR_MS);
    const press = jest.spyOn(fireEvent, 'press');
    await renderApp({ user: rider });
    await pressButton(/^Book again/);
    const { details } = await sendRequest();

    expect(details.pickup).toEqual(KORAMANGALA);
    expect(press).toHaveBeenCalledTimes(2);
  });

  test('a saved place takes 2 taps, and operators see its locality, not its name', async () => {
    await storeSavedPlaces(rider, [HOME]);
    const press = jest.spyOn(fireEvent, 'press');
    await renderApp({ user: rider, position });
    await screen.findByText(/^Koramangala/);
    await pressButton('Home');
    const { request } = await sendRequest();

    expect(request.dropoff.label).toBe(HOME.place.label);
    expect(press).toHaveBeenCalledTimes(2);
  });
});

describe('times', () => {
  test('check 2: a pickup 10 minutes from now shows a time error and saves nothing', async () => {
    await renderTripForm();
    await chooseTime(/^Pickup time/, Date.now() + 10 * MINUTE_MS);
    await pressButton('Send request');

    expect(await screen.findByText('Pickup must be at least 30 minutes from now')).toBeVisible();
    expect(await listRequests()).toEqual([]);
  });

  test('under 10 minutes to quote, one tap moves the pickup later', async () => {
    await renderTripForm();
    await chooseTime(/^Pickup time/, Date.now() + 35 * MINUTE_MS);
    await pressButton(/^Move pickup to/);

    expect(await screen.findByText(/^Operators can quote until/)).toBeVisible();
  });

  test('a time just after midnight is shown in the region’s zone and stored in UTC', async () => {
    const pickupAt = new Date(Date.now() + 48 * HOUR_MS).setUTCHours(19, 0, 0, 0);
    await renderTripForm();
    await chooseTime(/^Pickup time/, pickupAt);
    await screen.findByRole('button', { name: 'Pickup time, 12:30 AM' });

    expect((await sendRequest()).request.pickupAt).toBe(pickupAt);
  });

  test('the date picker stays mounted while the form renders again', async () => {
    await renderTripForm();
    await pressButton(/^Pickup date/);
    const picker = await screen.findByTestId('date-time-picker');
    await fillField('Your offer', '3100');
    await screen.findByText('₹3,100');

    expect(screen.getByTestId('date-time-picker')).toBe(picker);
  });

  test('a return before the pickup shows an error at the return time', async () => {
    await renderTripForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Round trip' }));
    await chooseTime(/^Return time/, Date.now());

    expect(await screen.findByText('The return must be after the pickup')).toBeVisible();
  });
});

describe('car, price and passenger', () => {
  test('a fifth passenger selects the SUV', async () => {
    await renderTripForm();
    for (let count = 1; count < 5; count += 1) await pressButton('Increase passengers');

    expect(await screen.findByRole('radio', { name: 'SUV, 6 seats' })).toBeChecked();
  });

  test('the price follows the fare guide', async () => {
    await renderTripForm();
    const sedanOffer = getOffer();
    fireEvent.press(screen.getByRole('radio', { name: /^Van/ }));

    await waitFor(() => expect(getOffer()).not.toBe(sedanOffer));
  });

  test('an edited price stays when the car changes', async () => {
    await renderTripForm();
    await fillField('Your offer', '₹ 2,850');
    fireEvent.press(screen.getByRole('radio', { name: /^Van/ }));

    expect((await sendRequest()).request).toMatchObject({ carType: 'van', proposedPrice: 2850_00 });
  });

  test('an invalid price names its cause', async () => {
    await renderTripForm();
    await fillField('Your offer', '12.345');
    await pressButton('Send request');

    expect(await screen.findByText(/at most two digits after the decimal/)).toBeVisible();
  });

  test('a booking for someone else stores that passenger', async () => {
    await renderTripForm();
    fireEvent(screen.getByLabelText('Book for someone else'), 'valueChange', true);
    await fillField('Passenger’s name', 'ಆಶಾ');
    await fillField('Passenger’s mobile number', '091000 00009');

    expect((await sendRequest()).details.passenger).toEqual({
      name: 'ಆಶಾ',
      phone: '+919100000009',
    });
  });

  test('a destination without a road connection cannot be sent', async () => {
    await renderTripForm();
    await pressButton(/^Edit places/);
    await choosePlace('Drop-off', 'Kavaratti');

    expect(await screen.findByText(/^No road connects these two places/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });
});

describe('drafts', () => {
  test('the draft is back after a restart', async () => {
    const { adapters } = await renderTripForm();
    await fillField('Note for the operator (optional)', 'Two large suitcases');
    await screen.findByDisplayValue('Two large suitcases');

    await renderApp({ storedItems: adapters.storage.items });
    await pressButton('Continue your draft, Koramangala to Mysuru Palace');

    expect(await screen.findByDisplayValue('Two large suitcases')).toBeVisible();
  });

  test('a draft whose time has passed gets a new one, and says so', async () => {
    const { adapters } = await renderTripForm();
    await chooseTime(/^Pickup time/, Date.now() - HOUR_MS);
    await screen.findByText('Pickup must be at least 30 minutes from now');

    await renderApp({ storedItems: adapters.storage.items });
    await pressButton(/^Continue your draft/);

    expect(await screen.findByText('We moved your pickup time')).toBeVisible();
  });

  test('a corrupt draft is ignored', async () => {
    const storedItems = new Map([
      ['farelane.tripDraft', '{"state":{"pickup":{"label":'],
      ['farelane.drafts', '{"state":{"drafts":[["tripForm",{"pickupAt":"soon"}]]},"version":1}'],
    ]);
    await renderApp({ user: rider, position, storedItems });
    await openTripForm();

    expect((await sendRequest()).request.passengers).toBe(1);
  });

  test('offline, sending is disabled', async () => {
    const app = await renderTripForm();
    await app.setAirplaneMode(true);

    expect(await screen.findByText('You’re offline')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  test('Back from the Quote Board leads to Home, without the sent draft', async () => {
    await renderTripForm();
    await sendRequest();
    await pressButton('Back');

    expect(await screen.findByText('Your trips')).toBeVisible();
    expect(screen.queryByText('Continue your draft')).toBeNull();
  });

  test('sending again after a lost reply yields one request', async () => {
    await renderTripForm();
    await sendAndLoseReply();
    await sendRequest();

    expect(await listRequests()).toHaveLength(1);
  });

  test('a draft changed after a lost reply is not answered by the earlier request', async () => {
    await renderTripForm();
    await sendAndLoseReply();
    await fillField('Your offer', '3333');
    await sendRequest();

    expect((await listRequests()).map((request) => request.proposedPrice)).toContain(3333_00);
  });
});
