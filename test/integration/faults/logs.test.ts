import { inspect } from 'node:util';

import { HOUR_MS } from '@farelane/domain';
import * as logger from 'firebase-functions/logger';

import { toHttpsError } from '../../../backend/src/functions/mapErrors';
import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { executeCommand } from '../../../backend/src/services/executeCommand';
import { TEST_CARDS } from '../../fakes/testCards';
import { createSignInClient, getWrongCode } from '../../support/backend/createSignInClient';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { createBooking } from '../../support/scenarios/createBooking';

/** Every phone number of the test users and their drivers starts with these digits. */
const PHONE_DIGITS = '91000000';
const EMAIL_ADDRESS = 'asha@example.test';

/** Handles a rejection as each callable does. */
const logRejection = (call: Promise<unknown>) =>
  call.catch((error) => toHttpsError(error, 'runCommand'));

/** Returns the sign-in codes that were used. */
async function signInWithFailures(backend: TestBackend): Promise<string[]> {
  const client = createSignInClient(backend);
  backend.mail.setFailing(true);
  await logRejection(client.requestCode(EMAIL_ADDRESS));
  await logRejection(client.requestCode('9100000001'));
  backend.mail.setFailing(false);
  const { challengeId, code } = await client.requestCode('9100000001');
  await logRejection(client.verifyCode({ challengeId, code: getWrongCode(code) }));
  await client.verifyCode({ challengeId, code });
  return [code, getWrongCode(code)];
}

/** Returns the trip's pickup code and share token. */
async function bookWithFailures(backend: TestBackend): Promise<string[]> {
  const quoteSecrets = async () => {
    throw new Error(`Vendor error for ${TEST_CARDS.approve.token} and +919100000001`);
  };
  jest.spyOn(backend.push, 'send').mockImplementation(quoteSecrets);
  jest.spyOn(backend.push, 'register').mockImplementation(quoteSecrets);
  jest.spyOn(backend.payment, 'refund').mockImplementationOnce(quoteSecrets);
  jest.spyOn(backend.payment, 'charge').mockImplementationOnce(quoteSecrets);

  const booking = await createBooking(backend, 'awaitingPayment');
  const { rider, operator, tripId } = booking;
  const { pickupCode, shareToken } = await booking.getSecrets();
  await rider.run('registerPush', {});
  await logRejection(booking.payTrip());
  await logRejection(booking.payTrip('decline'));
  await logRejection(rider.run('payTrip', { tripId, cardToken: TEST_CARDS.approve.number }));
  await booking.payTrip();
  await logRejection(operator.run('verifyPickupCode', { tripId, code: pickupCode }));
  await booking.startPickup();
  await logRejection(booking.enterWrongCode());
  await logRejection(rider.run('createProfile', { role: 'rider', name: '', phone: '9100000001' }));

  const firestore = { runTransaction: () => Promise.reject(new Error('Firestore is unavailable')) };
  const failingContext = { ...backend.context, firestore, callerId: operator.id };
  await logRejection(
    executeCommand(failingContext, 'verifyPickupCode', { tripId, code: pickupCode }),
  );

  await booking.cancelAsOperator();
  backend.clock.advance(HOUR_MS);
  await processDeadlines(backend.context);
  await rider.run('deleteAccount', {});
  return [pickupCode, shareToken];
}

describe('the log of a sign-in and a booking with failures', () => {
  let secrets: string[];
  let entries: unknown[][];

  beforeAll(async () => {
    const backend = createTestBackend();
    secrets = [...(await signInWithFailures(backend)), ...(await bookWithFailures(backend))];
    entries = [logger.info, logger.warn, logger.error].flatMap(
      (logAtLevel) => jest.mocked(logAtLevel).mock.calls,
    );
  });

  it('has a fixed message for each kind of failure', () => {
    expect([...new Set(entries.map(([message]) => message))].sort()).toEqual([
      'Call failed',
      'Call refused',
      'Payment gateway call failed or timed out',
      'Push delivery failed',
      'Push registration failed',
      'Sign-in code delivery failed',
    ]);
  });

  it('puts what varies in one object of fields', () => {
    expect(entries).toEqual(entries.map(() => [expect.any(String), expect.any(Object)]));
  });

  it('holds no code or share token', () => {
    // Whole words, because a random id can contain the digits of a code.
    const words = inspect(entries, { depth: null, maxArrayLength: null }).match(/[\w-]+/g);

    expect(secrets.filter((secret) => words.includes(secret))).toEqual([]);
  });

  it.each([PHONE_DIGITS, EMAIL_ADDRESS, 'tok_', TEST_CARDS.approve.number])(
    'does not contain %j',
    (text) => {
      expect(inspect(entries, { depth: null, maxArrayLength: null })).not.toContain(text);
    },
  );
});
