import { getRequestStatus, type RequestPreview, type RequestStatus } from '@farelane/domain';

import { useHasPassed } from './useServerTime';

/** Turns to `expired` by the server's clock, before the deadline job records it. */
export function useRequestStatus(request: RequestPreview): RequestStatus {
  const hasDeadlinePassed = useHasPassed(request.expiresAt);
  return hasDeadlinePassed ? getRequestStatus(request, request.expiresAt) : request.status;
}
