import { randomUUID } from 'node:crypto';

import { patchDocument } from '../../support/actors/database';
import {
  createAreaOperator,
  createRiderRequest,
  writeOpenRequest,
} from '../../support/actors/market';
import { buildQuoteInput } from '../../support/builders/inputs';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const operator = await createAreaOperator();
  const page = await openApp({ user: operator });
  const press = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const captureWhenShown = async (text: string, stateName: string) => {
    await page.getByText(text, { exact: true }).last().waitFor();
    await capture(page, stateName);
  };
  const openQuotedRequest = async (requestId: string) => {
    const terms = { extraCaps: { tolls: 320_00 }, roundTrip: null };
    await operator.run('sendQuote', buildQuoteInput(requestId, { terms }));
    await press(/You quoted/);
    await page.getByRole('button', { name: 'Edit quote' }).waitFor();
  };

  const request = await writeOpenRequest(operator);
  await openQuotedRequest(request.id);
  await patchDocument(`requests/${request.id}`, { expiresAt: Date.now() });
  await captureWhenShown('This request expired', 'expired');
  await patchDocument(`requests/${request.id}/quotes/${operator.id}`, { status: 'lost' });
  await patchDocument(`requests/${request.id}`, { status: 'booked' });
  await captureWhenShown('The rider chose another quote', 'lost');
  await patchDocument(`requests/${request.id}`, { status: 'cancelled' });
  await captureWhenShown('The rider cancelled this request', 'cancelled');
  await press('See open requests');

  const repeatedRequest = await writeOpenRequest(operator, { previousRequestId: request.id });
  await press(/From Koramangala/);
  await captureWhenShown('Repeat quote', 'repeat');
  await patchDocument(`requests/${repeatedRequest.id}`, { status: 'booked' });
  await captureWhenShown('This request has closed', 'unreadable');
  await press('See open requests');

  const { rider, requestId } = await createRiderRequest(operator);
  await openQuotedRequest(requestId);
  const tripId = randomUUID();
  await rider.run('acceptQuote', { requestId, quoteId: operator.id, revision: 1, tripId });
  const toast = page.getByText(/quote was accepted/);
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
  await captureWhenShown('Open trip', 'accepted');
};
