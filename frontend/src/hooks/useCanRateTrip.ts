import { canRateTrip, MINUTE_MS, type Trip } from '@farelane/domain';

import { useServerNow } from './useServerTime';

export const useCanRateTrip = (trip: Trip): boolean => canRateTrip(trip, useServerNow(MINUTE_MS));
