import fc from 'fast-check';

import { buildQuoteInput } from '../../test/support/builders/inputs';
import { callableSchemas, parseCallableInput } from './callables';
import { commandSchemas, isCommandName, parseCommandInput } from './commands';

const fieldNames = Object.values({ ...commandSchemas, ...callableSchemas }).flatMap((schema) =>
  'shape' in schema ? Object.keys(schema.shape) : ['role', 'name', 'phone', 'operator'],
);
const inputs = fc.oneof(
  fc.anything(),
  fc.dictionary(fc.constantFrom(...fieldNames), fc.anything({ maxDepth: 1 })),
);

function assertParsesOrRefuses(parse: (input: unknown) => unknown) {
  fc.assert(
    fc.property(inputs, (input) => {
      try {
        parse(input);
      } catch (error) {
        expect(error).toMatchObject({ name: 'CommandError', reason: 'invalidInput' });
      }
    }),
    { seed: 1, numRuns: 40 },
  );
}

test.each(Object.keys(commandSchemas))('%s parses any input or throws invalidInput', (name) => {
  assertParsesOrRefuses((input) => parseCommandInput(name, input));
});

test.each(Object.keys(callableSchemas))('%s parses any input or throws invalidInput', (name) => {
  assertParsesOrRefuses((input) => parseCallableInput(name, input));
});

test('parseCommandInput normalises what people type', () => {
  const input = buildQuoteInput('request', { plate: 'ka01ab1234', driverPhone: '09100000001' });

  expect(parseCommandInput('sendQuote', input)).toMatchObject({
    plate: 'KA 01 AB 1234',
    driverPhone: '+919100000001',
  });
});

test('parseCommandInput names the invalid field and not its value', () => {
  expect(() => parseCommandInput('verifyPickupCode', { tripId: 'trip', code: '12345' })).toThrow(
    /^Invalid input fields: code$/,
  );
});

test('parseCommandInput refuses an unknown field', () => {
  expect(() => parseCommandInput('endTrip', { tripId: 'trip', fare: 1 })).toThrow(
    'Invalid input fields',
  );
});

test.each(['constructor', '__proto__', 'toString'])('%s is not a command name', (name) => {
  expect(isCommandName(name)).toBe(false);
});
