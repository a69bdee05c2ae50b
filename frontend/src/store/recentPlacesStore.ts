import { z } from 'zod';

import { createPersistedStore } from './persistedStore';
import { isSamePlace, type PlaceChoice, placeChoiceSchema } from './placeChoice';

const MAX_RECENT_PLACE_COUNT = 6;

/** Most recently chosen first. */
export const useRecentPlacesStore = createPersistedStore<{ places: PlaceChoice[] }>({
  name: 'recentPlaces',
  scope: 'account',
  schema: z.object({ places: z.array(placeChoiceSchema) }),
  initialState: { places: [] },
});

export function addRecentPlace(place: PlaceChoice): void {
  useRecentPlacesStore.setState(({ places }) => {
    const otherPlaces = places.filter((other) => !isSamePlace(other, place));
    return { places: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT) };
  });
}

export function clearRecentPlaces(): void {
  useRecentPlacesStore.setState({ places: [] });
}
