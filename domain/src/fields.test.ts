import { amountSchema, createOptionalTextSchema, getFieldErrors, idSchema } from './fields';
import { limits } from './limits';
import { personalDetailsSchema } from './users';

const phone = '9100000001';

describe('name', () => {
  test.each(['ಆಶಾ', "D'Souza", '<b>Ravi</b>', 'a'.repeat(limits.maxNameLength)])(
    'keeps %s as typed',
    (name) => {
      expect(personalDetailsSchema.parse({ name: ` ${name} `, phone }).name).toBe(name);
    },
  );

  test.each([
    ['  ', 'Enter your full name'],
    ['a'.repeat(limits.maxNameLength + 1), 'Use at most 100 characters'],
    ['Asha \ud83d', 'Remove the character that cannot be shown'],
  ])('rejects %j with "%s"', (name, expectedError) => {
    expect(getFieldErrors(personalDetailsSchema, { name, phone })).toEqual({ name: expectedError });
  });
});

describe('optional text', () => {
  test.each([undefined, null, '', '  '])('stores %j as null', (text) => {
    expect(createOptionalTextSchema().parse(text)).toBeNull();
  });

  test('keeps an emoji', () => {
    expect(createOptionalTextSchema().parse('Two bags 🧳')).toBe('Two bags 🧳');
  });

  test.each([
    [limits.maxTextLength, true],
    [limits.maxTextLength + 1, false],
  ])('of %i characters is valid: %s', (length, isValid) => {
    expect(createOptionalTextSchema().safeParse('a'.repeat(length)).success).toBe(isValid);
  });
});

test.each(['', 'a/b', '..', '__name__', 'a\n', 'a'.repeat(129)])('idSchema rejects %j', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

test.each([0, -1, 1.5, NaN, Infinity, '2800', limits.maxAmount + 1])(
  'amountSchema rejects %p',
  (amount) => {
    expect(amountSchema.safeParse(amount).success).toBe(false);
  },
);
