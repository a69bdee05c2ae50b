import { limits, toCoordinates } from '@farelane/domain';

import { callFunction } from '../../frontend/src/services/callables';
import type { FirebaseClient } from '../../frontend/src/services/firebase';
import { createAdmin, createOperator, createRider } from '../support/actors/actors';
import { closeClients, openClient } from '../support/actors/clients';
import { buildRequestInput } from '../support/builders/inputs';
import { BENGALURU_CENTRE, MYSORE_PALACE } from '../support/builders/samples';
import { commandNames, getCommandSample } from '../support/commands/commandSamples';

const PORT_BLAIR = { lat: 11.6234, lng: 92.7265 };
const INVALID_INPUT = { code: 'functions/invalid-argument', details: { reason: 'invalidInput' } };
const SIGNED_OUT = { code: 'functions/unauthenticated', details: { reason: 'signedOut' } };

let signedOutClient: FirebaseClient;
let riderClient: FirebaseClient;

beforeAll(async () => {
  signedOutClient = openClient();
  riderClient = (await createRider()).client;
});

afterAll(closeClients);

describe('a signed-out caller', () => {
  it.each(commandNames)('cannot run %s', async (commandName) => {
    const { input } = getCommandSample(commandName);

    await expect(
      callFunction(signedOutClient, 'runCommand', { commandName, input }),
    ).rejects.toMatchObject(SIGNED_OUT);
  });

  it.each([
    ['searchAddress', { query: 'ooty' }],
    ['routeDistance', { pickup: BENGALURU_CENTRE, dropoff: toCoordinates(MYSORE_PALACE) }],
  ])('cannot call %s', async (name, input) => {
    await expect(callFunction(signedOutClient, name, input)).rejects.toMatchObject(SIGNED_OUT);
  });

  it.each([
    ['requestCode', null],
    ['requestCode', { identifier: 9100000001 }],
    ['requestCode', { identifier: 'asha@example.test\r\nBcc: ravi@example.test' }],
    ['verifyCode', { challengeId: 'first/second', code: '048213' }],
    ['verifyCode', { challengeId: 'challenge', code: ['048213'] }],
  ])('gets a named refusal from %s for %j', async (name, input) => {
    await expect(callFunction(signedOutClient, name, input)).rejects.toMatchObject(INVALID_INPUT);
  });
});

describe('runCommand', () => {
  const runCommand = (commandName: string, input: unknown) =>
    callFunction(riderClient, 'runCommand', { commandName, input });

  it.each(['', 'grantAdmin', '__proto__', 'constructor'])(
    'refuses the unknown command %j',
    async (commandName) => {
      await expect(runCommand(commandName, {})).rejects.toMatchObject({
        code: 'functions/invalid-argument',
        details: { reason: 'unknownCommand' },
      });
    },
  );

  it.each([
    ['a wrong type', { passengers: '3' }, 'passengers'],
    ['a huge string', { note: 'a'.repeat(1_000_000) }, 'note'],
    ['a fraction of a minor unit', { proposedPrice: 0.5 }, 'proposedPrice'],
    ['an id with slashes', { requestId: 'request/private/details' }, 'requestId'],
    ['an unknown field', { riderId: 'another-rider' }, ''],
  ])('refuses %s and names its path', async (_description, overrides, path) => {
    const input = { ...buildRequestInput(Date.now()), ...overrides };

    await expect(runCommand('createRequest', input)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      details: { reason: 'invalidInput', fieldErrors: { [path]: expect.any(String) } },
    });
  });

  it("takes the admin claim from the caller's token", async () => {
    const [admin, operator] = await Promise.all([
      createAdmin(),
      createOperator({ status: 'pending' }),
    ]);
    const input = { operatorId: operator.id, status: 'approved' } as const;

    await expect(operator.run('setOperatorStatus', input)).rejects.toMatchObject({
      code: 'functions/permission-denied',
      details: { reason: 'forbidden' },
    });
    expect(await admin.run('setOperatorStatus', input)).toBeNull();
  });
});

describe('searchAddress', () => {
  it.each(['', '   ', '?!*%$#@', '🚕🚕'])('finds nothing for %j', async (query) => {
    expect(await callFunction(riderClient, 'searchAddress', { query })).toEqual({ places: [] });
  });

  it('names the length limit for a query of 10,000 characters', async () => {
    await expect(
      callFunction(riderClient, 'searchAddress', { query: 'a'.repeat(10_000) }),
    ).rejects.toMatchObject({
      details: { fieldErrors: { query: `Use at most ${limits.maxQueryLength} characters` } },
    });
  });

  it('refuses a reference location that is out of range', async () => {
    const input = { query: 'ooty', referenceLocation: { lat: 12, lng: 181 } };

    await expect(callFunction(riderClient, 'searchAddress', input)).rejects.toMatchObject(
      INVALID_INPUT,
    );
  });
});

describe('routeDistance', () => {
  const callWithDropoff = (dropoff: { lat: number; lng: number }) =>
    callFunction(riderClient, 'routeDistance', { pickup: BENGALURU_CENTRE, dropoff });

  it.each([
    { lat: 91, lng: 77 },
    { lat: 12, lng: -181 },
  ])('refuses the coordinates %j', async (dropoff) => {
    await expect(callWithDropoff(dropoff)).rejects.toMatchObject(INVALID_INPUT);
  });

  it('refuses a route to an island', async () => {
    await expect(callWithDropoff(PORT_BLAIR)).rejects.toMatchObject({
      code: 'functions/failed-precondition',
      details: { reason: 'noRoadConnection' },
    });
  });
});
