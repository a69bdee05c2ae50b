import { getAccountDeletions } from '../../../backend/src/repositories/accountRecords';
import * as erasureSteps from '../../../backend/src/services/users/erasureSteps';
import { resumeAccountDeletions } from '../../../backend/src/services/users/resumeAccountDeletions';
import { createSignInClient } from '../../support/backend/createSignInClient';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { findStoredTexts } from '../../support/backend/dumpDatabase';
import { readQuote, readRequest } from '../../support/backend/requestHelpers';
import { createFullHistory, type FullHistory, RIDER_EMAIL } from './createFullHistory';

let backend: TestBackend;
let history: FullHistory;

async function setUpHistory() {
  backend = createTestBackend();
  history = await createFullHistory(backend);
}

const countUnfinishedDeletions = async () =>
  (await getAccountDeletions(backend.context.firestore).get()).size;

describe.each(['rider', 'operator'] as const)('erasure of the %s', (role) => {
  const steps = erasureSteps.listErasureSteps(role);
  const deleteAccount = () => history.users[role].run('deleteAccount', {});
  const findPersonalTexts = () =>
    findStoredTexts(backend.context.firestore, history.personalTexts[role]);

  async function deleteAccountWithFailure(completedStepCount: number) {
    const failStep = () => Promise.reject(new Error('Injected failure'));
    jest
      .spyOn(erasureSteps, 'listErasureSteps')
      .mockReturnValueOnce([...steps.slice(0, completedStepCount), failStep]);
    await deleteAccount();
    expect(await countUnfinishedDeletions()).toBe(1);
  }

  beforeEach(setUpHistory);

  it('removes every identifier and free text from the database', async () => {
    expect(await findPersonalTexts()).toEqual(history.personalTexts[role]);

    await deleteAccount();

    expect(await findPersonalTexts()).toEqual([]);
  });

  it('finishes when run twice at once', async () => {
    await Promise.all([deleteAccount(), deleteAccount()]);

    expect(await findPersonalTexts()).toEqual([]);
    expect(await countUnfinishedDeletions()).toBe(0);
  });

  it.each([...steps.keys(), steps.length])(
    'resumes after a failure that follows %d steps',
    async (count) => {
      await deleteAccountWithFailure(count);
      await resumeAccountDeletions(backend.context);

      expect(await findPersonalTexts()).toEqual([]);
      expect(await countUnfinishedDeletions()).toBe(0);
    },
  );

  it('resumes when the command is repeated', async () => {
    await deleteAccountWithFailure(0);
    await deleteAccount();

    expect(await findPersonalTexts()).toEqual([]);
  });
});

describe('a deleted rider', () => {
  beforeAll(async () => {
    await setUpHistory();
    await history.users.rider.run('deleteAccount', {});
  });

  it('has no Auth user', async () => {
    await expect(backend.context.auth.getUser(history.users.rider.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('has no notifications', async () => {
    expect(await backend.listNotifications(history.users.rider.id)).toEqual([]);
  });

  it('leaves no open request', async () => {
    expect(await readRequest(backend, history.openRequestId)).toMatchObject({
      status: 'cancelled',
    });
  });

  it("leaves the amounts, localities, stars and the operator's details on a trip", async () => {
    expect((await backend.collections.trips.doc(history.tripId).get()).data()).toMatchObject({
      fare: 2900_00,
      refundAmount: 100_00,
      pickup: { label: 'Koramangala' },
      ratingStars: 4,
      vehicle: { plate: 'KA 05 ZZ 9876' },
    });
  });

  it('gets a new account on signing in again', async () => {
    expect(await createSignInClient(backend).signIn(RIDER_EMAIL)).not.toBe(history.users.rider.id);
  });
});

describe('a deleted operator', () => {
  beforeAll(async () => {
    await setUpHistory();
    await history.users.operator.run('deleteAccount', {});
  });

  it('is no longer approved', async () => {
    const profile = await backend.collections.operatorProfiles.doc(history.users.operator.id).get();

    expect(profile.data()).toMatchObject({ status: 'suspended', companyName: '' });
  });

  it('leaves no sent quote', async () => {
    expect(await readQuote(backend, history.openRequestId, history.users.operator)).toMatchObject({
      status: 'withdrawn',
    });
  });

  it('leaves no decline', async () => {
    expect((await backend.collections.allDeclines.get()).size).toBe(0);
  });

  it("leaves the rider's request open", async () => {
    expect(await readRequest(backend, history.openRequestId)).toMatchObject({ status: 'open' });
  });
});
