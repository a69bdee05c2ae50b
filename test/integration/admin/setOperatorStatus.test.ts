import { SUSPENSION_RESUME_DELAY_MS } from '../../../backend/src/services/admin/setOperatorStatus';
import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { type Booking, createBooking, FARE } from '../../support/scenarios/createBooking';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

async function setStatus(
  operator: { id: string },
  status: 'approved' | 'suspended',
): Promise<void> {
  const admin = await backend.createAdmin();
  await admin.run('setOperatorStatus', { operatorId: operator.id, status });
}

describe('approval', () => {
  it('approves a pending operator and notifies them once when repeated', async () => {
    const operator = await backend.createOperator({ status: 'pending' });

    await setStatus(operator, 'approved');
    await setStatus(operator, 'approved');

    const profile = await backend.collections.operatorProfiles.doc(operator.id).get();
    expect(profile.data()?.status).toBe('approved');
    expect(await backend.listNotifications(operator.id)).toMatchObject([
      { kind: 'accountUpdate', title: 'Your account is approved' },
    ]);
  });

  it('records who acted', async () => {
    const admin = await backend.createAdmin();
    const operator = await backend.createOperator({ status: 'pending' });

    await admin.run('setOperatorStatus', { operatorId: operator.id, status: 'approved' });

    const { docs } = await backend.collections.adminActions.get();
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
      { adminId: admin.id, subjectId: operator.id, outcome: 'approved', at: backend.clock.now },
    ]);
  });

  it('refuses an operator who approves themselves', async () => {
    const operator = await backend.createOperator({ status: 'pending' });

    await expectRefusal(
      operator.run('setOperatorStatus', { operatorId: operator.id, status: 'approved' }),
      'forbidden',
    );
  });

  it('refuses a token whose admin claim has been revoked', async () => {
    const admin = await backend.createAdmin();
    const operator = await backend.createOperator({ status: 'pending' });
    await backend.context.auth.setCustomUserClaims(admin.id, { admin: false });

    await expectRefusal(
      admin.run('setOperatorStatus', { operatorId: operator.id, status: 'approved' }),
      'forbidden',
    );
  });

  it('refuses a deleted operator', async () => {
    const operator = await backend.createOperator();
    await operator.run('deleteAccount', {});

    await expectRefusal(setStatus(operator, 'approved'), 'notFound');
  });
});

describe('suspension', () => {
  it('withdraws the quotes of the operator', async () => {
    const booking = await createBooking(backend, 'quoted');

    await setStatus(booking.operator, 'suspended');

    expect((await booking.getQuote()).status).toBe('withdrawn');
  });

  it('reopens the request of an unpaid trip without their quote', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');

    await setStatus(booking.operator, 'suspended');

    expect((await booking.getRequest()).status).toBe('open');
    expect((await booking.getQuote()).status).toBe('withdrawn');
  });

  it.each(['confirmed', 'arrived'] as const)(
    'cancels and refunds a trip that is %s',
    async (stage) => {
      const booking = await createBooking(backend, stage);
      backend.clock.set(booking.pickupAt);

      await setStatus(booking.operator, 'suspended');

      expect((await booking.getTrip()).cancellation?.rule).toBe('operatorSuspended');
      expect(booking.getGatewayTotals().refunded).toBe(FARE);
    },
  );

  it('lets a running trip finish', async () => {
    const booking = await createBooking(backend, 'inProgress');

    await setStatus(booking.operator, 'suspended');
    await booking.endTrip();

    expect((await booking.getTrip()).status).toBe('completed');
  });
});

describe('an interrupted suspension', () => {
  async function interruptSuspension(): Promise<Booking> {
    const booking = await createBooking(backend, 'confirmed');
    jest.spyOn(backend.collections.allQuotes, 'where').mockImplementationOnce(() => {
      throw new Error('Injected query failure');
    });
    await expect(setStatus(booking.operator, 'suspended')).rejects.toThrow('Injected');
    backend.clock.advance(SUSPENSION_RESUME_DELAY_MS);
    return booking;
  }

  it('is finished by a repeated command', async () => {
    const booking = await interruptSuspension();

    await setStatus(booking.operator, 'suspended');

    expect((await booking.getTrip()).status).toBe('cancelled');
  });

  it('is finished by processDeadlines', async () => {
    const booking = await interruptSuspension();

    await processDeadlines(backend.context);

    expect((await booking.getTrip()).status).toBe('cancelled');
    expect((await backend.collections.adminActions.get()).docs[0]?.data().resumeAt).toBeNull();
  });

  it('is not resumed once the operator is approved again', async () => {
    const booking = await interruptSuspension();
    await setStatus(booking.operator, 'approved');

    await processDeadlines(backend.context);

    expect((await booking.getTrip()).status).toBe('confirmed');
  });
});
