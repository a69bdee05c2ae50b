import { MINUTE_MS, SECOND_MS } from '@farelane/domain';
import { FirebaseError } from 'firebase/app';

import { markOffline, markOnline } from './connectionStore';
import { bufferPing, getBufferedPings, usePingBuffer } from './pingBuffer';
import { startPingUploader, waitForPingUpload } from './pingUploader';

let stopUploader = () => {};

function bufferPingsAt(...times: number[]) {
  const ping = { tripId: 'trip', deviceId: 'phone', lat: 12.9, lng: 77.6, heading: null };
  times.forEach((at) => bufferPing({ ...ping, at }));
}

async function startUploader(writePing = jest.fn().mockResolvedValue(undefined)) {
  stopUploader = startPingUploader(writePing);
  await flushPromises();
  return () => writePing.mock.calls.map(([ping]) => ping.at);
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listBufferedTimes = () => getBufferedPings().map((ping) => ping.at);

beforeEach(() => {
  jest.useFakeTimers();
  usePingBuffer.setState({ pings: [] });
  markOnline();
});
afterEach(() => {
  stopUploader();
  jest.useRealTimers();
});

test('uploads the buffer in time order', async () => {
  bufferPingsAt(30, 10, 20);

  const listWrittenTimes = await startUploader();

  expect(listWrittenTimes()).toEqual([10, 20, 30]);
  expect(listBufferedTimes()).toEqual([]);
});

test('keeps each ping, sent once, until the server acknowledges it', async () => {
  const listWrittenTimes = await startUploader(jest.fn(() => new Promise(() => {})));

  bufferPingsAt(10, 20);
  await flushPromises();

  expect(listWrittenTimes()).toEqual([10, 20]);
  expect(listBufferedTimes()).toEqual([10, 20]);
});

test('waits for the connection to return', async () => {
  markOffline();
  bufferPingsAt(10);
  const listWrittenTimes = await startUploader();
  expect(listWrittenTimes()).toEqual([]);

  markOnline();

  expect(listWrittenTimes()).toEqual([10]);
});

test('drops a ping that the rules refuse, and goes on', async () => {
  bufferPingsAt(10, 20);
  const refusal = new FirebaseError('permission-denied', 'Refused by the rules');

  const listWrittenTimes = await startUploader(jest.fn().mockRejectedValueOnce(refusal));

  expect(listWrittenTimes()).toEqual([10, 20]);
  expect(listBufferedTimes()).toEqual([]);
});

test('retries a ping that failed otherwise when the next one arrives', async () => {
  bufferPingsAt(10);
  const listWrittenTimes = await startUploader(jest.fn().mockRejectedValueOnce(new Error('I/O')));

  bufferPingsAt(20);
  await flushPromises();

  expect(listWrittenTimes()).toEqual([10, 10, 20]);
});

test('waitForPingUpload resolves once the buffer is empty', async () => {
  bufferPingsAt(10, 20);
  const timesAtResolution = waitForPingUpload().then(listBufferedTimes);

  await startUploader();

  expect(await timesAtResolution).toEqual([]);
});

test('waitForPingUpload rejects as unavailable when the upload stalls', async () => {
  bufferPingsAt(10);
  const upload = waitForPingUpload();

  jest.advanceTimersByTime(MINUTE_MS);

  await expect(upload).rejects.toMatchObject({ code: 'unavailable' });
});

test('waitForPingUpload outlasts a slow upload that makes progress', async () => {
  bufferPingsAt(10, 20, 30);
  const upload = waitForPingUpload();
  await startUploader(
    jest.fn(({ at }) => new Promise((resolve) => setTimeout(resolve, 2 * at * SECOND_MS))),
  );

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  await expect(upload).resolves.toBeUndefined();
});
