import { buildRequest } from '../../../../test/support/builders/documents';
import { toVehicleValues } from '../fleet/vehicleValues';
import { createQuoteValues, toQuoteInput, validateQuoteValues } from './quoteValues';

const request = buildRequest();
const vehicle = toVehicleValues({
  carType: 'sedan',
  carModel: 'Honda Amaze',
  plate: 'KA 01 AB 1234',
  driverName: 'Ravi',
});
const buildValues = (overrides = {}) => ({
  ...createQuoteValues(request, vehicle, null),
  ...overrides,
});

test.each([
  ['2800', 280000],
  ['2,800', 280000],
  ['₹ 2800', 280000],
  ['1,25,000', 12500000],
  ['1250.50', 125050],
  ['1250,50', 125050],
])('the price %s is sent as %d minor units', (price, expectedAmount) => {
  expect(toQuoteInput(buildValues({ price }), request).price).toBe(expectedAmount);
});

test.each([
  ['0', 'The price must be more than zero'],
  ['-5', 'The price must be more than zero'],
  ['12.345', 'Use at most two digits after the decimal point'],
  ['1e5', 'Enter the price in digits, like 2800'],
  ['abc', 'Enter the price in digits, like 2800'],
])('the price %s is refused with its cause', (price, expectedMessage) => {
  expect(validateQuoteValues(buildValues({ price }), request)).toEqual({ price: expectedMessage });
});

test.each(['ka01ab1234', 'KA-01-AB-1234', '22 BH 1234 AA'])('the plate %s is accepted', (plate) => {
  expect(validateQuoteValues(buildValues({ plate }), request)).toEqual({});
});

test('a car smaller than the requested type is refused', () => {
  expect(validateQuoteValues(buildValues({ carType: 'hatchback' }), request)).toEqual({
    carType: 'Choose a car of type Sedan or larger',
  });
});

test('extras need at least one cap', () => {
  expect(validateQuoteValues(buildValues({ hasExtras: true }), request)).toHaveProperty(
    'hasExtras',
  );
});

test('extras cannot take the total past the allowed range', () => {
  const values = buildValues({ hasExtras: true, tolls: '5601' });
  expect(validateQuoteValues(values, request)).toEqual({
    hasExtras: 'The price with extras can be at most ₹8,400',
  });
});

test('typed caps are not sent after a switch back to all inclusive', () => {
  expect(toQuoteInput(buildValues({ tolls: '320' }), request).terms.extraCaps).toEqual({});
});

test('a round trip must include at least its route', () => {
  const roundTrip = buildRequest({ tripType: 'round', distanceKm: 300 });
  expect(validateQuoteValues(buildValues({ includedKm: '299' }), roundTrip)).toEqual({
    includedKm: "Include at least the route's 300 km",
  });
});
