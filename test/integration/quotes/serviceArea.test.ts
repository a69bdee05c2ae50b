import { DAY_MS, getExpectedEndAt, toPublicPlace, type Trip } from '@farelane/domain';

import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { postRequest } from '../../support/backend/requestHelpers';
import { buildTrip } from '../../support/builders/documents';
import { buildQuoteInput } from '../../support/builders/inputs';
import { KORAMANGALA, MYSORE_PALACE } from '../../support/builders/samples';

let backend: TestBackend;
let rider: TestUser;

beforeEach(async () => {
  backend = createTestBackend();
  rider = await backend.createRider();
});

describe('a 10 km service radius', () => {
  /** 0.09 degrees of latitude are 10.008 km. The exact pickup lies 0.5 km further south. */
  async function quoteFromNorth(latOffset: number) {
    const { lat, lng } = toPublicPlace(KORAMANGALA);
    const serviceCentre = { lat: lat + latOffset, lng };
    const operator = await backend.createOperator({ serviceCentre, serviceRadiusKm: 10 });
    return operator.run('sendQuote', buildQuoteInput(await postRequest(backend, rider)));
  }

  it('holds a public pickup just inside it', async () => {
    expect(await quoteFromNorth(0.0899)).toBeNull();
  });

  it('does not hold a public pickup just outside it', async () => {
    await expectRefusal(quoteFromNorth(0.09), 'outsideServiceArea');
  });
});

describe('a pickup on the way home from a trip', () => {
  async function quoteReturnLeg(waitMs: number, overrides: Partial<Trip> = {}) {
    const operator = await backend.createOperator();
    const trip = buildTrip({ operatorId: operator.id, ...overrides });
    await backend.collections.trips.doc(trip.id).set(trip);
    const requestId = await postRequest(backend, rider, {
      pickup: MYSORE_PALACE,
      dropoff: KORAMANGALA,
      pickupAt: getExpectedEndAt(trip) + waitMs,
    });
    return operator.run('sendQuote', buildQuoteInput(requestId));
  }

  it.each([0, DAY_MS])('is exempt %d ms after that trip ends', async (waitMs) => {
    expect(await quoteReturnLeg(waitMs)).toBeNull();
  });

  it.each([-1, DAY_MS + 1])('is not exempt %d ms after that trip ends', async (waitMs) => {
    await expectRefusal(quoteReturnLeg(waitMs), 'outsideServiceArea');
  });

  it('is not exempt when that trip is cancelled', async () => {
    await expectRefusal(quoteReturnLeg(0, { status: 'cancelled' }), 'outsideServiceArea');
  });

  it("is not exempt when that trip is another operator's", async () => {
    await expectRefusal(quoteReturnLeg(0, { operatorId: 'other' }), 'outsideServiceArea');
  });
});
