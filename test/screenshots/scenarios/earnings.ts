import { DAY_MS, getDayKey, getStartOfMonth, HOUR_MS } from '@farelane/domain';

import { createOperator } from '../../support/actors/actors';
import { writeDocument } from '../../support/actors/database';
import { writeTrip } from '../../support/actors/market';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const operator = await createOperator();
  const page = await openApp({ user: operator });
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  const selectUnit = (name: string) => page.getByRole('radio', { name }).click();
  const captureWithTrips = async (stateName: string) => {
    await page.getByText('Full fare').first().waitFor();
    await capture(page, stateName);
  };
  await press('Menu');
  await press('Earnings');
  await page.getByText('No earnings').waitFor();
  await capture(page, 'empty');

  const dayCount = Math.ceil((Date.now() - getStartOfMonth(Date.now(), -1)) / DAY_MS);
  const dayOffsets = Array.from({ length: dayCount }, (_, index) => index);
  await Promise.all(
    dayOffsets
      .filter((dayOffset) => dayOffset % 6 !== 5)
      .map(async (dayOffset) => {
        const endedAt = Date.now() - dayOffset * DAY_MS;
        const fare = 2900_00 + ((dayOffset * 7) % 11) * 450_00;
        const refundAmount = dayOffset % 4 === 2 ? 500_00 : 0;
        const pickupAt = endedAt - 3 * HOUR_MS;
        await writeTrip(operator, { status: 'completed', pickupAt, endedAt, fare, refundAmount });
        const dayKey = getDayKey(endedAt);
        const earnings = { dayKey, fareTotal: fare, refundTotal: refundAmount, tripCount: 1 };
        await writeDocument(`operatorProfiles/${operator.id}/earnings/${dayKey}`, earnings);
      }),
  );
  await press('Previous week');
  await captureWithTrips('week');
  await selectUnit('Day');
  await captureWithTrips('day');
  await selectUnit('Month');
  await press('Previous month');
  await captureWithTrips('month');

  await page.context().setOffline(true);
  await press('Previous month');
  await page.getByText('This will load as soon as you’re connected.').waitFor();
  await capture(page, 'offline');
};
