import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const [, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0];
const location = jest.mocked(Location);
const onFix = jest.fn();
const onError = jest.fn();
const removeWatcher = jest.fn();

function createLocation(coords = {}) {
  return {
    timestamp: 1000,
    coords: { latitude: 12.9, longitude: 77.6, heading: 90, speed: 10, ...coords },
  };
}

async function startForegroundTracking() {
  location.startLocationUpdatesAsync.mockRejectedValue(new Error('Not allowed'));
  await deviceLocation.startTracking({ onFix, onError });
  const [, emitLocation, emitError] = location.watchPositionAsync.mock.lastCall;
  return { emitLocation, emitError };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  location.watchPositionAsync.mockResolvedValue({ remove: removeWatcher });
});

afterEach(async () => {
  await deviceLocation.stopTracking();
  jest.useRealTimers();
});

it.each([
  [true, 'denied'],
  [false, 'blocked'],
])('maps a refusal with canAskAgain %s to %s', async (canAskAgain, expected) => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });
  expect(await deviceLocation.getPermission()).toBe(expected);
});

it('reports the fixes of the background task', async () => {
  await deviceLocation.startTracking({ onFix, onError });
  await runTask({ data: { locations: [createLocation()] } });
  expect(onFix).toHaveBeenCalledWith({ lat: 12.9, lng: 77.6, heading: 90, timestamp: 1000 });
});

it.each([{ speed: 0, heading: 0 }, { heading: -1 }])('has no heading for %o', async (coords) => {
  await deviceLocation.startTracking({ onFix, onError });
  await runTask({ data: { locations: [createLocation(coords)] } });
  expect(onFix.mock.lastCall[0].heading).toBeNull();
});

it('stops a task that outlived its process', async () => {
  await runTask({ data: { locations: [createLocation()] } });
  expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

it('finishes a stop before the next start', async () => {
  await Promise.all([
    deviceLocation.stopTracking(),
    deviceLocation.startTracking({ onFix, onError }),
  ]);
  expect(location.stopLocationUpdatesAsync.mock.invocationCallOrder[0]).toBeLessThan(
    location.startLocationUpdatesAsync.mock.invocationCallOrder[0],
  );
});

it('falls back to the foreground watcher when the task is refused', async () => {
  const { emitLocation } = await startForegroundTracking();
  emitLocation(createLocation());
  expect(onFix).toHaveBeenCalledTimes(1);
});

it('restarts the watcher after an error', async () => {
  const { emitError } = await startForegroundTracking();
  emitError('Location unavailable');
  await jest.advanceTimersByTimeAsync(5000);
  expect(location.watchPositionAsync).toHaveBeenCalledTimes(2);
});

it('removes the watcher when tracking stops', async () => {
  await startForegroundTracking();
  await deviceLocation.stopTracking();
  expect(removeWatcher).toHaveBeenCalledTimes(1);
});

it('does not show the location settings dialog again after it was declined', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Unsatisfied device settings'));

  await expect(deviceLocation.getCurrentPosition()).rejects.toThrow();
  await expect(deviceLocation.getCurrentPosition()).rejects.toThrow();

  const calls = location.getCurrentPositionAsync.mock.calls;
  expect(calls.map(([options]) => options.mayShowUserSettingsDialog)).toEqual([true, false]);
});
