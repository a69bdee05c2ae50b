import { type Coordinates, toCoordinates } from '@farelane/domain';

import { sendCommand } from '../services/callables';
import { useServerQuery } from './useServerQuery';

/** The locality that names `position`. The data is null where the index has none nearby. */
export function useNearestPlace(position: Coordinates | null) {
  const coordinates = position && toCoordinates(position);
  return useServerQuery({
    queryKey: ['nearestPlace', coordinates],
    fetchData:
      coordinates &&
      (async (client) => (await sendCommand(client, 'findNearestPlace', coordinates)).place),
    staleTime: Infinity,
  });
}
