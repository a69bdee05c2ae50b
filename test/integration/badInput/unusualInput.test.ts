import { CommandError, limits } from '@farelane/domain';
import fc from 'fast-check';

import { estimateRoute } from '../../../backend/src/services/places/estimateRoute';
import { searchPlaces } from '../../../backend/src/services/places/searchPlaces';
import { createTestBackend } from '../../support/backend/createTestBackend';
import { buildOperatorDetails, buildRequestInput } from '../../support/builders/inputs';
import { commandNames, getCommandSample } from '../../support/commands/commandSamples';
import { createScene } from '../../support/commands/createScene';
import { assertInvariants } from '../../support/model/invariants';
import { readDatabaseState } from '../../support/model/readDatabaseState';
import { createUnusualValueArbitrary, listFields, replaceField, SEED } from './inputMutations';

const RUN_COUNT_PER_FIELD = 4;

const createAxisArbitrary = (limit: number) =>
  fc.oneof(fc.constantFrom(-limit, limit), fc.integer({ min: -limit, max: limit }));
const anyCoordinates = fc.record({ lat: createAxisArbitrary(90), lng: createAxisArbitrary(180) });

async function expectNoInternalError(call: () => unknown): Promise<void> {
  try {
    await call();
  } catch (error) {
    expect(error).toBeInstanceOf(CommandError);
  }
}

// A command whose only field is a trip's id has nothing to vary that `confirmVehicle` does not.
const commandsWithValues = commandNames.filter(
  (name) => name === 'confirmVehicle' || Object.keys(getCommandSample(name).input).length > 1,
);

describe('a well-typed but unusual value succeeds or gets a named refusal', () => {
  it.each(commandsWithValues)('in %s', async (commandName) => {
    const backend = createTestBackend();
    const { caller, state, input: sampleInput } = getCommandSample(commandName);
    const { users, ids } = await createScene(backend, state);

    for (const field of listFields(sampleInput).slice(1)) {
      await fc.assert(
        fc.asyncProperty(createUnusualValueArbitrary(field), (value) => {
          const input = replaceField(getCommandSample(commandName, ids).input, field.path, value);
          return expectNoInternalError(() => users[caller].run(commandName, input));
        }),
        { seed: SEED, numRuns: RUN_COUNT_PER_FIELD },
      );
    }

    assertInvariants(await readDatabaseState(backend));
  });
});

describe('any point on the globe succeeds or gets a named refusal', () => {
  it("as the centre of an operator's feed", async () => {
    const operator = await createTestBackend().createOperator({ status: 'pending' });
    const anyRadius = fc.constantFrom(limits.minServiceRadiusKm, limits.maxServiceRadiusKm);

    await fc.assert(
      fc.asyncProperty(anyCoordinates, anyRadius, (serviceCentre, serviceRadiusKm) =>
        expectNoInternalError(async () => {
          const details = buildOperatorDetails({ serviceCentre, serviceRadiusKm });
          await operator.run('updateOperatorProfile', details);
          await operator.run('listRequestPreviews', {});
        }),
      ),
      { seed: SEED, numRuns: 25 },
    );
  });

  it("as an end of a request's route", async () => {
    const backend = createTestBackend();
    const anyPlace = anyCoordinates.map((coordinates) => ({ ...coordinates, label: 'Somewhere' }));

    await fc.assert(
      fc.asyncProperty(anyPlace, anyPlace, async (pickup, dropoff) => {
        const rider = await backend.createRider();
        const input = buildRequestInput(backend.clock.now, { pickup, dropoff });
        await expectNoInternalError(() => rider.run('createRequest', input));
      }),
      { seed: SEED, numRuns: 15 },
    );
  });

  it('in routeDistance', async () => {
    await fc.assert(
      fc.asyncProperty(anyCoordinates, anyCoordinates, (pickup, dropoff) =>
        expectNoInternalError(() =>
          expect(estimateRoute(pickup, dropoff).distanceKm).toBeGreaterThanOrEqual(0),
        ),
      ),
      { seed: SEED },
    );
  });
});

it('searchAddress answers any query within the length limit with a list', () => {
  const anyQuery = fc.oneof(
    fc.string({ unit: 'binary', maxLength: limits.maxQueryLength }),
    fc.string({ maxLength: limits.maxQueryLength, size: 'max' }),
    fc.constantFrom('__proto__', 'constructor', 'toString', '(', '\\', '\ud800'),
  );

  fc.assert(
    fc.property(anyQuery, anyCoordinates, (query, referenceLocation) => {
      expect(searchPlaces({ query, referenceLocation })).toEqual(expect.any(Array));
    }),
    { seed: SEED },
  );
});
