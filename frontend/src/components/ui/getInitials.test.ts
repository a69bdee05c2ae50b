import { getInitials } from './getInitials';

test.each([
  ['Ananya', 'A'],
  ['  ananya  devi rao ', 'AR'],
  ['ಅನನ್ಯ ರಾವ್', 'ಅ'],
  ['रवि कुमार', 'र'],
  ['🚕 Ravi', 'R'],
  ['', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
