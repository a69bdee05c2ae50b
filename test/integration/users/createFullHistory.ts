import { randomUUID } from 'node:crypto';

import { toCoordinates } from '@farelane/domain';

import { TEST_CARDS } from '../../fakes/testCards';
import { createSignInClient } from '../../support/backend/createSignInClient';
import type { TestBackend, TestUser } from '../../support/backend/createTestBackend';
import { postRequest } from '../../support/backend/requestHelpers';
import { buildOperatorDetails, buildQuoteInput } from '../../support/builders/inputs';
import { KORAMANGALA } from '../../support/builders/samples';

// Every free text holds one of these markers, so that a scan finds it wherever it was copied.
const RIDER = 'RIDER-TEXT';
const OPERATOR = 'OPERATOR-TEXT';
const ADMIN = 'ADMIN-TEXT';

export const RIDER_EMAIL = 'rider@example.test';
const RIDER_PHONE = '+919100000011';
const RELATIVE = { name: `${RIDER} relative`, phone: '+919100000012' };
const HOME = { ...KORAMANGALA, address: `${RIDER} address` };
const OPERATOR_PHONE = '+919100000021';
const GARAGE = { lat: 12.97163, lng: 77.59468 };
const CAR = { carModel: `${OPERATOR} model`, plate: 'KA 05 ZZ 9876' };
const DRIVER = { driverName: `${OPERATOR} driver`, driverPhone: '+919100000022' };
const PING = { lat: 12.61234, lng: 77.11234, heading: null, deviceId: 'operator-device' };

async function createParties(backend: TestBackend) {
  const client = createSignInClient(backend);
  const rider = await backend.createSignedInUser(await client.signIn(RIDER_EMAIL));
  const operator = await backend.createSignedInUser(await client.signIn(OPERATOR_PHONE));
  const admin = await backend.createAdmin();
  await rider.run('createProfile', { role: 'rider', name: RIDER, phone: RIDER_PHONE });
  await operator.run('createProfile', {
    role: 'operator',
    name: OPERATOR,
    phone: OPERATOR_PHONE,
    operator: buildOperatorDetails({
      companyName: `${OPERATOR} company`,
      licenceNo: `${OPERATOR} licence`,
      serviceCentre: GARAGE,
      serviceCentreLabel: `${OPERATOR} garage`,
    }),
  });
  await admin.run('setOperatorStatus', { operatorId: operator.id, status: 'approved' });
  await Promise.all([rider.run('registerPush', {}), operator.run('registerPush', {})]);
  return { rider, operator, admin };
}

/** The documents that a phone writes directly. */
async function storeOwnDocuments(backend: TestBackend, rider: TestUser, operator: TestUser) {
  const documentsByPath = {
    [`contacts/${rider.id}_0`]: { ...RELATIVE, riderId: rider.id },
    [`users/${rider.id}/savedPlaces/0`]: { kind: 'home', name: RIDER, place: HOME },
    [`users/${operator.id}/cars/KA05ZZ9876`]: CAR,
    [`users/${operator.id}/drivers/0`]: { name: DRIVER.driverName, phone: DRIVER.driverPhone },
  };
  for (const [path, data] of Object.entries(documentsByPath)) {
    await backend.context.firestore.doc(path).set(data);
  }
}

/** A rider and an operator with a rated and reported trip, a cancelled trip and two open requests. */
export async function createFullHistory(backend: TestBackend) {
  const { collections, clock } = backend;
  const { rider, operator, admin } = await createParties(backend);
  await storeOwnDocuments(backend, rider, operator);

  async function postQuotedRequest() {
    const requestId = await postRequest(backend, rider, {
      pickup: HOME,
      note: RIDER,
      passenger: RELATIVE,
    });
    await operator.run('sendQuote', buildQuoteInput(requestId, { ...CAR, ...DRIVER }));
    return requestId;
  }

  async function bookTrip() {
    const tripId = randomUUID();
    const requestId = await postQuotedRequest();
    await rider.run('acceptQuote', { requestId, quoteId: operator.id, revision: 1, tripId });
    await rider.run('payTrip', { tripId, cardToken: TEST_CARDS.approve.token });
    return tripId;
  }

  const tripId = await bookTrip();
  const { pickupCode = '', shareToken = '' } =
    (await collections.getTripSecrets(tripId).get()).data() ?? {};
  await operator.run('startPickup', { tripId, deviceId: PING.deviceId });
  await collections
    .getPings(tripId)
    .doc(String(clock.now))
    .set({ ...PING, tripId, at: clock.now });
  await operator.run('markArrived', { tripId, position: toCoordinates(HOME) });
  await operator.run('verifyPickupCode', { tripId, code: pickupCode });
  await operator.run('endTrip', { tripId });
  await rider.run('rateTrip', { tripId, stars: 4, comment: `${RIDER} about ${OPERATOR}` });
  await rider.run('reportProblem', {
    tripId,
    reportId: 'report',
    category: 'extraCharge',
    description: `${RIDER} about ${OPERATOR}`,
  });
  await admin.run('resolveReport', { reportId: 'report', refundAmount: 100_00, response: ADMIN });

  await operator.run('cancelTripAsOperator', {
    tripId: await bookTrip(),
    cause: 'operatorUnavailable',
    note: `${OPERATOR} about ${RIDER}`,
  });
  await operator.run('declineRequest', { requestId: await postQuotedRequest(), reason: 'noCar' });
  const openRequestId = await postQuotedRequest();

  const sharedTexts = [ADMIN, shareToken, String(PING.lat), PING.deviceId];
  return {
    tripId,
    openRequestId,
    users: { rider, operator },
    personalTexts: {
      rider: [
        ...sharedTexts,
        RIDER,
        RIDER_PHONE,
        RELATIVE.phone,
        String(HOME.lat),
        `push_${rider.id}`,
      ],
      operator: [
        ...sharedTexts,
        OPERATOR,
        OPERATOR_PHONE,
        DRIVER.driverPhone,
        CAR.plate,
        String(GARAGE.lat),
        `push_${operator.id}`,
      ],
    },
  };
}

export type FullHistory = Awaited<ReturnType<typeof createFullHistory>>;
