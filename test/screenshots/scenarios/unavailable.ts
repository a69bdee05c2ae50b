import { DAY_MS } from '@farelane/domain';

import { createAdmin, createRider } from '../../support/actors/actors';
import { createBooking } from '../../support/actors/bookings';
import { patchDocument } from '../../support/actors/database';
import { writeNotification } from '../../support/actors/notifications';
import { storeEndedTrip } from '../../support/actors/planning';
import { createTextCapture, pressButton } from '../riderSteps';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const captureText = createTextCapture(capture);
  const { rider, tripId } = await createBooking('accepted');
  await writeNotification(rider.id, { kind: 'requestExpired', title: 'Deleted request' });
  await writeNotification(rider.id, { title: 'Deleted trip' });
  await writeNotification(rider.id, { title: 'Unpaid trip', refId: tripId });
  let page = await openApp({ user: rider });
  await pressButton(page, /^Notifications/);
  await pressButton(page, /Deleted request/);
  await captureText(page, 'We can’t find this request', 'missing-request');
  await pressButton(page, 'Go back');
  await pressButton(page, /Deleted trip/);
  await captureText(page, 'We can’t find this trip', 'missing-trip');
  await pressButton(page, 'Go back');
  await pressButton(page, /Unpaid trip/);
  await captureText(page, 'Continue to pay', 'unpaid-trip');

  const pastRider = await createRider();
  const endedTrip = await storeEndedTrip(pastRider, Date.now() - DAY_MS);
  page = await openApp({ user: pastRider });
  await pressButton(page, /^Rate trip/);
  await page.getByText('How was your trip?').waitFor();
  await patchDocument(`trips/${endedTrip.id}`, { endedAt: Date.now() - 8 * DAY_MS });
  await captureText(page, 'Done', 'rating-closed');

  // Other scenarios fill these lists, so the queries are rewritten to statuses that match nothing.
  page = await openApp({ user: await createAdmin() });
  await page.route(/Listen\/channel/, (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/(stringValue%22%3A%22)(pending|open|enRoute|inProgress)/g, '$1none-$2'),
    }),
  );
  await page.reload();
  await captureText(page, 'Nobody is waiting', 'admin-no-operators');
  await page.getByRole('radio', { name: 'Reports' }).click();
  await captureText(page, 'No open reports', 'admin-no-reports');
  await page.getByRole('radio', { name: 'Trips' }).click();
  await captureText(page, 'No trips are running', 'admin-no-trips');
};
