import { createOperator } from '../../support/actors/actors';
import { createBooking } from '../../support/actors/bookings';
import { writeDocument } from '../../support/actors/database';
import { createBidder } from '../../support/actors/quoting';
import { buildQuoteInput } from '../../support/builders/inputs';
import {
  closeSheet,
  createTextCapture,
  ESTABLISHED_PROFILE,
  openBooking,
  pressButton,
} from '../riderSteps';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const captureText = createTextCapture(capture);
  const { rider, requestId } = await createBooking('requested');
  const page = await openBooking(openApp, rider);
  await captureText(page, 'Waiting for quotes', 'waiting');

  await (await createOperator()).run('declineRequest', { requestId, reason: 'priceTooLow' });
  await captureText(page, '1 operator declined', 'declined');
  await pressButton(page, 'Offer more');
  await captureText(page, 'Raise your offer', 'raise-offer');
  await pressButton(page, 'Offer ₹2,900');

  const [operator] = await Promise.all([
    createBidder(requestId, {
      companyName: 'Tamarind Trail Cabs',
      price: 3000_00,
      profile: ESTABLISHED_PROFILE,
    }),
    createBidder(requestId, {
      companyName: 'Monsoon Mile Travels',
      price: 2750_00,
      carModel: 'Maruti Dzire',
      terms: { extraCaps: { tolls: 320_00 }, roundTrip: null },
      profile: { ratingAvg: 4.5, ratingCount: 86, completedTripCount: 124, cancelledTripCount: 5 },
    }),
    createBidder(requestId, {
      companyName: 'Copper Kite Tours',
      price: 3200_00,
      carType: 'suv',
      carModel: 'Toyota Innova',
    }),
  ]);
  await captureText(page, 'Quotes (3)', 'quotes');

  await writeDocument(`ratings/${requestId}`, {
    operatorId: operator.id,
    stars: 5,
    comment: 'On time and drove smoothly. Clean car, with room for both suitcases.',
    createdAt: Date.now(),
  });
  await pressButton(page, /^Tamarind Trail Cabs.*reviews$/);
  await captureText(page, 'Recent comments', 'operator');
  await closeSheet(page);

  await pressButton(page, /^Accept .* from Tamarind/);
  await captureText(page, 'Accept this quote?', 'confirmation');
  await operator.run('sendQuote', buildQuoteInput(requestId, { price: 3100_00 }));
  await captureText(page, 'This quote has changed', 'quote-changed');
  await pressButton(page, 'Continue with the new terms');
  await pressButton(page, 'Accept and pay ₹3,100');
  await page.getByText('Pay by card').waitFor();
  await pressButton(page, 'Back');
  await captureText(page, 'Accepted', 'booked');
};
