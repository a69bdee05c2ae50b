import { DAY_MS, durations, HOUR_MS } from '@farelane/domain';

import { createSignInClient, type SignInClient } from '../../support/backend/createSignInClient';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { dumpDatabase, findStoredTexts } from '../../support/backend/dumpDatabase';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { SAMPLE_NOW } from '../../support/builders/samples';

const EMAIL = 'asha@example.test';
const PHONE = '9100000001';
const FOREIGN_PHONE = '+44 7400 123456';

let backend: TestBackend;
let client: SignInClient;

beforeEach(() => {
  backend = createTestBackend();
  client = createSignInClient(backend);
});

describe('delivery', () => {
  it('mails a six-digit code to the normalised address', async () => {
    await client.requestCode(' Asha@Example.TEST ');

    expect(backend.mail.sentMessages).toMatchObject([
      { to: EMAIL, text: expect.stringMatching(/^\d{6} is your Farelane sign-in code/) },
    ]);
  });

  it('sends a phone code through the SMS address template', async () => {
    await client.requestCode(PHONE);

    expect(backend.mail.sentMessages).toMatchObject([{ to: '919100000001@sms.example.test' }]);
  });

  it('refuses a number from a country outside the allow-list', async () => {
    await expectRefusal(client.requestCode(FOREIGN_PHONE), 'phoneCountryUnsupported');
  });

  it('sends to a country that the allow-list names', async () => {
    await createSignInClient(backend, { SMS_COUNTRIES: 'IN, gb' }).requestCode(FOREIGN_PHONE);

    expect(backend.mail.sentMessages).toHaveLength(1);
  });

  it('answers known and unknown identifiers alike', async () => {
    await client.signIn(EMAIL);
    const expectedAnswer = {
      challengeId: expect.stringMatching(/^[\w-]{36}$/),
      code: expect.any(String),
    };

    expect(await client.requestCode(EMAIL)).toEqual(expectedAnswer);
    expect(await client.requestCode('unknown@example.test')).toEqual(expectedAnswer);
  });
});

describe('storage', () => {
  it('holds no identifier, origin or code', async () => {
    await client.signIn(EMAIL);
    const { code } = await client.requestCode(PHONE, '203.0.113.7');

    const secrets = [EMAIL, PHONE, '203.0.113.7', `"${code}"`];
    expect(await findStoredTexts(backend.context.firestore, secrets)).toEqual([]);
  });

  it('gives every record of an unanswered code a TTL timestamp', async () => {
    await client.requestCode(PHONE);

    const records = Object.values(await dumpDatabase(backend.context.firestore));
    expect(records).toHaveLength(7);
    for (const record of records) expect(record.deleteAt.toMillis()).toBeGreaterThan(SAMPLE_NOW);
  });
});

describe('resend delay', () => {
  it('refuses a resend 1 ms before the delay ends', async () => {
    await client.requestCode(EMAIL);
    backend.clock.advance(durations.signInResendDelay - 1);

    await expectRefusal(client.requestCode(EMAIL), 'resendTooSoon', {
      retryAt: SAMPLE_NOW + durations.signInResendDelay,
    });
  });

  it('resends when the delay ends', async () => {
    await client.requestCode(EMAIL);
    backend.clock.advance(durations.signInResendDelay);
    await client.requestCode(EMAIL);

    expect(backend.mail.sentMessages).toHaveLength(2);
  });

  it('sends one code for two concurrent calls', async () => {
    await Promise.allSettled([client.requestCode(EMAIL), client.requestCode(EMAIL)]);

    expect(backend.mail.sentMessages).toHaveLength(1);
  });
});

const createCallWithSameIdentifier = (index: number) => [EMAIL, `203.0.113.${index}`] as const;
const createCallWithSameOrigin = (index: number) =>
  [`user${index}@example.test`, '203.0.113.7'] as const;
const createCallWithNewPhone = (index: number) =>
  [`910000000${index}`, `203.0.113.${index}`] as const;

describe.each([
  ['CODES_PER_IDENTIFIER_HOURLY', HOUR_MS, createCallWithSameIdentifier],
  ['CODES_PER_IDENTIFIER_DAILY', DAY_MS, createCallWithSameIdentifier],
  ['CODES_PER_ORIGIN_HOURLY', HOUR_MS, createCallWithSameOrigin],
  ['CODES_PER_ORIGIN_DAILY', DAY_MS, createCallWithSameOrigin],
  ['SMS_DAILY_BUDGET', DAY_MS, createCallWithNewPhone],
])('%s', (settingName, windowMs, getArguments) => {
  beforeEach(async () => {
    client = createSignInClient(backend, { [settingName]: '2' });
    await client.requestCode(...getArguments(1));
    backend.clock.advance(durations.signInResendDelay);
    await client.requestCode(...getArguments(2));
  });

  it('refuses a code over the cap 1 ms before the window ends', async () => {
    backend.clock.set(SAMPLE_NOW + windowMs - 1);

    await expectRefusal(client.requestCode(...getArguments(3)), 'tooManyCodeRequests', {
      retryAt: SAMPLE_NOW + windowMs,
    });
  });

  it('sends again when the window ends', async () => {
    backend.clock.set(SAMPLE_NOW + windowMs);
    await client.requestCode(...getArguments(3));

    expect(backend.mail.sentMessages).toHaveLength(3);
  });

  it('still sends to another e-mail address from another origin', async () => {
    await client.requestCode('other@example.test', '198.51.100.1');

    expect(backend.mail.sentMessages).toHaveLength(3);
  });
});

describe('SMTP failure', () => {
  async function requestUndeliverableCode() {
    backend.mail.setFailing(true);
    await expectRefusal(client.requestCode(PHONE), 'codeDeliveryFailed');
    backend.mail.setFailing(false);
  }

  it('stores nothing', async () => {
    await requestUndeliverableCode();

    expect(await dumpDatabase(backend.context.firestore)).toEqual({});
  });

  it('does not start the resend delay', async () => {
    await requestUndeliverableCode();
    await client.requestCode(PHONE);

    expect(backend.mail.sentMessages).toHaveLength(1);
  });

  it('does not count against a cap', async () => {
    client = createSignInClient(backend, { CODES_PER_IDENTIFIER_HOURLY: '2' });
    await client.requestCode(PHONE);
    backend.clock.advance(durations.signInResendDelay);
    await requestUndeliverableCode();
    await client.requestCode(PHONE);

    expect(backend.mail.sentMessages).toHaveLength(2);
  });

  it('leaves the earlier code valid', async () => {
    const challenge = await client.requestCode(PHONE);
    backend.clock.advance(durations.signInResendDelay);
    await requestUndeliverableCode();

    expect(await client.verifyCode(challenge)).toHaveProperty('customToken');
  });
});
