import type {
  OperatorProfile,
  OperatorStatus,
  ProblemReport,
  Trip,
  TripStatus,
  User,
} from '@farelane/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import { createDocumentSource, createListSource } from './source';

const MAX_TRIP_REPORT_COUNT = 20;
const runningTripStatuses: TripStatus[] = ['enRoute', 'inProgress'];

/** Newest first. */
export const getOperatorsSource = (status: OperatorStatus, maxCount: number) =>
  createListSource<OperatorProfile>({
    key: `operators:${status}:${maxCount}`,
    path: 'operatorProfiles',
    constraints: [where('status', '==', status), orderBy('createdAt', 'desc'), limit(maxCount)],
  });

/** Newest first. */
export const getReportsSource = (status: ProblemReport['status'], maxCount: number) =>
  createListSource<ProblemReport>({
    key: `reports:${status}:${maxCount}`,
    path: 'reports',
    constraints: [where('status', '==', status), orderBy('createdAt', 'desc'), limit(maxCount)],
  });

/** Newest first. */
export const getAllTripReportsSource = (tripId: string) =>
  createListSource<ProblemReport>({
    key: `allTripReports:${tripId}`,
    path: 'reports',
    constraints: [
      where('tripId', '==', tripId),
      orderBy('createdAt', 'desc'),
      limit(MAX_TRIP_REPORT_COUNT),
    ],
  });

/** Earliest pickup first, which puts stuck trips at the top. */
export const getRunningTripsSource = (maxCount: number) =>
  createListSource<Trip>({
    key: `runningTrips:${maxCount}`,
    path: 'trips',
    constraints: [where('status', 'in', runningTripStatuses), orderBy('pickupAt'), limit(maxCount)],
  });

// Other people's documents are not persisted on an admin's phone, unlike a member's own.

export const getAnyUserSource = (userId: string) => createDocumentSource<User>(`users/${userId}`);

export const getAnyTripSource = (tripId: string) => createDocumentSource<Trip>(`trips/${tripId}`);
