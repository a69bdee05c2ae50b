import type { TripRequest } from '@farelane/domain';
import type { Page } from 'playwright-core';

import { TEST_CARDS } from '../../fakes/testCards';
import { createBooking } from '../../support/actors/bookings';
import { patchDocument, readDocument, runDeadlines } from '../../support/actors/database';
import { createTextCapture, openBooking, pressButton } from '../riderSteps';
import type { Scenario } from '../scenario';

async function fillCard(page: Page, cardNumber: string): Promise<void> {
  await page.getByLabel('Card number').fill(cardNumber);
  await page.getByLabel('Expiry').fill('08/39');
  await page.getByLabel('CVV').fill('123');
  await page.getByLabel('Name on card').fill('Ananya Rao');
}

export const scenario: Scenario = async ({ openApp, capture }) => {
  const captureText = createTextCapture(capture);
  const { rider, requestId } = await createBooking('quoted');
  const page = await openBooking(openApp, rider);
  await pressButton(page, /^Accept .* from/);
  await pressButton(page, 'Accept and pay ₹2,900');
  await captureText(page, 'Pay by card', 'empty');
  await pressButton(page, 'Pay ₹2,900');
  await capture(page, 'invalid-card');

  await fillCard(page, TEST_CARDS.decline.number);
  await pressButton(page, 'Pay ₹2,900');
  await captureText(page, 'Your card was declined', 'declined');
  await fillCard(page, TEST_CARDS.timeout.number);
  await pressButton(page, 'Retry payment');
  await captureText(page, 'The payment timed out', 'timed-out');

  await pressButton(page, 'Cancel trip');
  await captureText(page, 'Cancel this trip?', 'cancel');
  await pressButton(page, 'Keep trip');

  const { tripId } = await readDocument<TripRequest>(`requests/${requestId}`);
  await patchDocument(`trips/${tripId}`, {
    paymentDueAt: Date.now() - 1,
    nextDeadlineAt: Date.now() - 1,
  });
  await runDeadlines();
  await captureText(page, 'Back to quotes', 'window-closed');
};
