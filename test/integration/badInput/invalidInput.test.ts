import { type CallableName, callableSchemas, parseCallableInput } from '@farelane/domain';
import fc from 'fast-check';

import { executeCommand } from '../../../backend/src/services/executeCommand';
import { createTestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { BENGALURU_CENTRE } from '../../support/builders/samples';
import { commandNames, getCommandSample } from '../../support/commands/commandSamples';
import { invalidValueKinds, listFields, replaceField, SEED } from './inputMutations';

const RUN_COUNT_PER_FIELD = 10;

const context = { ...createTestBackend().context, callerId: 'caller', hasAdminClaim: false };

const callableInputs: Record<CallableName, unknown> = {
  requestCode: { identifier: 'asha@example.test' },
  verifyCode: { challengeId: 'challenge', code: '048213' },
  searchAddress: { query: 'ooty', referenceLocation: BENGALURU_CENTRE },
  routeDistance: { pickup: BENGALURU_CENTRE, dropoff: BENGALURU_CENTRE },
  runCommand: { commandName: 'getServerTime' },
};

const entryPoints = [
  ...commandNames.map((name) => ({
    name,
    validInput: getCommandSample(name).input,
    call: (input: unknown) => executeCommand(context, name, input),
  })),
  ...Object.keys(callableSchemas).map((name) => ({
    name,
    validInput: callableInputs[name],
    call: async (input: unknown) => parseCallableInput(name, input),
  })),
];

describe.each(entryPoints)('$name', ({ validInput, call }) => {
  const fields = listFields(validInput);

  it.each(invalidValueKinds.filter(({ appliesTo }) => fields.some(appliesTo)))(
    'refuses $name',
    async ({ appliesTo, createArbitrary }) => {
      for (const field of fields.filter(appliesTo)) {
        await fc.assert(
          fc.asyncProperty(fc.constant(field.path), createArbitrary(field), (path, value) =>
            expectRefusal(call(replaceField(validInput, path, value)), 'invalidInput'),
          ),
          { seed: SEED, numRuns: RUN_COUNT_PER_FIELD },
        );
      }
    },
  );
});
