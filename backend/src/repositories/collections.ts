import type {
  DailyEarnings,
  Decline,
  LocationPing,
  OperatorProfile,
  ProblemReport,
  Quote,
  QuoteDriver,
  Rating,
  RequestDetails,
  Trip,
  TripRequest,
  TripSecrets,
  TrustedContact,
  User,
  UserNotification,
} from '@farelane/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getAdminActions } from './adminActions';
import { getPayments } from './payments';
import { getCollection, getCollectionGroup, getDocument } from './typedReferences';

/** `shareLinks/{shareToken}`, which only the server reads. */
interface ShareLink {
  tripId: string;
  riderId: string;
}

/** `requests/{requestId}/private/bidders`: the ids of that request's quotes. Only the server reads it. */
interface Bidders {
  operatorIds: string[];
}

/** Typed references to the marketplace's documents. Sign-in and payment records have their own files. */
export function createCollections(firestore: Firestore) {
  return {
    users: getCollection<User>(firestore, 'users'),
    operatorProfiles: getCollection<OperatorProfile>(firestore, 'operatorProfiles'),
    requests: getCollection<TripRequest>(firestore, 'requests'),
    trips: getCollection<Trip>(firestore, 'trips'),
    ratings: getCollection<Rating>(firestore, 'ratings'),
    reports: getCollection<ProblemReport>(firestore, 'reports'),
    contacts: getCollection<TrustedContact>(firestore, 'contacts'),
    notifications: getCollection<UserNotification>(firestore, 'notifications'),
    shareLinks: getCollection<ShareLink>(firestore, 'shareLinks'),
    payments: getPayments(firestore),
    adminActions: getAdminActions(firestore),
    allQuotes: getCollectionGroup<Quote>(firestore, 'quotes'),
    allDeclines: getCollectionGroup<Decline>(firestore, 'declines'),

    getEarnings: (operatorId: string) =>
      getCollection<DailyEarnings>(firestore, `operatorProfiles/${operatorId}/earnings`),
    getRequestDetails: (requestId: string) =>
      getDocument<RequestDetails>(firestore, `requests/${requestId}/private/details`),
    getBidders: (requestId: string) =>
      getDocument<Bidders>(firestore, `requests/${requestId}/private/bidders`),
    getQuotes: (requestId: string) =>
      getCollection<Quote>(firestore, `requests/${requestId}/quotes`),
    getQuoteDriver: (requestId: string, operatorId: string) =>
      getDocument<QuoteDriver>(
        firestore,
        `requests/${requestId}/quotes/${operatorId}/private/driver`,
      ),
    getDeclines: (requestId: string) =>
      getCollection<Decline>(firestore, `requests/${requestId}/declines`),
    getTripSecrets: (tripId: string) =>
      getDocument<TripSecrets>(firestore, `trips/${tripId}/private/secrets`),
    getPings: (tripId: string) => getCollection<LocationPing>(firestore, `trips/${tripId}/pings`),
  };
}

export type Collections = ReturnType<typeof createCollections>;
