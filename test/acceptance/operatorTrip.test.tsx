import { DAY_MS, durations, HOUR_MS, limits, MINUTE_MS, SECOND_MS } from '@farelane/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createOperator } from '../support/actors/actors';
import { createBooking, readTripSecrets } from '../support/actors/bookings';
import { patchDocument } from '../support/actors/database';
import {
  movePhone,
  openOperatorTrip,
  readTrip,
  submitPickupCode,
  takeOverTrip,
  waitUntilTracking,
} from '../support/app/driverSteps';
import { openFromMenu } from '../support/app/marketSteps';
import { pressButton } from '../support/app/riderSteps';
import { fillField } from '../support/app/screenSteps';
import { KORAMANGALA, MYSORE_PALACE } from '../support/builders/samples';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const createImminentBooking = () =>
  createBooking('paid', { request: { pickupAt: Date.now() + HOUR_MS } });

describe('setting off', () => {
  test('an unpaid trip shows the time left to pay and cannot be started', async () => {
    await openOperatorTrip((await createBooking('accepted')).operator);

    expect(await screen.findByText(/^1[45]:\d\d left$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start pickup' })).toBeNull();
  });

  test('Start pickup asks for the location permission and starts tracking', async () => {
    const { operator, tripId } = await createImminentBooking();
    const { adapters } = await openOperatorTrip(operator, { locationPermission: 'undetermined' });

    await pressButton('Start pickup');

    await waitUntilTracking(adapters);
    expect((await readTrip(tripId)).status).toBe('enRoute');
  });

  test('without the location permission it cannot start and offers the settings', async () => {
    const { operator } = await createImminentBooking();
    const { adapters } = await openOperatorTrip(operator, { locationPermission: 'blocked' });

    await pressButton('Open settings');

    expect(adapters.system.openSettings).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Start pickup' })).toBeDisabled();
  });

  test('more than 3 hours early it asks for confirmation', async () => {
    const { operator, tripId } = await createBooking('paid');
    await openOperatorTrip(operator);

    await pressButton('Start pickup');
    await screen.findByText('Set off this early?');
    expect((await readTrip(tripId)).status).toBe('confirmed');
    await pressButton('Yes, start now');

    expect(await screen.findByText('Drive to the pickup')).toBeOnTheScreen();
  });

  test('Call dials the passenger, not the rider who booked', async () => {
    const passenger = { name: 'Asha', phone: '+919100000008' };
    await openOperatorTrip((await createBooking('paid', { request: { passenger } })).operator);

    await pressButton('Call Asha');

    expect(openURL).toHaveBeenLastCalledWith('tel:+919100000008');
  });

  test('Navigate leads to the exact pickup', async () => {
    await openOperatorTrip((await createBooking('paid')).operator);

    await pressButton('Navigate to Koramangala');

    expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('12.93524,77.62448'));
  });
});

describe('at the pickup', () => {
  test('an arrival from far away is shown as not counting until it is repeated', async () => {
    const { operator } = await createBooking('enRoute');
    const { adapters } = await openOperatorTrip(operator, { position: MYSORE_PALACE });

    await pressButton('I’ve arrived');
    await screen.findByText('Too far to count as arrived');
    await movePhone(adapters, KORAMANGALA);
    await pressButton('I’ve arrived');

    expect(await screen.findByText('The rider knows you’re here')).toBeOnTheScreen();
  });

  test('the code starts the trip without a reported arrival', async () => {
    const { operator, tripId } = await createBooking('enRoute');
    await openOperatorTrip(operator);

    await pressButton('Enter code');
    await submitPickupCode((await readTripSecrets(tripId)).pickupCode);

    expect(await screen.findByText('On the trip')).toBeOnTheScreen();
  });

  test('an incomplete code uses no try', async () => {
    const { operator, tripId } = await createBooking('arrived');
    await openOperatorTrip(operator);
    await screen.findByText('Enter the pickup code');

    await submitPickupCode('48');

    expect(await screen.findByText('Enter the 4-digit code')).toBeOnTheScreen();
    expect((await readTrip(tripId)).wrongCodeCount).toBe(0);
  });

  test('check 7: three wrong codes lock code entry for 5 minutes', async () => {
    const { operator, tripId } = await createImminentBooking();
    const wrongCode = (await readTripSecrets(tripId)).pickupCode === '0000' ? '1111' : '0000';
    await openOperatorTrip(operator);
    await pressButton('Start pickup');
    await pressButton('Enter code');

    await submitPickupCode(wrongCode);
    await screen.findByText('That code isn’t right. 2 tries left.');
    await submitPickupCode(wrongCode);
    await screen.findByText('That code isn’t right. 1 try left.');
    await submitPickupCode(wrongCode);

    await screen.findByText('Code entry is locked');
    expect(screen.getByText(/^(5:0\d|4:[45]\d) left$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
    const { codeLockedUntil, timeline } = await readTrip(tripId);
    expect(codeLockedUntil).toBe(timeline.at(-1).at + 5 * MINUTE_MS);
  });

  test('code entry reopens by itself when the lock ends', async () => {
    const { operator, tripId } = await createBooking('arrived');
    await openOperatorTrip(operator);
    await screen.findByText('Enter the pickup code');

    await patchDocument(`trips/${tripId}`, { codeLockedUntil: Date.now() + 3 * SECOND_MS });

    await screen.findByText('Code entry is locked');
    expect(await screen.findByText('Enter the pickup code')).toBeOnTheScreen();
  });

  test('after the last lock, only a new code from the rider reopens entry', async () => {
    const { rider, operator, tripId } = await createBooking('arrived');
    await patchDocument(`trips/${tripId}`, { codeLockCount: limits.maxPickupCodeLocks });
    await openOperatorTrip(operator);
    await screen.findByText('You need a new code');

    await rider.run('replacePickupCode', { tripId });

    expect(await screen.findByText(/^3 tries left/)).toBeOnTheScreen();
  });
});

describe('ending', () => {
  test('End trip at the destination completes it in one tap and shows the earnings', async () => {
    const { adapters } = await takeOverTrip((await createBooking('inProgress')).operator);
    await movePhone(adapters, MYSORE_PALACE);

    await pressButton('End trip');

    await screen.findByText('Trip completed');
    expect(screen.getByText('₹2,900')).toBeOnTheScreen();
  });

  test('End trip far from the destination asks for confirmation', async () => {
    const { operator, tripId } = await createBooking('inProgress');
    const { adapters } = await takeOverTrip(operator);
    await movePhone(adapters, KORAMANGALA);

    await pressButton('End trip');

    expect(await screen.findByText(/^The car is 150 km from Mysore Palace/)).toBeOnTheScreen();
    expect((await readTrip(tripId)).status).toBe('inProgress');
  });

  test('a round trip pauses tracking for its stay and resumes it for the return', async () => {
    const pickupAt = Date.now() + HOUR_MS;
    const { operator } = await createBooking('inProgress', {
      request: { tripType: 'round', pickupAt, returnAt: pickupAt + HOUR_MS },
      quote: { terms: { extraCaps: {}, roundTrip: { carStaysWithRider: true, includedKm: 400 } } },
    });
    const { adapters } = await takeOverTrip(operator);
    await movePhone(adapters, MYSORE_PALACE);

    await pressButton('Reached destination');
    await screen.findByText(/^Return: /);
    await waitFor(() => expect(adapters.location.isTracking()).toBe(false));
    await pressButton('Start return');

    await waitUntilTracking(adapters);
    expect(await screen.findByRole('button', { name: 'End trip' })).toBeOnTheScreen();
  });
});

describe('changes', () => {
  test('the screen updates by itself when the rider cancels', async () => {
    const { rider, operator, tripId } = await createImminentBooking();
    await openOperatorTrip(operator);
    await screen.findByText('Start pickup');

    await rider.run('cancelTripAsRider', {
      tripId,
      cause: 'changeOfPlans',
      expectedRefundAmount: 1450_00,
    });

    await screen.findByText('The rider cancelled');
    expect(screen.getByText('₹1,450')).toBeOnTheScreen();
  });

  test('cancelling needs a reason and refunds the amount that it showed', async () => {
    const { operator, tripId } = await createBooking('paid');
    await openOperatorTrip(operator);
    await pressButton('Cancel trip');

    await pressButton('Cancel and refund ₹2,900');
    await screen.findByText('Tell the rider why');
    await pressButton('Car broke down');
    await pressButton('Cancel and refund ₹2,900');

    await screen.findByText('You cancelled this trip');
    expect(await readTrip(tripId)).toMatchObject({
      refundAmount: 2900_00,
      cancellation: { note: 'Car broke down' },
    });
  });

  test('an absent rider can be reported once the wait is over', async () => {
    const { operator, tripId } = await createBooking('arrived');
    const { adapters } = await takeOverTrip(operator);
    await movePhone(adapters, KORAMANGALA);
    expect(screen.queryByRole('button', { name: 'Rider didn’t come' })).toBeNull();
    const arrivedAt = Date.now() - durations.riderAbsentGrace;
    await patchDocument(`trips/${tripId}`, { pickupAt: arrivedAt, arrivedAt });

    await pressButton('Rider didn’t come');
    await pressButton('Cancel and refund ₹1,450');

    expect(await screen.findByText('The rider didn’t come')).toBeOnTheScreen();
  });

  test('the car can be changed before pickup', async () => {
    const { operator, tripId } = await createBooking('paid');
    await openOperatorTrip(operator);
    await pressButton('Change car or driver');

    await fillField('Number plate', 'ka05mn4821');
    await pressButton('Save and tell the rider');

    await screen.findByText('Car and driver saved');
    expect((await readTrip(tripId)).vehicle.plate).toBe('KA 05 MN 4821');
  });
});

describe('the trip list', () => {
  test('lists active trips under their day, then past trips', async () => {
    const { operator } = await createBooking('completed');
    await createBooking('paid', { operator, request: { pickupAt: Date.now() + DAY_MS } });

    await openFromMenu(operator, 'Trips');

    await screen.findByText('Past trips');
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Trips', 'Tomorrow', 'Past trips']);
  });

  test('warns on both trips when one plate has two at the same time', async () => {
    const operator = await createOperator();
    await createBooking('paid', { operator });
    await createBooking('paid', { operator });

    await openFromMenu(operator, 'Trips');

    expect(await screen.findAllByText('KA 01 AB 1234 is booked at this time')).toHaveLength(2);
  });
});
