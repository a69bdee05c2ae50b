import { activeTripStatuses, getPointCells } from '@farelane/domain';
import {
  collection,
  collectionGroup,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';

import { KORAMANGALA } from '../../support/builders/samples';
import { type AccessRow, approvedOperators, type Operation, signedInCallers } from './accessRow';
import { SHARE_TOKEN } from './seedDocuments';

/** "{uid}" in `path` stands for the caller. */
const readDocument =
  (path: string): Operation =>
  (firestore, uid) =>
    getDocFromServer(doc(firestore, path.replace('{uid}', uid)));

const readCollection =
  (path: string, ...constraints: QueryConstraint[]): Operation =>
  (firestore) =>
    getDocsFromServer(query(collection(firestore, path), ...constraints));

const readGroup =
  (collectionId: string, ...constraints: QueryConstraint[]): Operation =>
  (firestore) =>
    getDocsFromServer(query(collectionGroup(firestore, collectionId), ...constraints));

const ofRider = where('riderId', '==', 'rider');
const ofWinner = where('operatorId', '==', 'winningOperator');
const ofLoser = where('operatorId', '==', 'losingOperator');
const isOpen = where('status', '==', 'open');
const isNearby = where('pickupCells', 'array-contains-any', getPointCells(KORAMANGALA));
const isActive = where('status', 'in', activeTripStatuses);
const newestFirst = [orderBy('createdAt', 'desc'), limit(20)];

const winner = 'winningOperator';
const loser = 'losingOperator';

// prettier-ignore
export const readRows: AccessRow[] = [
  ['get own user', signedInCallers, readDocument('users/{uid}')],
  ["get the rider's user", ['rider', 'admin'], readDocument('users/rider')],
  ['list users', [], readCollection('users')],
  ['list saved places', ['rider'], readCollection('users/rider/savedPlaces')],
  ['list cars', [winner], readCollection(`users/${winner}/cars`)],
  ['list drivers', [winner], readCollection(`users/${winner}/drivers`)],
  ['get a contact', ['rider'], readDocument('contacts/rider_0')],
  ["list the rider's contacts", ['rider'], readCollection('contacts', ofRider)],
  ['list all contacts', [], readCollection('contacts')],

  ['get own operator profile', signedInCallers, readDocument('operatorProfiles/{uid}')],
  ['get an operator profile', [winner, 'admin'], readDocument(`operatorProfiles/${winner}`)],
  ['list operator profiles', ['admin'], readCollection('operatorProfiles')],
  ['list earnings', [winner], readCollection(`operatorProfiles/${winner}/earnings`)],

  ['get a notification', ['rider'], readDocument('notifications/rider')],
  ["list the rider's notifications", ['rider'], readCollection('notifications', where('userId', '==', 'rider'))],
  ['list all notifications', [], readCollection('notifications')],

  ['get an open request', ['rider', ...approvedOperators], readDocument('requests/open')],
  ['get a booked request', ['rider', winner, loser], readDocument('requests/booked')],
  ['get a missing request', signedInCallers, readDocument('requests/missing')],
  ["list the rider's requests", ['rider'], readCollection('requests', ofRider, ...newestFirst)],
  ["list the rider's closed requests", ['rider'], readCollection('requests', ofRider, where('status', 'in', ['expired', 'cancelled']), ...newestFirst)],
  ['list the feed', approvedOperators, readCollection('requests', isOpen, isNearby)],
  ['list booked requests', [], readCollection('requests', where('status', '==', 'booked'))],
  ['list all requests', [], readCollection('requests')],
  ['get request details', ['rider'], readDocument('requests/open/private/details')],
  ["get a request's bidders", [], readDocument('requests/booked/private/bidders')],
  ['get missing request details', signedInCallers, readDocument('requests/missing/private/details')],

  ["list a request's quotes", ['rider'], readCollection('requests/booked/quotes')],
  ["count a request's quotes", ['rider'], (firestore) => getCountFromServer(collection(firestore, 'requests/booked/quotes'))],
  ['get the winning quote', ['rider', winner], readDocument(`requests/booked/quotes/${winner}`)],
  ['get own missing quote', signedInCallers, readDocument('requests/open/quotes/{uid}')],
  ["get a quote's driver", [winner], readDocument(`requests/booked/quotes/${winner}/private/driver`)],
  ["get own missing quote's driver", signedInCallers, readDocument('requests/open/quotes/{uid}/private/driver')],
  ["list an operator's quotes", [winner], readGroup('quotes', ofWinner)],
  ['list all quotes', [], readGroup('quotes')],

  ["list a request's declines", ['rider'], readCollection('requests/open/declines')],
  ['get a decline', ['rider', loser], readDocument(`requests/open/declines/${loser}`)],
  ['get own missing decline', signedInCallers, readDocument('requests/booked/declines/{uid}')],
  ["list an operator's declines", [loser], readGroup('declines', ofLoser)],
  ['list all declines', [], readGroup('declines')],

  ['get a trip', ['rider', winner, 'admin'], readDocument('trips/trip')],
  ['get a missing trip', signedInCallers, readDocument('trips/missing')],
  ["list the rider's trips", ['rider', 'admin'], readCollection('trips', ofRider, isActive, ...newestFirst)],
  ["list an operator's trips", [winner, 'admin'], readCollection('trips', ofWinner, isActive)],
  ['list all trips', ['admin'], readCollection('trips')],
  ['get trip secrets', ['rider'], readDocument('trips/trip/private/secrets')],
  ['get missing trip secrets', signedInCallers, readDocument('trips/missing/private/secrets')],
  ['list private documents', [], readGroup('private', ofRider)],
  ["list a trip's pings", ['rider', winner], readCollection('trips/trip/pings', orderBy('at', 'desc'), limit(1))],
  ['list all pings', [], readGroup('pings')],

  ['get a report', ['rider', 'admin'], readDocument('reports/report')],
  ["list the rider's reports of a trip", ['rider', 'admin'], readCollection('reports', ofRider, where('tripId', '==', 'trip'))],
  ['list all reports', ['admin'], readCollection('reports')],
  ['list admin actions', ['admin'], readCollection('adminActions')],

  ['get a rating', [], readDocument('ratings/trip')],
  ['get a payment', [], readDocument('payments/trip')],
  ['get a share link', [], readDocument(`shareLinks/${SHARE_TOKEN}`)],
  ['list share links', [], readCollection('shareLinks', ofRider)],
  ['get a sign-in challenge', [], readDocument('signInChallenges/challenge')],
  ['get a sign-in identity', [], readDocument('signInIdentities/identity')],
  ['get a sign-in counter', [], readDocument('signInCounters/counter')],
  ['get own push token', [], readDocument('pushTokens/{uid}')],
  ['get own account deletion', [], readDocument('accountDeletions/{uid}')],
];
