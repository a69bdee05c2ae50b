import { DAY_MS, HOUR_MS } from '@farelane/domain';

import { createOperator, createRider } from '../../support/actors/actors';
import { createBooking } from '../../support/actors/bookings';
import { openTripList } from '../driverSteps';
import { createTextCapture } from '../riderSteps';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const captureText = createTextCapture(capture);
  const [rider, operator] = await Promise.all([createRider(), createOperator()]);
  const page = await openApp({ user: operator });
  await openTripList(page);
  await captureText(page, 'Go to Home', 'empty');

  await createBooking('completed', { rider, operator });
  const { tripId } = await createBooking('paid', { rider, operator });
  await operator.run('cancelTripAsOperator', {
    tripId,
    cause: 'operatorUnavailable',
    note: 'Car broke down',
  });
  await captureText(page, 'Past trips', 'past');

  const bookTrip = (leadMs: number, quote = {}) =>
    createBooking('paid', { rider, operator, request: { pickupAt: Date.now() + leadMs }, quote });
  await bookTrip(HOUR_MS);
  await bookTrip(DAY_MS, {
    carType: 'suv',
    carModel: 'Toyota Innova Crysta',
    plate: 'KA 05 MN 4821',
    driverName: 'ಮಂಜುನಾಥ',
  });
  await captureText(page, 'Tomorrow', 'by-day');
  await bookTrip(2 * HOUR_MS);
  await captureText(page, '2 trips', 'overlap');
};
