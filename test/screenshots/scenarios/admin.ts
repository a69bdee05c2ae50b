import { randomUUID } from 'node:crypto';

import { createAdmin, createOperator } from '../../support/actors/actors';
import { createBooking } from '../../support/actors/bookings';
import type { Scenario } from '../scenario';

const LONG_COMPANY_NAME = 'Sri Lakshmi Venkateshwara Tours and Travels Private Limited';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const { rider, tripId } = await createBooking('inProgress');
  await rider.run('reportProblem', {
    tripId,
    reportId: randomUUID(),
    category: 'extraCharge',
    description: 'The driver asked for ₹300 in cash at the toll, though the quote included tolls.',
  });
  await createOperator({ status: 'pending', companyName: LONG_COMPANY_NAME });
  await createOperator({ status: 'pending', companyName: 'ಕಾವೇರಿ ಟ್ರಾವೆಲ್ಸ್' });

  const page = await openApp({ user: await createAdmin() });
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).first().click();
  const chooseOption = (name: string) => page.getByRole('radio', { name, exact: true }).click();

  await page.getByText(LONG_COMPANY_NAME).first().waitFor();
  await capture(page, 'operators');
  await pressButton(`Suspend ${LONG_COMPANY_NAME}`);
  await capture(page, 'suspend');
  await pressButton('Close');

  await chooseOption('Trips');
  await page.getByText('On trip').first().waitFor();
  await capture(page, 'trips');

  await chooseOption('Reports');
  await page.getByText('Asked to pay more').first().waitFor();
  await capture(page, 'reports');

  await pressButton(/Asked to pay more The driver asked/);
  await page.getByText('Suresh Gowda').waitFor();
  await capture(page, 'trip');
  await page.getByText('Problem reported').scrollIntoViewIfNeeded();
  await capture(page, 'trip-timeline');

  await pressButton('Close trip');
  await chooseOption('Half');
  await capture(page, 'close-trip');
  await pressButton('Close');

  await pressButton('Answer report');
  await page
    .getByLabel('Answer to the rider')
    .fill('Tolls were included, so we are refunding them.');
  await page.getByLabel('Refund in ₹').fill('300');
  await capture(page, 'answer');
  await pressButton('Send and refund ₹300');
  await page.getByText('Answered with a ₹300 refund').waitFor();
  await capture(page, 'answered');
};
