import {
  carTypes,
  DAY_MS,
  getStartOfDay,
  HOUR_MS,
  MINUTE_MS,
  type TripRequest,
} from '@farelane/domain';

import { listDocuments, patchDocument } from '../../support/actors/database';
import { createAreaOperator, writeOpenRequest, writeTrip } from '../../support/actors/market';
import { buildQuoteInput } from '../../support/builders/inputs';
import type { Scenario } from '../scenario';

const RIDER_ID = 'operatorHomeRider';
const AREA = {
  serviceCentre: { lat: 21.15, lng: 79.09 },
  serviceCentreLabel: 'Nagpur',
  serviceRadiusKm: 20,
};
const PICKUPS = [
  { label: 'Dharampeth', lat: 21.14, lng: 79.06 },
  { label: 'Kamptee', lat: 21.22, lng: 79.19 },
  { label: 'Butibori Road', lat: 21.02, lng: 79.04 },
  { label: 'Wadi', lat: 21.15, lng: 78.99 },
] as const;
const AMRAVATI = { label: 'Amravati', lat: 20.93, lng: 77.75 };
const TADOBA = { label: 'Tadoba National Park', lat: 20.25, lng: 79.36 };
const LONG_NAME = 'ಶ್ರೀ ಮಂಜುನಾಥೇಶ್ವರ Tours, Travels and Outstation Cab Services';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const earlierRequests = await listDocuments<TripRequest>('requests', { riderId: RIDER_ID });
  await Promise.all(
    earlierRequests.map(({ id }) => patchDocument(`requests/${id}`, { status: 'cancelled' })),
  );
  const operator = await createAreaOperator({ ...AREA, status: 'pending' });
  const setProfile = (fields: object) => patchDocument(`operatorProfiles/${operator.id}`, fields);
  const morning = getStartOfDay(Date.now()) + DAY_MS + 7.5 * HOUR_MS;
  const postRequest = (overrides: Partial<TripRequest>) =>
    writeOpenRequest(operator, { riderId: RIDER_ID, dropoff: AMRAVATI, ...overrides });

  await setProfile({ status: 'approved' });
  let page = await openApp({ user: operator });
  await page.getByText('No open requests').waitFor();
  await capture(page, 'empty');

  const request = await postRequest({ pickup: PICKUPS[0], pickupAt: morning });
  await postRequest({
    pickup: PICKUPS[1],
    dropoff: TADOBA,
    pickupAt: morning + DAY_MS,
    carType: 'suv',
    passengers: 6,
    distanceKm: 190,
    proposedPrice: 4750_00,
  });
  await page.getByText('Requests (2)').waitFor();
  await capture(page, 'requests');

  await setProfile({ status: 'pending' });
  page = await openApp({ user: operator });
  await page.getByText('Requests (2)').waitFor();
  await capture(page, 'pending');

  await setProfile({ status: 'approved', companyName: LONG_NAME });
  await operator.run('sendQuote', buildQuoteInput(request.id));
  const tripRoute = { pickup: PICKUPS[3], dropoff: AMRAVATI };
  await writeTrip(operator, { ...tripRoute, status: 'inProgress', pickupAt: Date.now() });
  await writeTrip(operator, { ...tripRoute, pickupAt: morning + 2 * DAY_MS });
  await postRequest({ pickup: AMRAVATI, dropoff: PICKUPS[0], pickupAt: Date.now() + 5 * HOUR_MS });
  await Promise.all(
    Array.from({ length: 37 }, (_, index) =>
      postRequest({
        pickup: PICKUPS[index % 4],
        carType: carTypes[index % 3],
        pickupAt: morning + (index + 1) * 45 * MINUTE_MS,
        proposedPrice: 2400_00 + index * 50_00,
      }),
    ),
  );
  await page.getByText('Requests (40)').waitFor();
  await capture(page, 'busyWithLongName');

  await page.getByRole('button', { name: /^Car type/ }).click();
  await capture(page, 'filter');
  await page.getByRole('radio', { name: 'Van' }).click();
  await page.getByText('No request matches').waitFor();
  await page.context().setOffline(true);
  await page.getByText('You’re offline').waitFor();
  await capture(page, 'noMatchOffline');
  await page.context().setOffline(false);

  await page.getByRole('radio', { name: /^Trips/ }).click();
  await capture(page, 'trips');

  await setProfile({ status: 'suspended' });
  await page.getByRole('radio', { name: /^Requests/ }).click();
  await page.getByText('Account suspended').waitFor();
  await capture(page, 'suspended');

  await setProfile({
    status: 'approved',
    ratingAvg: 4.8,
    ratingCount: 212,
    completedTripCount: 340,
  });
  await page.getByRole('button', { name: 'Menu', exact: true }).click();
  await capture(page, 'drawer');
};
