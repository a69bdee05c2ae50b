import { HOUR_MS, MINUTE_MS, type ProblemReport, SECOND_MS, type Trip } from '@farelane/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createAdmin } from '../support/actors/actors';
import { createBooking, readTripSecrets, sendPing } from '../support/actors/bookings';
import {
  listDocuments,
  patchDocument,
  readDocument,
  writeDocument,
} from '../support/actors/database';
import { killApp } from '../support/app/renderApp';
import { openBooking, pressButton } from '../support/app/riderSteps';
import { getShareUrl } from '../support/emulators/addresses';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const readShareUrl = async (tripId: string) =>
  `${getShareUrl()}/share/${(await readTripSecrets(tripId)).shareToken}`;
const getOpenedUrl = () => decodeURIComponent(jest.mocked(openURL).mock.lastCall?.[0] ?? '');

describe('before pickup', () => {
  test('shows the code and plate after a restart without signal', async () => {
    const { rider, tripId } = await createBooking('paid');
    const { pickupCode } = await readTripSecrets(tripId);
    const { adapters } = await openBooking(rider);
    await screen.findByText(pickupCode);
    await killApp();

    await openBooking(rider, { storedItems: adapters.storage.items, isServerReachable: false });

    expect(await screen.findByText(pickupCode)).toBeOnTheScreen();
    expect(screen.getByLabelText('Number plate KA 01 AB 1234')).toBeOnTheScreen();
  });

  test('texts the passenger the plate, the driver’s number and the code', async () => {
    const { rider, tripId } = await createBooking('paid', {
      request: { passenger: { name: 'Asha', phone: '+919100000008' } },
    });
    const { pickupCode } = await readTripSecrets(tripId);
    await openBooking(rider);

    await pressButton('Text details to passenger');

    expect(getOpenedUrl()).toMatch(
      new RegExp(`^sms:\\+919100000008.*KA 01 AB 1234.*91000 00077.*${pickupCode}`, 's'),
    );
  });

  test('records that the plate matches', async () => {
    const { rider, tripId } = await createBooking('arrived');
    await openBooking(rider);

    await pressButton('Check the plate');
    await pressButton('Yes, they match');

    await screen.findByText('Checked');
    expect((await readDocument<Trip>(`trips/${tripId}`)).vehicleConfirmedAt).not.toBeNull();
  });

  test('a new code ends a lock', async () => {
    const { rider, tripId } = await createBooking('arrived');
    await patchDocument(`trips/${tripId}`, { codeLockCount: 5 });
    await openBooking(rider);

    await pressButton('Get a new code');

    await waitFor(() => expect(screen.queryByText('Code entry is locked')).not.toBeOnTheScreen());
    expect(await screen.findByText((await readTripSecrets(tripId)).pickupCode)).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  test('asks again when the refund changed while the sheet was open', async () => {
    const { rider, tripId } = await createBooking('paid');
    await openBooking(rider);
    await pressButton('Cancel trip');
    await patchDocument(`trips/${tripId}`, { pickupAt: Date.now() + HOUR_MS });

    await pressButton('Cancel and get ₹2,900 back');
    await screen.findByText('Your refund is now ₹1,450. Confirm again to cancel.');
    await pressButton('Cancel and get ₹1,450 back');

    expect(
      await screen.findByRole('heading', { name: 'You cancelled this trip' }),
    ).toBeOnTheScreen();
    expect(await readDocument(`trips/${tripId}`)).toMatchObject({ refundAmount: 1450_00 });
  });

  test('offers a full refund close to pickup when the car has changed', async () => {
    const { rider, operator, tripId } = await createBooking('paid', {
      request: { pickupAt: Date.now() + HOUR_MS },
    });
    await openBooking(rider);

    await operator.run('changeVehicle', {
      tripId,
      carType: 'suv',
      carModel: 'Toyota Innova',
      plate: 'KA 05 MN 4321',
      driverName: 'Imran',
    });

    expect(
      await screen.findByRole('button', { name: 'Cancel and get ₹2,900 back' }),
    ).toBeOnTheScreen();
  });

  test('shows the operator’s cancellation by itself, and posts again in one tap', async () => {
    const { rider, operator, tripId } = await createBooking('paid');
    await openBooking(rider);
    await screen.findByText('Your trip is confirmed');

    await operator.run('cancelTripAsOperator', {
      tripId,
      cause: 'operatorUnavailable',
      note: 'The car broke down',
    });
    await screen.findByText('The car broke down');
    await pressButton('Post again');

    expect(await screen.findByText('Waiting for quotes')).toBeOnTheScreen();
  });
});

describe('during the trip', () => {
  test('check 8: the marker and the share page follow the operator within 15 s', async () => {
    const booking = await createBooking('inProgress');
    const shareUrl = await readShareUrl(booking.tripId);
    await sendPing(booking, { lat: 12.9, lng: 77.5 });
    await openBooking(booking.rider);
    await screen.findByText(/^Arriving at/);
    const position = { lat: 12.72, lng: 77.28 };

    await sendPing(booking, position);

    await waitFor(
      async () => {
        expect(screen.getByLabelText('Map of the trip').props.vehicle.position).toMatchObject(
          position,
        );
        expect(await (await fetch(shareUrl)).text()).toMatch(/12\.720*(,|%2C)77\.280*/);
      },
      { timeout: 15 * SECOND_MS },
    );
  });

  test('shows the age of a stale position in place of an ETA', async () => {
    const booking = await createBooking('inProgress');
    await patchDocument(`trips/${booking.tripId}`, { createdAt: Date.now() - HOUR_MS });
    await sendPing(booking, { lat: 12.72, lng: 77.28, at: Date.now() - 4.2 * MINUTE_MS });

    await openBooking(booking.rider);

    expect(await screen.findByText('Car last seen 4 min ago')).toBeOnTheScreen();
    expect(screen.queryByText(/^Arriving at/)).toBeNull();
  });

  test('texts the live link to a trusted contact in one tap', async () => {
    const { rider, tripId } = await createBooking('inProgress');
    const contact = {
      id: `${rider.id}_0`,
      riderId: rider.id,
      name: 'Amma',
      phone: '+919100000009',
    };
    await writeDocument(`contacts/${contact.id}`, contact);
    await openBooking(rider);
    await pressButton('Share trip');

    await pressButton(/^Text Amma/);

    expect(getOpenedUrl()).toMatch(
      new RegExp(`^sms:\\+919100000009.*${await readShareUrl(tripId)}$`),
    );
  });

  test('shares the new link after it is replaced', async () => {
    const { rider, tripId } = await createBooking('inProgress');
    const { adapters } = await openBooking(rider);
    await pressButton('Share trip');
    await pressButton('Replace link');
    await pressButton('Yes, replace it');
    await screen.findByText('You have a new link');
    const newUrl = await readShareUrl(tripId);

    await waitFor(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Share link' }));
      expect(adapters.system.shareText).toHaveBeenLastCalledWith(expect.stringContaining(newUrl));
    });
  });

  test('shows the admin’s answer to a report', async () => {
    const { rider, tripId } = await createBooking('inProgress');
    await openBooking(rider);
    await pressButton('Safety');
    await pressButton(/^Report a problem/);
    fireEvent.changeText(await screen.findByLabelText('What happened?'), 'The driver is speeding');
    await pressButton('Send report');
    await screen.findByText('In review');
    const [report] = await listDocuments<ProblemReport>('reports', { tripId });

    await (
      await createAdmin()
    ).run('resolveReport', {
      reportId: report.id,
      refundAmount: 0,
      response: 'We have called the operator',
    });

    expect(await screen.findByText('We have called the operator')).toBeOnTheScreen();
  });
});

describe('after the trip', () => {
  async function completeOpenTrip() {
    const booking = await createBooking('inProgress');
    const app = await openBooking(booking.rider);
    await screen.findByText('You’re on your way');
    await booking.operator.run('endTrip', { tripId: booking.tripId });
    await screen.findByText('How was your trip?');
    return { ...booking, app };
  }

  test('check 9: 4 stars update the operator’s average, and Rate is no longer offered', async () => {
    const { operator } = await completeOpenTrip();

    fireEvent.press(screen.getByRole('radio', { name: '4 stars, Very good' }));
    await pressButton('Submit rating');

    await pressButton('History');
    await pressButton('To Mysore Palace');
    await screen.findByText('Your rating');
    expect(screen.queryByRole('button', { name: 'Rate trip' })).toBeNull();
    expect(await readDocument(`operatorProfiles/${operator.id}`)).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
    });
  });

  test('asks for stars before sending a rating', async () => {
    await completeOpenTrip();

    await pressButton('Submit rating');

    expect(await screen.findByText('Choose from 1 to 5 stars')).toBeOnTheScreen();
  });

  test('shares the receipt with its payment reference', async () => {
    const { app, tripId } = await completeOpenTrip();
    const { paymentRef } = await readDocument<Trip>(`trips/${tripId}`);
    await pressButton('Close');
    await pressButton('Receipt');

    await pressButton('Share receipt');

    expect(app.adapters.system.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`Payment reference: ${paymentRef}`),
    );
  });
});
