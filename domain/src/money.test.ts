import fc from 'fast-check';

import { limits } from './limits';
import {
  formatAmount,
  formatAmountDigits,
  getAmountError,
  getPriceStep,
  parseAmount,
  roundToPriceStep,
} from './money';

const amounts = fc.integer({ min: 1, max: limits.maxAmount });
const typedTexts = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789,. -₹e') }),
);

describe('parseAmount', () => {
  test.each([
    ['2800', 2800_00],
    ['2,800', 2800_00],
    ['₹ 2800', 2800_00],
    ['1,25,000', 1_25_000_00],
    ['125,000', 1_25_000_00],
    ['1250.50', 1250_50],
    ['1250,50', 1250_50],
    ['1250.5', 1250_50],
    ['2800.', 2800_00],
    ['Rs. 2,800/-', 2800_00],
    ['2800 rupees', 2800_00],
    ['೨೮೦೦', 2800_00],
    ['\u202a2800\u202c', 2800_00],
    ['0.01', 1],
    ['10,00,000', limits.maxAmount],
  ])('reads %j as %i', (text, expectedAmount) => {
    expect(parseAmount(text)).toBe(expectedAmount);
  });

  test.each([
    ['', 'Enter a price'],
    ['0', 'The price must be more than zero'],
    ['-5', 'The price must be more than zero'],
    ['12.345', 'Use at most two digits after the decimal point'],
    ['1e5', 'Enter the price in digits, like 2800'],
    ['abc', 'Enter the price in digits, like 2800'],
    ['2,8000', 'Enter the price in digits, like 2800'],
    ['10,00,000.01', 'The price can be at most ₹10,00,000'],
  ])('rejects %j with "%s"', (text, expectedError) => {
    expect(parseAmount(text)).toBeNull();
    expect(getAmountError(text)).toBe(expectedError);
  });

  test.each([formatAmount, formatAmountDigits])('reads back what %p writes', (formatValue) => {
    fc.assert(
      fc.property(amounts, (amount) => parseAmount(formatValue(amount)) === amount),
      { seed: 1, numRuns: 500 },
    );
  });

  test('returns null or an integer within the limits for any text', () => {
    fc.assert(
      fc.property(typedTexts, (text) => {
        const amount = parseAmount(text);
        return (
          amount === null || (Number.isInteger(amount) && amount > 0 && amount <= limits.maxAmount)
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('has an error message exactly when it returns null', () => {
    fc.assert(
      fc.property(
        typedTexts,
        (text) => (parseAmount(text) === null) === (getAmountError(text) !== undefined),
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test.each([
  [2800_00, '₹2,800'],
  [1250_50, '₹1,250.50'],
  [1_25_000_00, '₹1,25,000'],
  [-300_00, '−₹300'],
  [0, '₹0'],
])('formatAmount writes %i as %s', (amount, expectedText) => {
  expect(formatAmount(amount)).toBe(expectedText);
});

test.each([
  [1_999_99, 50_00],
  [2_000_00, 100_00],
  [9_999_99, 100_00],
  [10_000_00, 500_00],
])('getPriceStep of %i is %i', (amount, expectedStep) => {
  expect(getPriceStep(amount)).toBe(expectedStep);
});

test('roundToPriceStep never rounds to zero', () => {
  expect(roundToPriceStep(1)).toBe(50_00);
});
