import { buildOperatorProfile } from '../../test/support/builders/documents';
import { buildOperatorDetails } from '../../test/support/builders/inputs';
import { getFieldErrors } from './fields';
import { getCancellationPercent, operatorDetailsSchema } from './operators';

describe('operatorDetailsSchema', () => {
  test('defaults to a 50 km radius and a 50% late refund', () => {
    expect(operatorDetailsSchema.parse(buildOperatorDetails())).toMatchObject({
      serviceRadiusKm: 50,
      lateRefundPercent: 50,
    });
  });

  test.each([
    { serviceRadiusKm: 5 },
    { serviceRadiusKm: 300 },
    { lateRefundPercent: 25 },
    { lateRefundPercent: 100 },
  ])('accepts %j', (changes) => {
    expect(getFieldErrors(operatorDetailsSchema, buildOperatorDetails(changes))).toEqual({});
  });

  test.each([
    { serviceRadiusKm: 4 },
    { serviceRadiusKm: 301 },
    { lateRefundPercent: 24 },
    { lateRefundPercent: 101 },
  ])('refuses %j', (changes) => {
    const errors = getFieldErrors(operatorDetailsSchema, buildOperatorDetails(changes));

    expect(Object.keys(errors)).toEqual(Object.keys(changes));
  });
});

test.each([
  [0, 0, null],
  [2, 1, 33],
  [0, 1, 100],
])(
  'getCancellationPercent of %i completed and %i cancelled trips is %s',
  (completedTripCount, cancelledTripCount, expectedPercent) => {
    const profile = buildOperatorProfile({ completedTripCount, cancelledTripCount });

    expect(getCancellationPercent(profile)).toBe(expectedPercent);
  },
);
