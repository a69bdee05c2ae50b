import { DAY_MS, HOUR_MS } from '@farelane/domain';

import { createRider } from '../../support/actors/actors';
import { createBooking } from '../../support/actors/bookings';
import { MYSORE_PALACE } from '../../support/builders/samples';
import { openOnlyTrip } from '../driverSteps';
import { closeSheet, createTextCapture, pressButton } from '../riderSteps';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const captureText = createTextCapture(capture);
  const paidBooking = await createBooking('paid', {
    rider: await createRider({ name: 'ಆಶಾ ಕುಲಕರ್ಣಿ' }),
    request: {
      dropoff: { ...MYSORE_PALACE, label: 'Krantivira Sangolli Rayanna Bengaluru City Junction' },
      passenger: {
        name: 'Venkatanarasimharajuvaripeta Subrahmanyam Ananthapadmanabhan',
        phone: '+919100000008',
      },
    },
  });
  let page = await openApp({ user: paidBooking.operator });
  await openOnlyTrip(page);
  await captureText(page, 'Start pickup', 'long-names');
  await pressButton(page, 'Change car or driver');
  await captureText(page, 'Save and tell the rider', 'change-vehicle');
  await closeSheet(page);
  await pressButton(page, 'Cancel trip');
  await captureText(page, 'Cancel this trip?', 'cancel');
  await pressButton(page, 'Car broke down');
  await pressButton(page, 'Cancel and refund ₹2,900');
  await captureText(page, 'You cancelled this trip', 'cancelled');

  const pickupAt = Date.now() + HOUR_MS;
  const { operator, tripId } = await createBooking('inProgress', {
    request: { tripType: 'round', pickupAt, returnAt: pickupAt + DAY_MS, proposedPrice: 6000_00 },
    quote: {
      price: 6200_00,
      terms: {
        extraCaps: { tolls: 640_00 },
        roundTrip: { carStaysWithRider: true, includedKm: 400 },
      },
    },
  });
  page = await openApp({ user: operator });
  await openOnlyTrip(page);
  await captureText(page, 'Another phone runs this trip', 'other-phone');
  await pressButton(page, 'Take over on this phone');
  await captureText(page, 'Is this phone in the car?', 'take-over');
  await pressButton(page, 'Yes, take over');
  await captureText(page, 'Sharing location', 'round-outbound');
  await operator.run('reachDestination', { tripId });
  await captureText(page, 'Start return', 'stay');
  await pressButton(page, 'Start return');
  await pressButton(page, 'Yes, start now');
  await captureText(page, 'Driving back', 'return');
};
