import { TEST_CARDS } from '../../test/fakes/testCards';
import { formatCardNumber, formatExpiry, validateCard } from './cardDetails';

const NOW = Date.parse('2027-01-31T12:00Z');
const validCard = { number: TEST_CARDS.approve.number, expiry: '01/27', cvv: '123', name: 'Asha' };

it.each([
  ['4242', '4242'],
  ['42424', '4242 4'],
  ['4242-4242-4242-4242-99', '4242 4242 4242 4242'],
])('formats the card number %s as %s', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

it.each([
  ['1', '1'],
  ['8', '08'],
  ['08/', '08'],
  ['0829', '08/29'],
  ['1/29', '01/29'],
  ['08/2029', '08/29'],
])('formats the expiry %s as %s', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

it.each(Object.values(TEST_CARDS))('accepts the test card $number', ({ number }) => {
  expect(validateCard({ ...validCard, number }, NOW)).toEqual({});
});

it.each([
  ['number', '4242 4242'],
  ['number', '4242 4242 4242 4243'],
  ['expiry', '13/29'],
  ['expiry', '12/26'],
  ['cvv', '12'],
  ['name', ' '],
])('reports the %s "%s" at its field', (field, value) => {
  expect(Object.keys(validateCard({ ...validCard, [field]: value }, NOW))).toEqual([field]);
});
