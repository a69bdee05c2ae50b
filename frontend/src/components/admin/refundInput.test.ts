import { parseRefund, validateRefund } from './refundInput';

test.each(['', ' ', '0', '₹ 0', '0.00', '೦'])('parseRefund reads %j as no refund', (text) => {
  expect(parseRefund(text)).toBe(0);
});

test('parseRefund reads an amount as prices are typed', () => {
  expect(parseRefund('₹ 1,250.50')).toBe(1250_50);
});

test.each(['-5', 'half', '12.345'])('validateRefund refuses %j', (text) => {
  expect(validateRefund(text, 2900_00)).toEqual({
    refundText: 'Enter the refund in digits, like 500',
  });
});

test('validateRefund accepts the refundable amount and refuses one paisa more', () => {
  expect(validateRefund('2900', 2900_00)).toEqual({});
  expect(validateRefund('2900.01', 2900_00)).toEqual({
    refundText: 'At most ₹2,900 can be refunded',
  });
});
