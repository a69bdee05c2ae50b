import { DAY_MS } from '@farelane/domain';

import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { type Booking, createBooking, FARE } from '../../support/scenarios/createBooking';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

const reportProblem = (
  { rider, tripId }: Booking,
  reportId = 'report',
  category: 'extraCharge' | 'safety' = 'extraCharge',
) => rider.run('reportProblem', { tripId, reportId, category, description: 'Asked for ₹500 more' });

async function resolveReport(refundAmount: number, reportId = 'report'): Promise<void> {
  const admin = await backend.createAdmin();
  await admin.run('resolveReport', { reportId, refundAmount, response: 'Sorry about this' });
}

async function createReportedTrip(): Promise<Booking> {
  const booking = await createBooking(backend, 'completed');
  await reportProblem(booking);
  return booking;
}

describe('reportProblem', () => {
  it('opens one report when repeated', async () => {
    const booking = await createReportedTrip();

    await reportProblem(booking);

    expect(await booking.listReports()).toMatchObject([
      { id: 'report', status: 'open', description: 'Asked for ₹500 more' },
    ]);
  });

  it('refuses a second open report of the same category', async () => {
    const booking = await createReportedTrip();

    await expectRefusal(reportProblem(booking, 'second-report'), 'reportAlreadyOpen');
  });

  it('accepts a safety report beside an open report of another category', async () => {
    const booking = await createReportedTrip();

    await reportProblem(booking, 'second-report', 'safety');

    expect(await booking.listReports()).toHaveLength(2);
  });

  it('refuses the reportId of another trip', async () => {
    await createReportedTrip();
    const booking = await createBooking(backend, 'confirmed');

    await expectRefusal(reportProblem(booking), 'forbidden');
  });
});

describe('resolveReport', () => {
  it('stores the answer and notifies the rider', async () => {
    const booking = await createReportedTrip();

    await resolveReport(0);

    expect(await booking.listReports()).toMatchObject([
      { status: 'resolved', response: 'Sorry about this', resolvedAt: backend.clock.now },
    ]);
    expect(booking.listPushTitles(booking.rider).at(-1)).toBe('Your report has an answer');
  });

  it('refunds and records the action once when repeated', async () => {
    const booking = await createReportedTrip();

    await resolveReport(500_00);
    await resolveReport(500_00);

    expect(booking.getGatewayTotals().refunded).toBe(500_00);
    expect((await backend.collections.adminActions.get()).size).toBe(1);
  });

  it('refuses another refund for a resolved report', async () => {
    await createReportedTrip();
    await resolveReport(500_00);

    await expectRefusal(resolveReport(900_00), 'refundChanged', { refundAmount: 500_00 });
  });

  it('counts a later refund on the day of its trip', async () => {
    const booking = await createReportedTrip();
    backend.clock.advance(3 * DAY_MS);

    await resolveReport(500_00);

    expect(await booking.listEarnings()).toEqual([
      { dayKey: '2027-01-16', fareTotal: FARE, refundTotal: 500_00, tripCount: 1 },
    ]);
  });

  it('counts a refund during the trip when the trip ends', async () => {
    const booking = await createBooking(backend, 'inProgress');
    await reportProblem(booking);
    await resolveReport(500_00);

    await booking.endTrip();

    expect(await booking.listEarnings()).toMatchObject([
      { fareTotal: FARE, refundTotal: 500_00, tripCount: 1 },
    ]);
  });

  it('refunds at most what is left of the charge', async () => {
    const booking = await createReportedTrip();
    await resolveReport(FARE / 2);
    await reportProblem(booking, 'second-report');

    await expectRefusal(resolveReport(FARE / 2 + 1, 'second-report'), 'refundExceedsCharge');
    await resolveReport(FARE / 2, 'second-report');

    expect(booking.getGatewayTotals().refunded).toBe(FARE);
  });

  it('writes no notification for a rider who has deleted their account', async () => {
    const { rider } = await createReportedTrip();
    await rider.run('deleteAccount', {});

    await resolveReport(500_00);

    expect(await backend.listNotifications(rider.id)).toEqual([]);
  });

  it('stores no answer for a rider who has deleted their account', async () => {
    const booking = await createReportedTrip();
    await booking.rider.run('deleteAccount', {});

    await resolveReport(0);

    expect(await booking.listReports()).toMatchObject([{ status: 'resolved', response: null }]);
  });

  it('keeps the text of an open report when the operator deletes their account', async () => {
    const booking = await createReportedTrip();

    await booking.operator.run('deleteAccount', {});

    expect(await booking.listReports()).toMatchObject([{ description: expect.any(String) }]);
  });

  it('erases both texts when it resolves a report on a deleted operator', async () => {
    const booking = await createReportedTrip();
    await booking.operator.run('deleteAccount', {});

    await resolveReport(0);

    expect(await booking.listReports()).toMatchObject([{ description: null, response: null }]);
  });

  it('is refused for the rider', async () => {
    const { rider } = await createReportedTrip();

    await expectRefusal(
      rider.run('resolveReport', { reportId: 'report', refundAmount: FARE, response: 'Granted' }),
      'forbidden',
    );
  });
});
