// Signed-out callers are refused before a command runs; test/callables covers them.
import { type CommandName, formatAmountDigits } from '@farelane/domain';

import { toHttpsError } from '../../../backend/src/functions/mapErrors';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/backend/createTestBackend';
import { buildUser } from '../../support/builders/documents';
import { commandNames, getCommandSample, PICKUP_CODE } from '../../support/commands/commandSamples';
import { createScene, LOSING_PRICE, WINNING_PRICE } from '../../support/commands/createScene';
import { readDatabaseState } from '../../support/model/readDatabaseState';
import { accessRows, type CallerName, codeByReason } from './accessRows';

async function createDeletedUser(backend: TestBackend, role: 'rider' | 'operator') {
  const user = await backend.createSignedInUser();
  const deletedUser = buildUser({ id: user.id, role, deletedAt: backend.clock.now });
  await backend.collections.users.doc(user.id).set(deletedUser);
  return user;
}

async function createOutsiders(backend: TestBackend) {
  const [otherRider, pendingOperator, suspendedOperator, deletedRider, deletedOperator] =
    await Promise.all([
      backend.createRider(),
      backend.createOperator({ status: 'pending' }),
      backend.createOperator({ status: 'suspended' }),
      createDeletedUser(backend, 'rider'),
      createDeletedUser(backend, 'operator'),
    ]);
  return { otherRider, pendingOperator, suspendedOperator, deletedRider, deletedOperator };
}

/** Calls the command as each user: first those who must be denied, then the others. */
async function callAsEveryone(commandName: CommandName) {
  const backend = createTestBackend();
  const [scene, outsiders] = await Promise.all([
    createScene(backend, getCommandSample(commandName).state),
    createOutsiders(backend),
  ]);
  const users: Record<CallerName, TestUser> = { ...scene.users, ...outsiders };
  const outcomes = {};
  const responses = {};

  async function callAsUsers(isAllowed: boolean) {
    for (const [callerName, access] of Object.entries(accessRows[commandName])) {
      if ((access === 'allowed') !== isAllowed) continue;
      const { input } = getCommandSample(commandName, scene.ids);
      try {
        responses[callerName] = await users[callerName].run(commandName, input);
        outcomes[callerName] = 'allowed';
      } catch (error) {
        const { code, message, details } = toHttpsError(error, 'runCommand');
        responses[callerName] = { message, details };
        outcomes[callerName] = { code, reason: details.reason };
      }
    }
  }

  const initialState = await readDatabaseState(backend);
  await callAsUsers(false);
  const stateAfterDenials = await readDatabaseState(backend);
  await callAsUsers(true);
  const secrets = (await backend.collections.getTripSecrets(scene.ids.tripId).get()).data();

  /** The words and numbers of the response and the notifications that a user received. */
  function listReceivedTokens(callerName: CallerName): string[] {
    const messages = backend.push.sentMessages.filter(
      ({ userId }) => userId === users[callerName].id,
    );
    return JSON.stringify([responses[callerName], messages]).match(/\w+([,-]\w+)*/g) ?? [];
  }
  return { outcomes, initialState, stateAfterDenials, secrets, listReceivedTokens };
}

it('has a row for every command', () => {
  expect(Object.keys(accessRows).sort()).toEqual([...commandNames].sort());
});

describe.each(commandNames)('%s', (commandName) => {
  let result: Awaited<ReturnType<typeof callAsEveryone>>;

  beforeAll(async () => {
    result = await callAsEveryone(commandName);
  });

  it('allows or denies each caller as its row states', () => {
    const expectedOutcomes = Object.entries(accessRows[commandName]).map(([callerName, access]) => [
      callerName,
      access === 'allowed' ? access : { code: codeByReason[access], reason: access },
    ]);

    expect(result.outcomes).toEqual(Object.fromEntries(expectedOutcomes));
  });

  it('changes nothing for a denied caller', () => {
    expect(result.stateAfterDenials).toEqual(result.initialState);
  });

  it("gives no operator the pickup code, the share token or a rival's price", () => {
    const rivalPricesByOperator = {
      winningOperator: [LOSING_PRICE],
      losingOperator: [WINNING_PRICE],
      pendingOperator: [WINNING_PRICE, LOSING_PRICE],
      suspendedOperator: [WINNING_PRICE, LOSING_PRICE],
      deletedOperator: [WINNING_PRICE, LOSING_PRICE],
    };

    const leaks = Object.entries(rivalPricesByOperator).flatMap(([callerName, prices]) => {
      const secretTokens = [
        PICKUP_CODE,
        result.secrets?.pickupCode,
        result.secrets?.shareToken,
        ...prices.flatMap((price) => [String(price), formatAmountDigits(price)]),
      ];
      return result
        .listReceivedTokens(callerName as CallerName)
        .filter((token) => secretTokens.includes(token))
        .map((token) => ({ callerName, token }));
    });

    expect(leaks).toEqual([]);
  });
});
