import { durations, limits } from '@farelane/domain';

import {
  createSignInClient,
  getWrongCode,
  type SignInClient,
} from '../../support/backend/createSignInClient';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';

const EMAIL = 'asha@example.test';

let backend: TestBackend;
let client: SignInClient;

beforeEach(() => {
  backend = createTestBackend();
  client = createSignInClient(backend);
});

describe('accounts', () => {
  it.each([
    ['9100000001', '09100000001'],
    ['9100000001', '+91 91000 00001'],
    [EMAIL, ' Asha@Example.TEST '],
  ])('maps %j and %j to one account', async (first, second) => {
    expect(await client.signIn(first)).toBe(await client.signIn(second));
  });

  it('maps different identifiers to different accounts', async () => {
    expect(await client.signIn(EMAIL)).not.toBe(await client.signIn('ravi@example.test'));
  });

  it('does not derive the user id from the identifier', async () => {
    const otherClient = createSignInClient(createTestBackend());

    expect(await client.signIn(EMAIL)).not.toBe(await otherClient.signIn(EMAIL));
  });

  it('does not sign in to an account by the phone number of its profile', async () => {
    const rider = await backend.createRider({ phone: '9100000001' });

    expect(await client.signIn('9100000001')).not.toBe(rider.id);
  });
});

describe('a challenge', () => {
  let challenge: { challengeId: string; code: string };

  const sendWrongCode = () =>
    client.verifyCode({ ...challenge, code: getWrongCode(challenge.code) });

  async function sendWrongCodes(count: number) {
    for (let index = 0; index < count; index++) await expect(sendWrongCode()).rejects.toThrow();
  }

  beforeEach(async () => {
    challenge = await client.requestCode(EMAIL);
  });

  it('accepts a code pasted with a space', async () => {
    const code = `${challenge.code.slice(0, 3)} ${challenge.code.slice(3)}`;

    expect(await client.verifyCode({ ...challenge, code })).toHaveProperty('customToken');
  });

  it('accepts its code 1 ms before it expires', async () => {
    backend.clock.advance(durations.signInCodeValidity - 1);

    expect(await client.verifyCode(challenge)).toHaveProperty('customToken');
  });

  it('refuses its code when it expires', async () => {
    backend.clock.advance(durations.signInCodeValidity);

    await expectRefusal(client.verifyCode(challenge), 'signInCodeExpired');
  });

  it('accepts its code once', async () => {
    await client.verifyCode(challenge);

    await expectRefusal(client.verifyCode(challenge), 'signInCodeExpired');
  });

  it('yields one token for two concurrent calls', async () => {
    const results = await Promise.allSettled([
      client.verifyCode(challenge),
      client.verifyCode(challenge),
    ]);

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('ends when a new code is sent', async () => {
    backend.clock.advance(durations.signInResendDelay);
    await client.requestCode(EMAIL);

    await expectRefusal(client.verifyCode(challenge), 'signInCodeExpired');
  });

  it('reports the tries left after a wrong code', async () => {
    await expectRefusal(sendWrongCode(), 'signInCodeIncorrect', { triesLeft: 4 });
  });

  it('uses no try for a malformed code', async () => {
    await expectRefusal(client.verifyCode({ ...challenge, code: '123' }), 'invalidInput');

    await expectRefusal(sendWrongCode(), 'signInCodeIncorrect', { triesLeft: 4 });
  });

  it('accepts its code on the last try', async () => {
    await sendWrongCodes(limits.maxSignInTries - 1);

    expect(await client.verifyCode(challenge)).toHaveProperty('customToken');
  });

  it('refuses its code after the last try', async () => {
    await sendWrongCodes(limits.maxSignInTries);

    await expectRefusal(client.verifyCode(challenge), 'signInTriesExhausted');
  });

  it('counts each of several concurrent guesses once', async () => {
    await sendWrongCodes(2);

    const errors = await Promise.all(
      Array.from({ length: 5 }, () => sendWrongCode().catch((error) => error)),
    );

    expect(errors.map((error) => error.details?.triesLeft).sort()).toEqual([0, 0, 0, 1, 2]);
  });
});
