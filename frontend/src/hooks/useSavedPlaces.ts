import type { SavedPlace } from '@farelane/domain';

import { getSavedPlacesSource } from '../services/sources/savedPlaceSources';
import { type Loadable, useLiveData } from './useLiveData';
import { useUser } from './useUser';

const kindOrder: SavedPlace['kind'][] = ['home', 'work', 'other'];

/** Home, then Work, then the others. */
export function useSavedPlaces(): Loadable<SavedPlace[]> {
  const savedPlaces = useLiveData(getSavedPlacesSource(useUser().id));
  const data =
    savedPlaces.data &&
    [...savedPlaces.data].sort((a, b) => kindOrder.indexOf(a.kind) - kindOrder.indexOf(b.kind));
  return { ...savedPlaces, data };
}
