import { limits, type SavedPlace } from '@farelane/domain';
import { limit } from 'firebase/firestore';

import { createListSource } from './source';

export const getSavedPlacesSource = (riderId: string) =>
  createListSource<SavedPlace>({
    key: `savedPlaces:${riderId}`,
    path: `users/${riderId}/savedPlaces`,
    isPersisted: true,
    constraints: [limit(limits.maxSavedPlaces)],
  });
