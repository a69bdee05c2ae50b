import { durations, isTripTracked, limits, SECOND_MS, type Trip } from '@farelane/domain';
import { doc, setDoc, Timestamp, writeBatch } from 'firebase/firestore';

import { buildOperatorProfile, buildUser } from '../support/builders/documents';
import { expectAllowed, expectDenied, setUpRulesEnvironment } from './support/rulesEnvironment';
import { buildPing, runningTrip, STORED_PING_AT, TRIP_CREATED_AT } from './support/seedDocuments';

const PING_AT = STORED_PING_AT + durations.pingInterval;

const { getFirestore, storeDocuments, resetDocuments } = setUpRulesEnvironment();

const getPingReference = (id: number) =>
  doc(getFirestore('winningOperator'), `trips/trip/pings/${id}`);

const sendPing = (at = PING_AT, overrides = {}) =>
  setDoc(getPingReference(at), { ...buildPing(at), ...overrides });

afterEach(resetDocuments);

describe('trip state', () => {
  test.each<Partial<Trip>>([
    { status: 'awaitingPayment' },
    { status: 'confirmed' },
    { status: 'enRoute' },
    { status: 'inProgress', leg: 'outbound' },
    { status: 'inProgress', leg: 'stay' },
    { status: 'inProgress', leg: 'return' },
    { status: 'completed' },
    { status: 'cancelled' },
  ])('agrees with isTripTracked for %j', async (state) => {
    const trip = { ...runningTrip, ...state };
    await storeDocuments({ 'trips/trip': trip });

    await (isTripTracked(trip) ? expectAllowed(sendPing()) : expectDenied(sendPing()));
  });
});

describe('sender', () => {
  test('refuses a phone that does not track the trip', () =>
    expectDenied(sendPing(PING_AT, { deviceId: 'otherDevice' })));

  test('lets a suspended operator finish a running trip', async () => {
    const profile = buildOperatorProfile({ userId: 'winningOperator', status: 'suspended' });
    await storeDocuments({ 'operatorProfiles/winningOperator': profile });

    await expectAllowed(sendPing());
  });

  test('refuses an operator whose account is deleted', async () => {
    const user = buildUser({ id: 'winningOperator', role: 'operator', deletedAt: PING_AT });
    await storeDocuments({ 'users/winningOperator': user });

    await expectDenied(sendPing());
  });
});

describe('time', () => {
  test("accepts the trip's creation time", () => expectAllowed(sendPing(TRIP_CREATED_AT)));

  test('refuses a time before the trip was created', () =>
    expectDenied(sendPing(TRIP_CREATED_AT - 1)));

  test('accepts a time 59 seconds ahead', () =>
    expectAllowed(sendPing(Date.now() + 59 * SECOND_MS)));

  test('refuses a time 90 seconds ahead', () =>
    expectDenied(sendPing(Date.now() + 90 * SECOND_MS)));

  test('refuses an id that differs from the time', () =>
    expectDenied(setDoc(getPingReference(PING_AT + 1), buildPing(PING_AT))));
});

describe('fields', () => {
  test.each([null, 0, 359.9])('accepts the heading %s', (heading) =>
    expectAllowed(sendPing(PING_AT, { heading })),
  );

  test.each([
    { tripId: 'otherTrip' },
    { lat: 90.1 },
    { lat: '12.9' },
    { lng: 180.1 },
    { heading: -1 },
    { heading: 361 },
    { at: String(PING_AT) },
    { speed: 40 },
  ])('refuses %j', (overrides) => expectDenied(sendPing(PING_AT, overrides)));

  test('refuses a later deleteAt', () => {
    const deleteAt = Timestamp.fromMillis(PING_AT + durations.pingRetention + SECOND_MS);

    return expectDenied(sendPing(PING_AT, { deleteAt }));
  });

  test.each(Object.keys(buildPing(PING_AT)))('refuses a ping without %s', (missingField) => {
    const entries = Object.entries(buildPing(PING_AT)).filter(([field]) => field !== missingField);

    return expectDenied(setDoc(getPingReference(PING_AT), Object.fromEntries(entries)));
  });
});

describe('upload', () => {
  test('refuses to move a stored ping', () => expectDenied(sendPing(STORED_PING_AT, { lat: 13 })));

  test('accepts a full buffer in one batch that repeats a stored ping', async () => {
    const batch = writeBatch(getFirestore('winningOperator'));
    for (let index = 0; index < limits.maxBufferedPings; index += 1) {
      const at = STORED_PING_AT + index * durations.pingInterval;
      batch.set(getPingReference(at), buildPing(at));
    }

    await expectAllowed(batch.commit());
  });
});
