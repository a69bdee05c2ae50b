import { type FleetCar, type FleetDriver, limits } from '@farelane/domain';
import { limit, orderBy } from 'firebase/firestore';

import { createListSource } from './source';

export const getFleetCarsSource = (operatorId: string) =>
  createListSource<FleetCar>({
    key: `fleetCars:${operatorId}`,
    path: `users/${operatorId}/cars`,
    isPersisted: true,
    constraints: [orderBy('carModel'), limit(limits.maxFleetSize)],
  });

export const getFleetDriversSource = (operatorId: string) =>
  createListSource<FleetDriver>({
    key: `fleetDrivers:${operatorId}`,
    path: `users/${operatorId}/drivers`,
    isPersisted: true,
    constraints: [orderBy('name'), limit(limits.maxFleetSize)],
  });
