import * as z from 'zod';

import { parseInput } from './errors';
import { createCodeSchema, identifierSchema, idSchema } from './fields';
import { coordinatesSchema } from './geography';
import { limits } from './limits';
import type { PlaceResult, RouteEstimate } from './places';

export const FUNCTIONS_REGION = 'asia-south1';

/** The input of each callable function. */
export const callableSchemas = {
  requestCode: z.strictObject({ identifier: identifierSchema }),
  verifyCode: z.strictObject({
    challengeId: idSchema,
    code: createCodeSchema(limits.signInCodeLength),
  }),
  searchAddress: z.strictObject({
    query: z.string().max(limits.maxQueryLength, `Use at most ${limits.maxQueryLength} characters`),
    // The callable protocol sends an undefined field as null.
    referenceLocation: coordinatesSchema.nullish(),
  }),
  routeDistance: z.strictObject({ pickup: coordinatesSchema, dropoff: coordinatesSchema }),
  runCommand: z.strictObject({ commandName: z.string().max(100), input: z.unknown().optional() }),
};

export type CallableName = keyof typeof callableSchemas;
export type CallableInput<Name extends CallableName> = z.input<(typeof callableSchemas)[Name]>;
export type ParsedCallableInput<Name extends CallableName> = z.output<
  (typeof callableSchemas)[Name]
>;

export interface CallableOutputs {
  requestCode: { challengeId: string };
  verifyCode: { customToken: string };
  searchAddress: { places: PlaceResult[] };
  routeDistance: RouteEstimate;
  runCommand: unknown;
}

/** Throws `invalidInput`, with a message for each field, unless `input` fits the callable's schema. */
export function parseCallableInput<Name extends CallableName>(
  name: Name,
  input: unknown,
): ParsedCallableInput<Name> {
  const schemas: { [Key in CallableName]: z.ZodType<ParsedCallableInput<Key>> } = callableSchemas;
  return parseInput(schemas[name], input);
}
