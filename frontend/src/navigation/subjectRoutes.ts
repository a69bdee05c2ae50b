import type { NotificationSubject, Role } from '@farelane/domain';

import type { AllRoutes } from './routes';

export interface SubjectRoute {
  name: keyof AllRoutes;
  params: Record<string, string>;
}

/** The screen on which `role` sees the subject of a notification. */
export function getSubjectRoute(
  role: Role,
  subject: NotificationSubject,
  refId: string,
): SubjectRoute {
  const isRider = role === 'rider';
  switch (subject) {
    case 'request':
      return { name: isRider ? 'QuoteBoard' : 'RequestDetail', params: { requestId: refId } };
    case 'trip':
      return { name: isRider ? 'TripDetail' : 'OperatorTrip', params: { tripId: refId } };
    case 'account':
      return { name: 'Profile', params: {} };
  }
}

export function matchesSubjectRoute(
  route: { name: string; params?: object } | undefined,
  { name, params }: SubjectRoute,
): boolean {
  const routeParams: Record<string, unknown> = { ...route?.params };
  return (
    route?.name === name &&
    Object.entries(params).every(([key, value]) => routeParams[key] === value)
  );
}
