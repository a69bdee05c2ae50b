import { formatCount, formatDistance, getFirstName, normalizeDigits } from './text';

test.each(['०९', '০৯', '௦௯', '೦೯', '൦൯', '０９'])('normalizeDigits converts %s', (text) => {
  expect(normalizeDigits(text)).toBe('09');
});

test('normalizeDigits keeps Indian letters', () => {
  expect(normalizeDigits('ಆಶಾ')).toBe('ಆಶಾ');
});

test.each([
  [0, '0 quotes'],
  [1, '1 quote'],
  [2, '2 quotes'],
])('formatCount writes %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'quote')).toBe(expectedText);
});

test.each([
  [4.54, '4.5 km'],
  [9.96, '10 km'],
  [149.6, '150 km'],
])('formatDistance writes %d as %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

test.each([
  [' Ananya  Rao ', 'Ananya'],
  ['K. S. Ravi Kumar', 'Ravi'],
  ['K.S. Ravi', 'Ravi'],
  ['K.S Ravi', 'Ravi'],
  ['Dr. Meera Rao', 'Meera'],
  ['Mrs Rao', 'Rao'],
  ['K S', 'K S'],
  ['ಆಶಾ ರಾವ್', 'ಆಶಾ'],
])('getFirstName of %j is %s', (fullName, expectedName) => {
  expect(getFirstName(fullName)).toBe(expectedName);
});
