import { type Coordinates, type PlaceResult, toCoordinates } from '@farelane/domain';

import { sendCommand } from '../services/callables';
import type { FirebaseClient } from '../services/firebase';
import { useServerQuery } from './useServerQuery';

/** The locality that names `position`, or null where the index has none nearby. */
export async function fetchNearestPlace(
  client: FirebaseClient,
  position: Coordinates,
): Promise<PlaceResult | null> {
  return (await sendCommand(client, 'findNearestPlace', toCoordinates(position))).place;
}

export function useNearestPlace(position: Coordinates | null) {
  return useServerQuery({
    queryKey: ['nearestPlace', position?.lat, position?.lng],
    fetchData: position && ((client) => fetchNearestPlace(client, position)),
    staleTime: Infinity,
  });
}
