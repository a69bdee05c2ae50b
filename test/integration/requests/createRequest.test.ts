import { durations, getPointCells, HOUR_MS, limits, toPublicPlace } from '@farelane/domain';

import { estimateRoute } from '../../../backend/src/services/places/estimateRoute';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { postRequest, readRequest } from '../../support/backend/requestHelpers';
import { buildOperatorProfile } from '../../support/builders/documents';
import { buildRequestInput } from '../../support/builders/inputs';
import { KORAMANGALA, MYSORE_PALACE, SAMPLE_NOW } from '../../support/builders/samples';

const PUBLIC_PICKUP = toPublicPlace(KORAMANGALA);
const PASSENGER = { name: 'Meera Rao', phone: '+919100000009' };

let backend: TestBackend;
let rider: TestUser;

beforeEach(async () => {
  backend = createTestBackend();
  rider = await backend.createRider();
});

describe('documents', () => {
  it('holds only rounded places and no person in the public request', async () => {
    const requestId = await postRequest(backend, rider, { passenger: PASSENGER, note: 'Two bags' });

    expect(await readRequest(backend, requestId)).toEqual({
      id: requestId,
      riderId: rider.id,
      pickup: { label: 'Koramangala', lat: 12.94, lng: 77.62 },
      dropoff: { label: 'Mysore Palace', lat: 12.31, lng: 76.66 },
      pickupCells: getPointCells(PUBLIC_PICKUP),
      pickupAt: SAMPLE_NOW + 4 * HOUR_MS,
      tripType: 'oneWay',
      returnAt: null,
      carType: 'sedan',
      passengers: 3,
      distanceKm: estimateRoute(KORAMANGALA, MYSORE_PALACE).distanceKm,
      proposedPrice: 2800_00,
      currency: 'INR',
      note: 'Two bags',
      status: 'open',
      tripId: null,
      previousRequestId: null,
      expiresAt: SAMPLE_NOW + 2 * HOUR_MS,
      createdAt: SAMPLE_NOW,
    });
  });

  it('holds the exact places and the passenger in the private details', async () => {
    const requestId = await postRequest(backend, rider, { passenger: PASSENGER });

    expect((await backend.collections.getRequestDetails(requestId).get()).data()).toEqual({
      riderId: rider.id,
      pickup: KORAMANGALA,
      dropoff: MYSORE_PALACE,
      passenger: PASSENGER,
    });
  });

  it('doubles the distance of a round trip', async () => {
    const requestId = await postRequest(backend, rider, {
      tripType: 'round',
      returnAt: SAMPLE_NOW + 12 * HOUR_MS,
    });

    expect(await readRequest(backend, requestId)).toMatchObject({
      distanceKm: 2 * estimateRoute(KORAMANGALA, MYSORE_PALACE).distanceKm,
    });
  });

  it('expires 30 minutes before a pickup that is near', async () => {
    const requestId = await postRequest(backend, rider, { pickupAt: SAMPLE_NOW + HOUR_MS });

    expect(await readRequest(backend, requestId)).toMatchObject({
      expiresAt: SAMPLE_NOW + HOUR_MS / 2,
    });
  });
});

describe('validation', () => {
  it.each([durations.minPickupLead, durations.maxPickupLead])(
    'accepts a pickup %d ms ahead',
    async (leadMs) => {
      const requestId = await postRequest(backend, rider, { pickupAt: SAMPLE_NOW + leadMs });

      expect(await readRequest(backend, requestId)).toBeDefined();
    },
  );

  it.each([
    ['pickupAt', { pickupAt: SAMPLE_NOW + durations.minPickupLead - 1 }],
    ['pickupAt', { pickupAt: SAMPLE_NOW + durations.maxPickupLead + 1 }],
    ['returnAt', { tripType: 'round' as const }],
    ['dropoff', { dropoff: KORAMANGALA }],
    ['carType', { passengers: 5 }],
    ['proposedPrice', { proposedPrice: 0 }],
  ])('names %s and saves nothing for %j', async (field, overrides) => {
    await expectRefusal(postRequest(backend, rider, overrides), 'invalidInput', {
      fieldErrors: { [field]: expect.any(String) },
    });

    expect((await backend.collections.requests.get()).size).toBe(0);
  });

  it('refuses an operator', async () => {
    await expectRefusal(postRequest(backend, await backend.createOperator()), 'forbidden');
  });

  it('refuses a user without a profile', async () => {
    await expectRefusal(
      postRequest(backend, await backend.createSignedInUser()),
      'profileRequired',
    );
  });
});

describe('open request limit', () => {
  beforeEach(async () => {
    for (let index = 0; index < limits.maxOpenRequests; index++) await postRequest(backend, rider);
  });

  it('refuses one more', async () => {
    await expectRefusal(postRequest(backend, rider), 'tooManyOpenRequests');
  });

  it('admits one of two concurrent requests for the last slot', async () => {
    const { docs } = await backend.collections.requests.limit(1).get();
    await rider.run('cancelRequest', { requestId: docs[0]?.id ?? '' });

    const results = await Promise.allSettled([
      postRequest(backend, rider),
      postRequest(backend, rider),
    ]);

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('does not count requests that are past their expiry', async () => {
    backend.clock.advance(durations.requestLifetime);

    expect(await readRequest(backend, await postRequest(backend, rider))).toBeDefined();
  });
});

describe('concurrent riders', () => {
  it('need no transaction retry', async () => {
    const riders = await Promise.all(Array.from({ length: 10 }, () => backend.createRider()));
    // Each attempt of a transaction reads the clock once.
    const getNow = jest.spyOn(backend.context, 'getNow');
    await Promise.all(riders.map((sender) => postRequest(backend, sender)));

    expect(getNow).toHaveBeenCalledTimes(10);
  });
});

describe('a repeated call', () => {
  it('returns the request even when its pickup time is no longer valid', async () => {
    const input = buildRequestInput(SAMPLE_NOW);
    await rider.run('createRequest', input);
    backend.clock.set(input.pickupAt);

    expect(await rider.run('createRequest', input)).toEqual({ requestId: input.requestId });
  });

  it('pushes once for a double tap', async () => {
    await backend.createOperator();
    const input = buildRequestInput(SAMPLE_NOW);
    await Promise.all([rider.run('createRequest', input), rider.run('createRequest', input)]);

    expect(backend.push.sentMessages).toHaveLength(1);
  });

  it("refuses the id of another rider's request", async () => {
    const requestId = await postRequest(backend, await backend.createRider());

    await expectRefusal(postRequest(backend, rider, { requestId }), 'forbidden');
  });
});

describe('push', () => {
  const listRecipientIds = () => backend.push.sentMessages.map(({ userId }) => userId);

  it('tells an operator the price, route and time', async () => {
    const operator = await backend.createOperator();
    const requestId = await postRequest(backend, rider);

    expect(backend.push.sentMessages).toEqual([
      {
        userId: operator.id,
        refId: requestId,
        title: 'New request: Sedan',
        body: '₹2,800 for Koramangala to Mysore Palace, Sat 16 Jan, 1:30 PM.',
      },
    ]);
  });

  it('writes no notification', async () => {
    const operator = await backend.createOperator();
    await postRequest(backend, rider);

    expect(await backend.listNotifications(operator.id)).toEqual([]);
  });

  it('skips operators who are not approved', async () => {
    await backend.createOperator({ status: 'pending' });
    await backend.createOperator({ status: 'suspended' });
    await postRequest(backend, rider);

    expect(listRecipientIds()).toEqual([]);
  });

  it('reaches only areas that hold the pickup', async () => {
    // 0.1 degrees of latitude are 11.1 km.
    const serviceCentre = { lat: PUBLIC_PICKUP.lat + 0.1, lng: PUBLIC_PICKUP.lng };
    await backend.createOperator({ serviceCentre, serviceRadiusKm: 11 });
    const coveringOperator = await backend.createOperator({ serviceCentre, serviceRadiusKm: 12 });
    await postRequest(backend, rider);

    expect(listRecipientIds()).toEqual([coveringOperator.id]);
  });

  it('reaches the 50 nearest of 250 operators', async () => {
    const operatorIds = Array.from({ length: 250 }, (_, index) => `operator${999 - index}`);
    const batch = backend.context.firestore.batch();
    operatorIds.forEach((userId, index) => {
      const latOffset = index * (index % 2 === 0 ? 0.001 : -0.001);
      const serviceCentre = { lat: PUBLIC_PICKUP.lat + latOffset, lng: PUBLIC_PICKUP.lng };
      batch.set(
        backend.collections.operatorProfiles.doc(userId),
        buildOperatorProfile({ userId, serviceCentre }),
      );
    });
    await batch.commit();
    await postRequest(backend, rider);

    expect(listRecipientIds()).toEqual(operatorIds.slice(0, 50));
  });

  it('does not fail the request when the gateway fails', async () => {
    await backend.createOperator();
    backend.push.setFailing(true);

    expect(await readRequest(backend, await postRequest(backend, rider))).toBeDefined();
  });
});
