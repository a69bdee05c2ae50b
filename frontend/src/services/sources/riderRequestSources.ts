import { limits, type TripRequest } from '@farelane/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import { createListSource } from './source';

/** Newest first. An expired request stays in it until the server records the expiry. */
export const getRiderOpenRequestsSource = (riderId: string) =>
  createListSource<TripRequest>({
    key: `riderOpenRequests:${riderId}`,
    path: 'requests',
    isPersisted: true,
    constraints: [
      where('riderId', '==', riderId),
      where('status', '==', 'open'),
      orderBy('createdAt', 'desc'),
      limit(2 * limits.maxOpenRequests),
    ],
  });

/** The requests that ended without ever becoming a trip, newest first. */
export const getPastRequestsSource = (riderId: string, maxCount: number) =>
  createListSource<TripRequest>({
    key: `pastRequests:${riderId}:${maxCount}`,
    path: 'requests',
    constraints: [
      where('riderId', '==', riderId),
      where('tripId', '==', null),
      where('status', 'in', ['expired', 'cancelled']),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ],
  });
