import { getRouteError, toCoordinates } from '@farelane/domain';

import { callFunction } from '../services/callables';
import type { PlannedRoute } from '../store/tripDraftStore';
import { useServerQuery } from './useServerQuery';

/** The distance and time of one leg. */
export function useRouteEstimate(route: PlannedRoute) {
  const input = { pickup: toCoordinates(route.pickup), dropoff: toCoordinates(route.dropoff) };
  return useServerQuery({
    queryKey: ['routeDistance', input],
    fetchData: getRouteError(route)
      ? null
      : (client) => callFunction(client, 'routeDistance', input),
    staleTime: Infinity,
  });
}
