import { getTypedAddress, splitByMatch } from './placeText';

const locality = {
  label: 'Koramangala',
  secondaryLabel: 'Bengaluru, Karnataka',
  placeType: 'locality' as const,
  lat: 12.93,
  lng: 77.62,
};

test.each(['42 Koramangala', 'Flat 4B, 5th Cross, Koramangala', 'Raheja Residency Koramangala'])(
  'getTypedAddress keeps "%s" as a door address',
  (query) => {
    expect(getTypedAddress(query, locality)).toBe(query);
  },
);

test.each(['kora', 'koramangla', 'Koramangala, Bangalore'])(
  'getTypedAddress finds no door address in "%s"',
  (query) => {
    expect(getTypedAddress(query, locality)).toBe('');
  },
);

test('splitByMatch marks the typed start of each word, in any order and case', () => {
  const parts = splitByMatch('Mysore Palace', 'pal MYSORE');

  expect(parts.filter((part) => part.isMatch).map((part) => part.text)).toEqual(['Mysore', 'Pal']);
  expect(parts.map((part) => part.text).join('')).toBe('Mysore Palace');
});
