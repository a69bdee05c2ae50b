import { getServiceCells } from '@farelane/domain';

import { getPushTokens } from '../../../backend/src/repositories/accountRecords';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { postRequest, readQuote } from '../../support/backend/requestHelpers';
import { buildOperatorDetails, buildQuoteInput } from '../../support/builders/inputs';
import { BENGALURU_CENTRE, SAMPLE_NOW } from '../../support/builders/samples';

const RIDER_INPUT = { role: 'rider', name: " D'Souza ", phone: '091000 00001' } as const;
const OPERATOR_INPUT = {
  ...RIDER_INPUT,
  role: 'operator',
  operator: buildOperatorDetails(),
} as const;

let backend: TestBackend;

const readProfile = async ({ id }: TestUser) =>
  (await backend.collections.operatorProfiles.doc(id).get()).data();

beforeEach(() => {
  backend = createTestBackend();
});

describe('createProfile', () => {
  let user: TestUser;

  const readUser = async () => (await backend.collections.users.doc(user.id).get()).data();

  beforeEach(async () => {
    user = await backend.createSignedInUser();
  });

  it('stores a rider with normalised details', async () => {
    await user.run('createProfile', RIDER_INPUT);

    expect(await readUser()).toEqual({
      id: user.id,
      authSubject: user.id,
      role: 'rider',
      name: "D'Souza",
      phone: '+919100000001',
      createdAt: SAMPLE_NOW,
      deletedAt: null,
    });
  });

  it('starts an operator as pending, with the default radius and refund', async () => {
    await user.run('createProfile', OPERATOR_INPUT);

    expect(await readProfile(user)).toMatchObject({
      status: 'pending',
      serviceRadiusKm: 50,
      lateRefundPercent: 50,
      ratingCount: 0,
    });
  });

  it('changes nothing when repeated', async () => {
    await user.run('createProfile', RIDER_INPUT);
    backend.clock.advance(1);
    await user.run('createProfile', RIDER_INPUT);

    expect(await readUser()).toMatchObject({ createdAt: SAMPLE_NOW });
  });

  it('refuses a second role', async () => {
    await user.run('createProfile', RIDER_INPUT);

    await expectRefusal(user.run('createProfile', OPERATOR_INPUT), 'roleAlreadySet');
  });
});

describe('updateOperatorProfile', () => {
  it('moves the service cells with the area, and keeps the approval', async () => {
    const operator = await backend.createOperator();
    await operator.run('updateOperatorProfile', buildOperatorDetails({ serviceRadiusKm: 300 }));

    expect(await readProfile(operator)).toMatchObject({
      status: 'approved',
      serviceCells: getServiceCells({ serviceCentre: BENGALURU_CENTRE, serviceRadiusKm: 300 }),
    });
  });

  it('refuses a radius over 300 km', async () => {
    const operator = await backend.createOperator();
    const details = buildOperatorDetails({ serviceRadiusKm: 301 });

    await expectRefusal(operator.run('updateOperatorProfile', details), 'invalidInput');
  });

  it.each(['companyName', 'licenceNo'])('returns to pending when %s changes', async (field) => {
    const operator = await backend.createOperator();
    await operator.run('updateOperatorProfile', buildOperatorDetails({ [field]: 'CHANGED' }));

    expect(await readProfile(operator)).toMatchObject({ status: 'pending', [field]: 'CHANGED' });
  });

  it('withdraws the quotes of an operator who returns to pending', async () => {
    const operator = await backend.createOperator();
    const requestId = await postRequest(backend, await backend.createRider());
    await operator.run('sendQuote', buildQuoteInput(requestId));
    await operator.run('updateOperatorProfile', buildOperatorDetails({ companyName: 'Changed' }));

    expect(await readQuote(backend, requestId, operator)).toMatchObject({ status: 'withdrawn' });
  });

  it('keeps a suspended operator suspended', async () => {
    const operator = await backend.createOperator({ status: 'suspended' });
    await operator.run('updateOperatorProfile', buildOperatorDetails({ companyName: 'Changed' }));

    expect(await readProfile(operator)).toMatchObject({ status: 'suspended' });
  });

  it('refuses a rider', async () => {
    const rider = await backend.createRider();

    await expectRefusal(rider.run('updateOperatorProfile', buildOperatorDetails()), 'forbidden');
  });
});

describe('registerPush', () => {
  const readToken = async ({ id }: TestUser) =>
    (await getPushTokens(backend.context.firestore).doc(id).get()).data()?.token;

  it("stores the gateway's token", async () => {
    const rider = await backend.createRider();
    await rider.run('registerPush', {});

    expect(await readToken(rider)).toBe(`push_${rider.id}`);
  });

  it('succeeds and stores nothing when the gateway fails', async () => {
    const rider = await backend.createRider();
    backend.push.setFailing(true);
    await rider.run('registerPush', {});

    expect(await readToken(rider)).toBeUndefined();
  });

  it('succeeds without a gateway', async () => {
    const rider = await backend.createRider();
    backend.context.gateways.push = null;

    expect(await rider.run('registerPush', {})).toBeNull();
  });
});
