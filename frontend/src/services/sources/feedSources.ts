import {
  DAY_MS,
  type EpochMs,
  getServiceCells,
  type ServiceArea,
  type TripRequest,
} from '@farelane/domain';
import { limit, orderBy, type QueryConstraint, where } from 'firebase/firestore';

import { createListSource, type Source } from './source';

const MAX_REQUESTS_PER_RETURN_LEG = 20;

function createOpenRequestsSource(area: ServiceArea, key: string, constraints: QueryConstraint[]) {
  const cells = getServiceCells(area);
  return createListSource<TripRequest>({
    key: `${key}:${cells.join()}`,
    path: 'requests',
    constraints: [
      where('status', '==', 'open'),
      where('pickupCells', 'array-contains-any', cells),
      orderBy('pickupAt'),
      ...constraints,
    ],
  });
}

/** Soonest pickup first. The cells reach past the area, so the caller filters by distance. */
export const getAreaRequestsSource = (area: ServiceArea, maxCount: number) =>
  createOpenRequestsSource(area, `areaRequests:${maxCount}`, [limit(maxCount)]);

/** Where and from when a booked car is free for its way home. */
interface ReturnLegWindow {
  area: ServiceArea;
  freeAt: EpochMs;
}

/** The candidates for `isReturnLegMatch`. Each window needs its own query, as its cells nearly fill one. */
export function getReturnLegRequestsSource(windows: ReturnLegWindow[]): Source<TripRequest[]> {
  const sources = windows.map(({ area, freeAt }) =>
    createOpenRequestsSource(area, `returnLegRequests:${freeAt}`, [
      where('pickupAt', '>=', freeAt),
      where('pickupAt', '<=', freeAt + DAY_MS),
      limit(MAX_REQUESTS_PER_RETURN_LEG),
    ]),
  );
  return {
    key: sources.map(({ key }) => key).join('|'),
    subscribe: (firestore, observer) => {
      const requestLists = sources.map((): TripRequest[] => []);
      const unsubscribes = sources.map((source, index) =>
        source.subscribe(firestore, {
          ...observer,
          onData: (requests) => {
            requestLists[index] = requests;
            observer.onData(requestLists.flat());
          },
        }),
      );
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
