import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@farelane/domain';
import { screen } from '@testing-library/react-native';

import { createAdmin, createOperator } from '../support/actors/actors';
import { createBooking } from '../support/actors/bookings';
import { patchDocument, readDocument } from '../support/actors/database';
import { chooseOption, fillField, waitUntilTextGone } from '../support/app/screenSteps';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/riderSteps';
import { MYSORE_PALACE } from '../support/builders/samples';

const createUniqueName = (prefix) => `${prefix} ${randomUUID().slice(0, 8)}`;

/** Other tests share the admin's lists, so a future `createdAt` keeps this operator first. */
async function createListedOperator(status) {
  const companyName = createUniqueName('Cabs');
  const operator = await createOperator({ status, companyName });
  await patchDocument(`operatorProfiles/${operator.id}`, { createdAt: Date.now() + DAY_MS });
  return { operator, companyName };
}

async function openReportedTrip() {
  const { rider, tripId } = await createBooking('completed');
  const report = { tripId, reportId: randomUUID(), description: createUniqueName('Toll') };
  await rider.run('reportProblem', { ...report, category: 'extraCharge' });
  await renderApp({ user: await createAdmin() });
  await chooseOption('Reports');
  await pressButton(new RegExp(report.description));
  return report;
}

async function openStuckTrip(stage) {
  const dropoff = { ...MYSORE_PALACE, label: createUniqueName('Palace') };
  const { tripId } = await createBooking(stage, { request: { dropoff } });
  await patchDocument(`trips/${tripId}`, { pickupAt: Date.now() - 2 * HOUR_MS });
  await renderApp({ user: await createAdmin() });
  await chooseOption('Trips');
  await pressButton(new RegExp(dropoff.label));
  return tripId;
}

describe('operators', () => {
  test('an approved operator leaves the pending list', async () => {
    const { operator, companyName } = await createListedOperator('pending');
    await renderApp({ user: await createAdmin() });

    await pressButton(`Approve ${companyName}`);
    await pressButton('Approve operator');

    await waitUntilTextGone(companyName);
    expect(await readDocument(`operatorProfiles/${operator.id}`)).toMatchObject({
      status: 'approved',
    });
  });

  test('a suspension cancels and refunds a booked trip, as its confirmation states', async () => {
    const { operator, companyName } = await createListedOperator('approved');
    const { tripId } = await createBooking('paid', { operator });
    await renderApp({ user: await createAdmin() });
    await chooseOption('Approved');
    await pressButton(`Suspend ${companyName}`);
    await screen.findByText('Trips not yet started are cancelled and fully refunded');

    await pressButton('Suspend operator');

    await screen.findByText(`${companyName} is suspended`);
    expect(await readDocument(`trips/${tripId}`)).toMatchObject({
      status: 'cancelled',
      refundAmount: 2900_00,
    });
  });
});

describe('reports', () => {
  test('a report opens with the trip’s people and timeline', async () => {
    await openReportedTrip();

    expect(await screen.findByText('Ananya Rao')).toBeOnTheScreen();
    expect(screen.getByText('Pickup code entered, trip started')).toBeOnTheScreen();
  });

  test('an answer is stored with its refund', async () => {
    const { reportId } = await openReportedTrip();
    await pressButton('Answer report');
    await fillField('Answer to the rider', 'Tolls were included.');
    await fillField('Refund in ₹', '300');

    await pressButton('Send and refund ₹300');

    await screen.findByText('Answered with a ₹300 refund');
    expect(await readDocument(`reports/${reportId}`)).toMatchObject({
      status: 'resolved',
      response: 'Tolls were included.',
      refundAmount: 300_00,
    });
  });

  test('a refund above the charge gets a message at its field', async () => {
    await openReportedTrip();
    await pressButton('Answer report');
    await fillField('Answer to the rider', 'Sorry about that.');
    await fillField('Refund in ₹', '2,901');

    await pressButton('Send and refund ₹2,901');

    expect(await screen.findByText('At most ₹2,900 can be refunded')).toBeOnTheScreen();
  });
});

describe('running trips', () => {
  test('a trip in progress is completed with the stated refund', async () => {
    const tripId = await openStuckTrip('inProgress');
    await pressButton('Close trip');
    await fillField('Reason, which the rider sees', 'The driver forgot to end it.');
    await chooseOption('Half');

    await pressButton('Complete and refund ₹1,450');

    await screen.findByText('The trip is completed');
    expect(await readDocument(`trips/${tripId}`)).toMatchObject({
      status: 'completed',
      refundAmount: 1450_00,
    });
  });

  test('a trip that has not started is cancelled, since it cannot be completed', async () => {
    const tripId = await openStuckTrip('enRoute');
    await pressButton('Close trip');
    await fillField('Reason, which the rider sees', 'The car broke down.');
    await chooseOption('Full');
    expect(screen.queryByRole('radio', { name: 'As completed' })).toBeNull();

    await pressButton('Cancel and refund ₹2,900');

    await screen.findByText('The trip is cancelled');
    expect(await readDocument(`trips/${tripId}`)).toMatchObject({
      cancellation: { rule: 'adminClosed', note: 'The car broke down.' },
      refundAmount: 2900_00,
    });
  });
});
