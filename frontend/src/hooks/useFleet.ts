import type { FleetCar, FleetDriver } from '@farelane/domain';

import { getFleetCarsSource, getFleetDriversSource } from '../services/sources/fleetSources';
import { type Loadable, useLiveData } from './useLiveData';
import { useUser } from './useUser';

export interface Fleet {
  cars: FleetCar[];
  drivers: FleetDriver[];
}

export function useFleet(): Loadable<Fleet> {
  const { id } = useUser();
  const cars = useLiveData(getFleetCarsSource(id));
  const drivers = useLiveData(getFleetDriversSource(id));
  return {
    data: cars.data && drivers.data && { cars: cars.data, drivers: drivers.data },
    failure: cars.failure ?? drivers.failure,
    retry: () => {
      cars.retry();
      drivers.retry();
    },
  };
}
