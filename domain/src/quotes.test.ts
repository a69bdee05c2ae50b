import { buildQuote, buildRequest } from '../../test/support/builders/documents';
import { limits } from './limits';
import { getMaxTotal, getQuotePriceRange, type Quote, sortQuotes, validateQuote } from './quotes';

const request = buildRequest({ proposedPrice: 2800_00 });
const roundRequest = buildRequest({ tripType: 'round', distanceKm: 299.2 });

const buildTollTerms = (tolls: number) => ({ extraCaps: { tolls }, roundTrip: null });
const buildRoundTerms = (includedKm: number) => ({
  extraCaps: {},
  roundTrip: { carStaysWithRider: true, includedKm },
});

describe('validateQuote', () => {
  test.each<[string, Partial<Quote>]>([
    ['half the offer', { price: 1400_00 }],
    ['three times the offer', { price: 8400_00 }],
    ['extras that reach three times the offer', { price: 8000_00, terms: buildTollTerms(400_00) }],
    ['a larger car', { carType: 'suv' }],
  ])('accepts %s', (_title, changes) => {
    expect(validateQuote(buildQuote(changes), request)).toEqual({});
  });

  test.each([1399_99, 8400_01])('refuses a price of %i and names the range', (price) => {
    expect(validateQuote(buildQuote({ price }), request)).toEqual({
      price: 'Quote between ₹1,400 and ₹8,400',
    });
  });

  test.each<[string, Partial<Quote>, string]>([
    ['extras past the range', { price: 8000_00, terms: buildTollTerms(400_01) }, 'terms.extraCaps'],
    ['a smaller car', { carType: 'hatchback' }, 'carType'],
    ['round-trip terms on a one-way trip', { terms: buildRoundTerms(300) }, 'terms.roundTrip'],
  ])('refuses %s', (_title, changes, expectedField) => {
    expect(Object.keys(validateQuote(buildQuote(changes), request))).toEqual([expectedField]);
  });

  test('accepts a round trip that includes the whole route', () => {
    expect(validateQuote(buildQuote({ terms: buildRoundTerms(300) }), roundRequest)).toEqual({});
  });

  test.each([
    ['includes less than the route', { terms: buildRoundTerms(299) }],
    ['states no distance', {}],
  ])('refuses a round trip that %s', (_title, changes) => {
    expect(validateQuote(buildQuote(changes), roundRequest)).toEqual({
      'terms.roundTrip.includedKm': "Include at least the route's 300 km",
    });
  });
});

describe('getQuotePriceRange', () => {
  test('rounds the minimum up to a whole minor unit', () => {
    expect(getQuotePriceRange(101).min).toBe(51);
  });

  test('caps the maximum at the amount limit', () => {
    expect(getQuotePriceRange(limits.maxAmount).max).toBe(limits.maxAmount);
  });
});

test('getMaxTotal adds every cap to the price', () => {
  const terms = { extraCaps: { tolls: 300_00, parking: 50_00 }, roundTrip: null };

  expect(getMaxTotal(2400_00, terms)).toBe(2750_00);
});

describe('sortQuotes', () => {
  const buildRatedOperator = (ratingAvg: number, ratingCount: number) => ({
    operator: { ...buildQuote().operator, ratingAvg, ratingCount },
  });

  test.each<[string, 'price' | 'maxTotal' | 'rating', Partial<Quote>, Partial<Quote>]>([
    ['the lower price', 'price', { price: 2100_00 }, { price: 2400_00 }],
    ['the earlier of equal prices', 'price', { createdAt: 1 }, { createdAt: 2 }],
    ['a sent quote before a cheaper lost one', 'price', {}, { price: 1, status: 'lost' }],
    ['the accepted quote', 'price', { status: 'accepted' }, { price: 1 }],
    ['the lower total', 'maxTotal', {}, { price: 2800_00, terms: buildTollTerms(500_00) }],
    ['the higher rating', 'rating', buildRatedOperator(4.8, 2), buildRatedOperator(4.5, 90)],
    [
      'the more often rated of equal ratings',
      'rating',
      buildRatedOperator(4, 9),
      buildRatedOperator(4, 2),
    ],
    [
      'a rated operator before a new one',
      'rating',
      buildRatedOperator(1, 1),
      buildRatedOperator(0, 0),
    ],
  ])('puts %s first when sorting by %s', (_title, sortKey, firstChanges, secondChanges) => {
    const [first, second] = [buildQuote(firstChanges), buildQuote(secondChanges)];

    expect(sortQuotes([second, first], sortKey)).toEqual([first, second]);
  });
});
