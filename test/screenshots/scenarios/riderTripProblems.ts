import { HOUR_MS, MINUTE_MS, type ProblemReport } from '@farelane/domain';

import { createAdmin } from '../../support/actors/actors';
import { createBooking, sendPing } from '../../support/actors/bookings';
import { listDocuments, patchDocument } from '../../support/actors/database';
import { KORAMANGALA } from '../../support/builders/samples';
import {
  createEstablishedOperator,
  createTextCapture,
  LONG_COMPANY_NAME,
  openBooking,
  pressButton,
} from '../riderSteps';
import type { Scenario, ScenarioTools } from '../scenario';

async function captureOperatorCancellation({ openApp, capture }: ScenarioTools): Promise<void> {
  const captureText = createTextCapture(capture);
  const { rider, operator, tripId } = await createBooking('paid', {
    operator: await createEstablishedOperator(LONG_COMPANY_NAME),
    request: { passenger: { name: 'ಆಶಾ ರಾವ್', phone: '+919100000008' } },
    quote: { driverName: 'ಮಂಜುನಾಥ ಗೌಡ' },
  });
  const page = await openBooking(openApp, rider);
  await captureText(page, 'Text details to passenger', 'long-names');
  await page.context().setOffline(true);
  await captureText(page, 'You’re offline', 'offline');
  await page.context().setOffline(false);

  await operator.run('changeVehicle', {
    tripId,
    carType: 'suv',
    carModel: 'Toyota Innova',
    plate: 'KA 05 MN 4321',
    driverName: 'Imran',
  });
  await captureText(page, 'KA 05 MN 4321', 'car-changed');
  await patchDocument(`trips/${tripId}`, { pickupAt: Date.now() - 20 * MINUTE_MS });
  await captureText(page, 'Your driver is late', 'driver-late');
  await operator.run('cancelTripAsOperator', {
    tripId,
    cause: 'operatorUnavailable',
    note: 'The car broke down this morning.',
  });
  await captureText(page, 'Post again', 'operator-cancelled');
}

async function captureAbsenceDispute({ openApp, capture }: ScenarioTools): Promise<void> {
  const captureText = createTextCapture(capture);
  const booking = await createBooking('arrived');
  const { rider, operator, tripId } = booking;
  const page = await openBooking(openApp, rider);
  await patchDocument(`trips/${tripId}`, {
    pickupAt: Date.now() - HOUR_MS,
    arrivedAt: Date.now() - HOUR_MS,
  });
  await sendPing(booking, KORAMANGALA);
  await operator.run('cancelTripAsOperator', {
    tripId,
    cause: 'riderAbsent',
    note: 'Waited an hour at the gate.',
  });
  await captureText(page, 'Were you at the pickup?', 'rider-absent');

  await pressButton(page, 'Dispute this');
  await page.getByLabel('What happened?').fill('I was at the main gate the whole time.');
  await captureText(page, 'I was at the pickup', 'dispute');
  await pressButton(page, 'Send report');
  await page.getByText('In review').waitFor();
  const [report] = await listDocuments<ProblemReport>('reports', { tripId });
  if (!report) throw new Error(`Trip ${tripId} has no report`);
  if (!report) throw new Error(`Trip ${tripId} has no report`);
  const admin = await createAdmin();
  await admin.run('resolveReport', {
    reportId: report.id,
    refundAmount: 500_00,
    response: 'The driver waited at the wrong gate. We’re sorry.',
  });
  await captureText(page, 'refund granted', 'answered');
  await pressButton(page, 'Receipt');
  await captureText(page, 'Payment reference', 'receipt-refunded');
}

export const scenario: Scenario = async (tools) => {
  await captureOperatorCancellation(tools);
  await captureAbsenceDispute(tools);
};
