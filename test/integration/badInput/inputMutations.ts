import fc from 'fast-check';

export const SEED = 1;

interface InputField {
  /** Empty for the input itself. */
  path: string[];
  value: unknown;
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** The input and each value within it, at any depth. */
export function listFields(value: unknown, path: string[] = []): InputField[] {
  const entries = isObject(value) ? Object.entries(value) : [];
  return [{ path, value }, ...entries.flatMap(([key, child]) => listFields(child, [...path, key]))];
}

/** A copy of `input` with `value` at `path`. A computed key makes even `__proto__` an own field. */
export function replaceField(
  input: unknown,
  [key, ...restPath]: string[],
  value: unknown,
): unknown {
  if (key === undefined) return value;
  const fields = isObject(input) ? input : {};
  return { ...fields, [key]: replaceField(fields[key], restPath, value) };
}

const isIdField = ({ path }: InputField): boolean => path.at(-1)?.endsWith('Id') ?? false;

const HUGE_STRING = 'a'.repeat(1_000_000);

interface InvalidValueKind {
  name: string;
  appliesTo(field: InputField): boolean;
  createArbitrary(field: InputField): fc.Arbitrary<unknown>;
}

/** Kinds of value that no schema accepts in the fields to which they apply. */
export const invalidValueKinds: InvalidValueKind[] = [
  {
    name: 'a wrong type',
    appliesTo: () => true,
    createArbitrary: (field) =>
      fc
        .oneof(fc.string(), fc.integer(), fc.boolean(), fc.object(), fc.array(fc.jsonValue()))
        .filter((value) => Array.isArray(value) || typeof value !== typeof field.value),
  },
  {
    name: 'a huge string',
    appliesTo: () => true,
    createArbitrary: () => fc.constant(HUGE_STRING),
  },
  {
    name: 'a number that is not finite',
    appliesTo: () => true,
    createArbitrary: () => fc.constantFrom(NaN, Infinity, -Infinity),
  },
  {
    name: 'an id that is not one path segment',
    appliesTo: isIdField,
    createArbitrary: () =>
      fc.oneof(
        fc.constantFrom('', '.', '..', '__name__', '__proto__', 'trip/private/secrets', 'trip\n'),
        fc.array(fc.string(), { minLength: 2 }).map((segments) => segments.join('/')),
      ),
  },
  {
    name: 'an unknown field',
    appliesTo: ({ value }) => isObject(value),
    createArbitrary: ({ value }) =>
      fc
        .tuple(fc.constantFrom('__proto__', 'constructor', 'riderId', 'admin', ''), fc.jsonValue())
        .map(([key, extraValue]) => replaceField(value, [key], extraValue)),
  },
];

const extremeNumbers = fc.constantFrom(-180, -90, -0, 1, 5, 90, 180, 300, 10_00_000_00, 2 ** 53);
const unusualTexts = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme', maxLength: 100 }),
  fc.constantFrom('\0', '\ud800', '__proto__', '<b>Ravi</b>', '${name}', 'a/b', 'a.b'),
);
const unusualIds = fc.constantFrom('missing', 'constructor', '0', 'a'.repeat(128));

/** Values of the field's own type, many of which pass the schema and reach the handler. */
export function createUnusualValueArbitrary(field: InputField): fc.Arbitrary<unknown> {
  if (isIdField(field)) return unusualIds;
  if (typeof field.value === 'number') return extremeNumbers;
  return typeof field.value === 'string' ? unusualTexts : fc.constantFrom(null, undefined);
}
