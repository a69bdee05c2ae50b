import { durations, toCoordinates } from '@farelane/domain';

import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { postRequest } from '../../support/backend/requestHelpers';
import { KORAMANGALA, MYSORE_PALACE } from '../../support/builders/samples';

let backend: TestBackend;
let rider: TestUser;
let operator: TestUser;
let requestId: string;

const listPreviews = async (user: TestUser) => (await user.run('listRequestPreviews', {})).requests;

beforeEach(async () => {
  backend = createTestBackend();
  rider = await backend.createRider();
  operator = await backend.createOperator({ status: 'pending' });
  requestId = await postRequest(backend, rider, { note: 'Two bags' });
});

describe('listRequestPreviews', () => {
  it('lists an open request without its note or rider', async () => {
    const [preview] = await listPreviews(operator);

    expect(preview).toMatchObject({ id: requestId, proposedPrice: 2800_00 });
    expect(preview).not.toHaveProperty('note');
    expect(preview).not.toHaveProperty('riderId');
  });

  it('omits a request outside the service area', async () => {
    const serviceCentre = toCoordinates(MYSORE_PALACE);
    const mysuruOperator = await backend.createOperator({ status: 'pending', serviceCentre });
    const localId = await postRequest(backend, rider, {
      pickup: MYSORE_PALACE,
      dropoff: KORAMANGALA,
    });

    expect(await listPreviews(mysuruOperator)).toMatchObject([{ id: localId }]);
  });

  it('omits a request at its expiry', async () => {
    backend.clock.advance(durations.requestLifetime);

    expect(await listPreviews(operator)).toEqual([]);
  });

  it('omits a cancelled request', async () => {
    await rider.run('cancelRequest', { requestId });

    expect(await listPreviews(operator)).toEqual([]);
  });

  it('refuses a suspended operator', async () => {
    const suspendedOperator = await backend.createOperator({ status: 'suspended' });

    await expectRefusal(listPreviews(suspendedOperator), 'operatorNotApproved');
  });

  it('refuses a rider', async () => {
    await expectRefusal(listPreviews(rider), 'forbidden');
  });
});
