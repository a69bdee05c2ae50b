import type { Quote, RequestPreview } from '@farelane/domain';

import { useFleet } from '../../hooks/useFleet';
import { useIsOffline } from '../../hooks/useIsOffline';
import { type Loadable, useLiveData } from '../../hooks/useLiveData';
import { useUser } from '../../hooks/useUser';
import { getQuoteDriverSource } from '../../services/sources/operatorQuoteSources';
import { getActiveTripsSource } from '../../services/sources/tripSources';
import { useLastVehicleStore } from '../../store/lastVehicleStore';
import { listOverlappingTrips, preselectVehicle } from '../fleet/availability';
import { toVehicleValues } from '../fleet/vehicleValues';
import { createQuoteValues, type QuoteValues } from './quoteValues';

/** The form starts from `earlierQuote`, or else from the rider's offer and the fleet. */
export function useInitialQuoteValues(
  request: RequestPreview,
  earlierQuote: Quote | null,
): Loadable<QuoteValues> {
  const isOffline = useIsOffline();
  const fleet = useFleet();
  const trips = useLiveData(getActiveTripsSource('operator', useUser().id));
  const driver = useLiveData(earlierQuote && getQuoteDriverSource(earlierQuote));
  const lastVehicle = useLastVehicleStore();

  if (earlierQuote) {
    const vehicle = toVehicleValues(earlierQuote, driver.data?.driverPhone);
    const values = createQuoteValues(request, { ...vehicle, savesToFleet: false }, earlierQuote);
    return { ...driver, data: driver.data === undefined ? undefined : values };
  }

  // The preselection is a convenience, so the form opens without whatever cannot be read.
  const isLoading = [fleet, trips].some(({ data, failure }) => !data && !failure && !isOffline);
  const vehicle = preselectVehicle(
    fleet.data ?? { cars: [], drivers: [] },
    request,
    listOverlappingTrips(trips.data ?? [], request),
    lastVehicle,
  );
  const values = createQuoteValues(request, vehicle, null);
  return { data: isLoading ? undefined : values, failure: null, retry: fleet.retry };
}
