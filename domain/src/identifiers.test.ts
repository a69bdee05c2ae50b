import fc from 'fast-check';

import { formatPhone, parseCode, parseIdentifier, parsePhone, parsePlate } from './identifiers';

const typedTexts = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789KABH +-.@') }),
  fc.emailAddress(),
);

describe('parsePhone', () => {
  test.each([
    '9100000001',
    '09100000001',
    '+91 91000 00001',
    '919100000001',
    '0091 91000-00001',
    '(+91) 91000 00001',
    '\u202a+91 91000 00001\u202c',
    '९१०००००००१',
  ])('reads %j as one number', (text) => {
    expect(parsePhone(text)).toBe('+919100000001');
  });

  test('keeps the country of a foreign number', () => {
    expect(parsePhone('+44 7400 123456')).toBe('+447400123456');
  });

  test.each(['', '910000000', '91000000012', '011 2345 6789', 'call 9100000001'])(
    'rejects %j',
    (text) => {
      expect(parsePhone(text)).toBeNull();
    },
  );

  test('reads back what formatPhone writes', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^\+919\d{9}$/),
        (phone) => parsePhone(formatPhone(phone)) === phone,
      ),
      { seed: 1 },
    );
  });
});

describe('parseIdentifier', () => {
  test.each([' Asha@Example.TEST ', 'asha@example.test', '\u200basha@example.test\n'])(
    'reads %j as one e-mail address',
    (text) => {
      expect(parseIdentifier(text)).toEqual({ channel: 'email', value: 'asha@example.test' });
    },
  );

  test('reads text without "@" as a phone number', () => {
    expect(parseIdentifier('09100000001')).toEqual({ channel: 'phone', value: '+919100000001' });
  });

  test.each([
    'asha',
    'asha@example',
    'asha@example.test, ravi@example.test',
    'asha@example.test\r\nBcc: ravi@example.test',
  ])('rejects %j', (text) => {
    expect(parseIdentifier(text)).toBeNull();
  });

  test('rejects an address of more than 254 characters', () => {
    expect(parseIdentifier(`${'a'.repeat(250)}@example.test`)).toBeNull();
  });

  test('returns null or a value that parses to itself for any text', () => {
    fc.assert(
      fc.property(typedTexts, (text) => {
        const value = parseIdentifier(text)?.value;
        return value === undefined || parseIdentifier(value)?.value === value;
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('parseCode', () => {
  test.each(['048213', '048 213', '048-213', ' 048213\n', '०४८२१३'])(
    'reads %j with its leading zero',
    (text) => {
      expect(parseCode(text, 6)).toBe('048213');
    },
  );

  test.each(['', '04821', '0482130', '04821a'])('rejects %j', (text) => {
    expect(parseCode(text, 6)).toBeNull();
  });

  test('returns null or exactly the requested digits for any text', () => {
    fc.assert(
      fc.property(typedTexts, (text) => /^\d{4}$/.test(parseCode(text, 4) ?? '0000')),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('parsePlate', () => {
  test.each([
    ['ka01ab1234', 'KA 01 AB 1234'],
    ['KA-01-AB-1234', 'KA 01 AB 1234'],
    [' ka.01.ab.1234 ', 'KA 01 AB 1234'],
    ['\u202aKA 01 AB 1234\u202c', 'KA 01 AB 1234'],
    ['KA 1 AB 12', 'KA 01 AB 0012'],
    ['DL 1C AA 1111', 'DL 01 CAA 1111'],
    ['KA011234', 'KA 01 1234'],
    ['22 BH 1234 AA', '22 BH 1234 AA'],
    ['22bh1234a', '22 BH 1234 A'],
  ])('reads %j as %s', (text, expectedPlate) => {
    expect(parsePlate(text)).toBe(expectedPlate);
  });

  test.each(['', '1234', 'KA 01', 'KA 01 AB', 'KA 01 123', 'KA01123', 'KA 01 AB 12345'])(
    'rejects %j',
    (text) => {
      expect(parsePlate(text)).toBeNull();
    },
  );

  test('reads any plate the same with or without separators', () => {
    const plates = fc.stringMatching(
      /^([A-Z]{2} \d{2}( [A-Z]{1,3})? \d{4}|\d{2} BH \d{4} [A-Z]{1,2})$/,
    );
    fc.assert(
      fc.property(
        plates,
        fc.constantFrom('', ' ', '-'),
        (plate, separator) => parsePlate(plate.replaceAll(' ', separator).toLowerCase()) === plate,
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('returns null or a plate that parses to itself for any text', () => {
    fc.assert(
      fc.property(typedTexts, (text) => {
        const plate = parsePlate(text);
        return plate === null || parsePlate(plate) === plate;
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
