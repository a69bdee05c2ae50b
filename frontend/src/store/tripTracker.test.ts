import { durations, limits, MINUTE_MS, SECOND_MS } from '@farelane/domain';

import { useClockStore } from './clockStore';
import { useConnectionStore } from './connectionStore';
import { getBufferedPings, usePingBuffer } from './pingBuffer';
import { createTripTracker, useTrackerStatusStore } from './tripTracker';

const START_AT = Date.UTC(2027, 0, 16, 4, 0, 7);
const POSITION = { lat: 12.9, lng: 77.6 };
const TRIP = { tripId: 'trip', deviceId: 'phone', target: { lat: 12.3, lng: 76.6 } };

function createTestTracker() {
  const location = {
    startTracking: jest.fn().mockResolvedValue(undefined),
    stopTracking: jest.fn().mockResolvedValue(undefined),
  };
  const getOptions = () => location.startTracking.mock.lastCall[0];
  const emitFixes = (seconds: number[]) =>
    seconds.forEach((second) =>
      getOptions().onFix({ ...POSITION, heading: null, timestamp: START_AT + second * SECOND_MS }),
    );
  return { tracker: createTripTracker(location), location, emitFixes };
}

const listSeconds = (count: number, step = 1) =>
  Array.from({ length: count }, (_, index) => index * step);
const listPingSeconds = () => getBufferedPings().map(({ at }) => (at - START_AT) / SECOND_MS);
const getStatus = () => useTrackerStatusStore.getState().status;

beforeEach(() => {
  jest.useFakeTimers();
  usePingBuffer.setState({ pings: [] });
  useClockStore.setState({ offsetMs: 0 });
});
afterEach(() => jest.useRealTimers());

test('the first fix is a ping at once', () => {
  const { tracker, emitFixes } = createTestTracker();
  tracker.start(TRIP);

  emitFixes([0]);

  expect(getBufferedPings()).toEqual([
    { tripId: 'trip', deviceId: 'phone', ...POSITION, heading: null, at: START_AT },
  ]);
});

test('120 fixes in 2 minutes of standing still give 12 pings, without a timer', () => {
  const { tracker, emitFixes } = createTestTracker();
  tracker.start(TRIP);

  emitFixes(listSeconds(120));

  expect(listPingSeconds()).toEqual(listSeconds(12, 10));
});

test('fixes that do not divide the interval do not slow the pings down', () => {
  const { tracker, emitFixes } = createTestTracker();
  tracker.start(TRIP);

  emitFixes(listSeconds(40, 3));

  expect(getBufferedPings()).toHaveLength(12);
});

test('pings continue after the phone’s clock is set back', () => {
  const { tracker, emitFixes } = createTestTracker();
  tracker.start(TRIP);

  emitFixes([0, -600, -595, -590]);

  expect(listPingSeconds()).toEqual([-600, -590, 0]);
});

test('a full buffer drops its oldest ping', () => {
  const { tracker, emitFixes } = createTestTracker();
  tracker.start(TRIP);

  emitFixes(listSeconds(limits.maxBufferedPings + 1, 10));

  expect(listPingSeconds()).toEqual(listSeconds(limits.maxBufferedPings + 1, 10).slice(1));
});

test('a ping carries the server’s time', () => {
  useClockStore.setState({ offsetMs: -20 * MINUTE_MS });
  const { tracker, emitFixes } = createTestTracker();
  tracker.start(TRIP);

  emitFixes([0]);

  expect(getBufferedPings()[0].at).toBe(START_AT - 20 * MINUTE_MS);
});

test('a new target keeps the ping schedule', () => {
  const { tracker, emitFixes } = createTestTracker();
  tracker.start(TRIP);
  emitFixes([0]);

  tracker.start({ ...TRIP, target: POSITION });
  emitFixes([2, 10]);

  expect(listPingSeconds()).toEqual([0, 10]);
});

test('a backlog requests a connection check', () => {
  const { tracker, emitFixes } = createTestTracker();
  const { checkRequestCount } = useConnectionStore.getState();
  tracker.start(TRIP);

  emitFixes([0, 10]);

  expect(useConnectionStore.getState().checkRequestCount).toBe(checkRequestCount + 1);
});

test('a rejected start is retried', async () => {
  const { tracker, location } = createTestTracker();
  location.startTracking.mockRejectedValueOnce(new Error('Location services are off'));

  tracker.start(TRIP);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(location.startTracking).toHaveBeenCalledTimes(2);
});

test('a start that is rejected after the stop is not retried', async () => {
  const { tracker, location } = createTestTracker();
  location.startTracking.mockRejectedValue(new Error('Location services are off'));

  tracker.start(TRIP);
  tracker.stop();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(location.startTracking).toHaveBeenCalledTimes(1);
});

test('a source that falls silent is reported as unavailable', () => {
  const { tracker, emitFixes } = createTestTracker();
  tracker.start(TRIP);
  emitFixes([0]);

  jest.advanceTimersByTime(durations.stalePosition - 1);
  expect(getStatus()).toBe('sharing');
  jest.advanceTimersByTime(1);

  expect(getStatus()).toBe('unavailable');
});

test('a fix after the stop is ignored', () => {
  const { tracker, emitFixes } = createTestTracker();
  tracker.start(TRIP);

  tracker.stop();
  emitFixes([0]);

  expect(getBufferedPings()).toEqual([]);
});

test('a stop without a start ends an orphaned native task', () => {
  const { tracker, location } = createTestTracker();

  tracker.stop();

  expect(location.stopTracking).toHaveBeenCalled();
});
