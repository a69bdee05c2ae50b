import { durations, HOUR_MS, MINUTE_MS, SECOND_MS } from '@farelane/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { collection, onSnapshot } from 'firebase/firestore';

import { signOutUser } from '../../frontend/src/services/auth';
import { createBooking, readTripSecrets, sendPing } from '../support/actors/bookings';
import { patchDocument } from '../support/actors/database';
import {
  drivePhone,
  listPings,
  movePhone,
  takeOverTrip,
  waitUntilTracking,
} from '../support/app/driverSteps';
import { killApp, renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/riderSteps';
import { KORAMANGALA, MYSORE_PALACE } from '../support/builders/samples';
import { getShareUrl } from '../support/emulators/addresses';

const BUFFER_KEY = 'farelane.pingBuffer';

/** A trip in progress that the app under test tracks, and that is old enough for past fixes. */
async function startDrive() {
  const booking = await createBooking('inProgress');
  await patchDocument(`trips/${booking.tripId}`, { createdAt: Date.now() - HOUR_MS });
  return { ...booking, ...(await takeOverTrip(booking.operator)), booking };
}

const readBufferedPings = ({ storage }) => JSON.parse(storage.items.get(BUFFER_KEY)).state.pings;

const waitForPingCount = (tripId: string, pingCount: number) =>
  waitFor(async () => expect(await listPings(tripId)).toHaveLength(pingCount));

afterEach(() => jest.restoreAllMocks());

test('the moving phone writes the pings that the share page shows', async () => {
  const { adapters, tripId } = await startDrive();
  const shareUrl = `${getShareUrl()}/share/${(await readTripSecrets(tripId)).shareToken}`;
  await movePhone(adapters, { ...KORAMANGALA, timestamp: Date.now() - durations.pingInterval });

  await movePhone(adapters, { lat: 12.72, lng: 77.28 });

  await waitFor(async () =>
    expect(await (await fetch(shareUrl)).text()).toContain('12.72000,77.28000'),
  );
  expect(await screen.findByText('Sharing location')).toBeOnTheScreen();
});

test('check 11: pings buffered in airplane mode are uploaded in time order', async () => {
  const { adapters, setAirplaneMode, rider, tripId } = await startDrive();
  const receivedTimes: number[] = [];
  const unsubscribe = onSnapshot(
    collection(rider.client.firestore, `trips/${tripId}/pings`),
    (snapshot) => receivedTimes.push(...snapshot.docChanges().map(({ doc }) => doc.data().at)),
  );
  await setAirplaneMode(true);
  await drivePhone(adapters, Date.now() - 2 * MINUTE_MS, 120);
  await screen.findByText('12 updates waiting');
  expect(await listPings(tripId)).toEqual([]);

  await setAirplaneMode(false);

  await waitFor(() => expect(receivedTimes).toHaveLength(12));
  unsubscribe();
  expect(receivedTimes).toEqual([...receivedTimes].sort((first, second) => first - second));
  expect(await screen.findByText('Sharing location')).toBeOnTheScreen();
});

test('a restart without signal resumes tracking and keeps the buffer', async () => {
  const drive = await startDrive();
  await drive.setAirplaneMode(true);
  await drivePhone(drive.adapters, Date.now() - MINUTE_MS, 20);
  const storedItems = drive.adapters.storage.items;

  const { adapters, setAirplaneMode } = await renderApp({ storedItems, isServerReachable: false });
  await waitUntilTracking(adapters);
  await movePhone(adapters, KORAMANGALA);
  await setAirplaneMode(true);
  await setAirplaneMode(false);

  await waitForPingCount(drive.tripId, 3);
});

test('an app killed halfway through an upload stores each ping once', async () => {
  const drive = await startDrive();
  await drive.setAirplaneMode(true);
  await drivePhone(drive.adapters, Date.now() - MINUTE_MS, 60);
  await killApp();
  // The server has half of the pings, and the phone saw no acknowledgement.
  const bufferedPings = readBufferedPings(drive.adapters);
  for (const ping of bufferedPings.slice(0, 3)) {
    await sendPing({ ...drive.booking, deviceId: ping.deviceId }, ping);
  }

  const { adapters } = await renderApp({ storedItems: drive.adapters.storage.items });

  await waitFor(() => expect(readBufferedPings(adapters)).toEqual([]));
  expect(await listPings(drive.tripId)).toMatchObject(bufferedPings);
});

test('pings resume without a restart when the location source recovers', async () => {
  const { adapters, tripId } = await startDrive();
  await act(async () => adapters.location.emitError());
  await screen.findByText('No location signal');

  await movePhone(adapters, KORAMANGALA);

  await waitForPingCount(tripId, 1);
  expect(screen.getByText('Sharing location')).toBeOnTheScreen();
});

test.each([20, -20])('pings carry the server’s time on a phone %i minutes off', async (minutes) => {
  const { operator, tripId } = await createBooking('inProgress');
  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + minutes * MINUTE_MS);
  const { adapters } = await takeOverTrip(operator);

  await movePhone(adapters, KORAMANGALA);

  await waitForPingCount(tripId, 1);
  const [ping] = await listPings(tripId);
  expect(Math.abs(ping.at - getRealNow())).toBeLessThan(MINUTE_MS);
});

test('End trip uploads the buffer first', async () => {
  const { adapters, tripId } = await startDrive();
  await drivePhone(adapters, Date.now() - 5 * MINUTE_MS, 290);
  await movePhone(adapters, { ...MYSORE_PALACE, timestamp: Date.now() - SECOND_MS });

  await pressButton('End trip');

  await screen.findByText('Trip completed');
  expect(await listPings(tripId)).toHaveLength(30);
});

describe('tracking stops', () => {
  const waitUntilStopped = ({ location }) =>
    waitFor(() => expect(location.isTracking()).toBe(false));

  test('when the trip ends', async () => {
    const { adapters, operator, tripId } = await startDrive();

    await operator.run('endTrip', { tripId });

    await waitUntilStopped(adapters);
  });

  test('when another phone takes over', async () => {
    const { adapters, operator, tripId, deviceId } = await startDrive();

    await operator.run('takeOverTracking', { tripId, deviceId });

    await waitUntilStopped(adapters);
    expect(await screen.findByText('Another phone runs this trip')).toBeOnTheScreen();
  });

  test('on sign-out', async () => {
    const { adapters, client } = await startDrive();

    await act(() => signOutUser(client));

    await waitUntilStopped(adapters);
  });
});
