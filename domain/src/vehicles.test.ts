import { carSchema, getFittingCarType, getFleetCarId } from './vehicles';

test.each([
  ['hatchback', 4, 'hatchback'],
  ['hatchback', 5, 'suv'],
  ['suv', 6, 'suv'],
  ['sedan', 7, 'van'],
  ['van', 1, 'van'],
] as const)('getFittingCarType of a %s for %i is %s', (preferred, passengers, expectedType) => {
  expect(getFittingCarType(preferred, passengers)).toBe(expectedType);
});

test.each(['ka01ab1234', 'KA-01-AB-1234'])('the plate %s is the same fleet car', (plate) => {
  const car = carSchema.parse({ carType: 'sedan', carModel: 'Honda Amaze', plate });

  expect(getFleetCarId(car.plate)).toBe('KA01AB1234');
});
