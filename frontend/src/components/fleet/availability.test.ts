import { buildRequest, buildTrip } from '../../../../test/support/builders/documents';
import { listOverlappingTrips, preselectVehicle } from './availability';

const buildCar = (carType, plate) => ({ id: plate, carType, carModel: carType, plate });
const hatchback = buildCar('hatchback', 'KA 02 CD 1111');
const sedan = buildCar('sedan', 'KA 01 AB 1234');
const suv = buildCar('suv', 'KA 03 EF 3333');
const ravi = { id: 'ravi', name: 'Ravi', phone: '+919100000077' };
const joseph = { id: 'joseph', name: 'Joseph', phone: '+919100000078' };
const fleet = { cars: [suv, hatchback, sedan], drivers: [ravi, joseph] };
const request = buildRequest({ carType: 'sedan' });
const NO_LAST_VEHICLE = { plate: '', driverName: '' };

test('the smallest car that fits is preselected', () => {
  expect(preselectVehicle(fleet, request, [], NO_LAST_VEHICLE).plate).toBe(sedan.plate);
});

test('the last used car and driver are preferred', () => {
  const lastVehicle = { plate: suv.plate, driverName: 'Joseph' };
  expect(preselectVehicle(fleet, request, [], lastVehicle)).toMatchObject(lastVehicle);
});

test('a booked car and driver are passed over, even when last used', () => {
  const trip = buildTrip();
  expect(preselectVehicle(fleet, request, [trip], trip.vehicle)).toMatchObject({
    plate: suv.plate,
    driverName: 'Joseph',
  });
});

test('without a car that fits, the fields are blank and have the requested type', () => {
  const values = preselectVehicle({ ...fleet, cars: [hatchback] }, request, [], NO_LAST_VEHICLE);
  expect(values).toMatchObject({ carType: 'sedan', carModel: '', plate: '' });
});

test('a trip does not overlap itself', () => {
  const trip = buildTrip();
  expect(listOverlappingTrips([trip], trip)).toEqual([]);
});
