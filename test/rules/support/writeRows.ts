import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import { buildUser } from '../../support/builders/documents';
import { type AccessRow, type Operation, operators, riders } from './accessRow';
import {
  buildCar,
  buildContact,
  buildDriver,
  buildPing,
  buildSavedPlace,
  SHARE_TOKEN,
  STORED_PING_AT,
} from './seedDocuments';

// "{uid}" in `path` stands for the caller.
const setDocument =
  (path: string, buildData: (uid: string) => object): Operation =>
  (firestore, uid) =>
    setDoc(doc(firestore, path.replace('{uid}', uid)), buildData(uid));

const updateDocument =
  (path: string, changes: object): Operation =>
  (firestore, uid) =>
    updateDoc(doc(firestore, path.replace('{uid}', uid)), changes);

const deleteDocument =
  (path: string): Operation =>
  (firestore, uid) =>
    deleteDoc(doc(firestore, path.replace('{uid}', uid)));

const NEW_PING_AT = STORED_PING_AT + 1;
const winner = 'winningOperator';

// prettier-ignore
const ownerRows: AccessRow[] = [
  ['update own name', [...riders, ...operators], updateDocument('users/{uid}', { name: 'Asha' })],
  ["update the rider's name", ['rider'], updateDocument('users/rider', { name: 'Asha' })],
  ['create own user', [], setDocument('users/{uid}', (id) => buildUser({ id, createdAt: 0 }))],
  ['delete own user', [], deleteDocument('users/{uid}')],

  ['set own contact', riders, setDocument('contacts/{uid}_1', (uid) => buildContact(uid, 1))],
  ["update the rider's contact", ['rider'], updateDocument('contacts/rider_0', { name: 'Asha' })],
  ["delete the rider's contact", ['rider'], deleteDocument('contacts/rider_0')],

  ['set own saved place', riders, setDocument('users/{uid}/savedPlaces/1', () => buildSavedPlace('1'))],
  ["update the rider's saved place", ['rider'], updateDocument('users/rider/savedPlaces/0', { name: 'Flat' })],
  ["delete the rider's saved place", ['rider'], deleteDocument('users/rider/savedPlaces/0')],

  ['set own car', operators, setDocument('users/{uid}/cars/KA05MN0042', () => buildCar('KA 05 MN 0042'))],
  ["update an operator's car", [winner], updateDocument(`users/${winner}/cars/KA01AB1234`, { carType: 'suv' })],
  ["delete an operator's car", [winner], deleteDocument(`users/${winner}/cars/KA01AB1234`)],

  ['set own driver', operators, setDocument('users/{uid}/drivers/second', () => buildDriver('second'))],
  ["update an operator's driver", [winner], updateDocument(`users/${winner}/drivers/driver`, { name: 'Ravi' })],
  ["delete an operator's driver", [winner], deleteDocument(`users/${winner}/drivers/driver`)],

  ['mark own notification read', [...riders, ...operators], updateDocument('notifications/{uid}', { read: true })],
  ["mark the rider's notification read", ['rider'], updateDocument('notifications/rider', { read: true })],
  ['create a notification', [], setDocument('notifications/new', (userId) => ({ userId, read: false }))],
  ['delete own notification', [], deleteDocument('notifications/{uid}')],

  ['create a ping', [winner], setDocument(`trips/trip/pings/${NEW_PING_AT}`, () => buildPing(NEW_PING_AT))],
  ['repeat a ping', [winner], setDocument(`trips/trip/pings/${STORED_PING_AT}`, () => buildPing(STORED_PING_AT))],
  ['delete a ping', [], deleteDocument(`trips/trip/pings/${STORED_PING_AT}`)],
];

const serverOnlyPaths = [
  `operatorProfiles/${winner}`,
  `operatorProfiles/${winner}/earnings/2027-01-16`,
  'requests/open',
  'requests/open/private/details',
  'requests/booked/private/bidders',
  'requests/open/declines/losingOperator',
  `requests/booked/quotes/${winner}`,
  `requests/booked/quotes/${winner}/private/driver`,
  'trips/trip',
  'trips/trip/private/secrets',
  'reports/report',
  'adminActions/action',
  'ratings/trip',
  'payments/trip',
  `shareLinks/${SHARE_TOKEN}`,
  'signInChallenges/challenge',
  'signInIdentities/identity',
  'signInCounters/counter',
  'pushTokens/rider',
  'accountDeletions/deletedRider',
];

const buildOwnDocument = (uid: string) => ({ userId: uid, riderId: uid, operatorId: uid });

const serverOnlyRows = serverOnlyPaths.flatMap((path): AccessRow[] => {
  const ownPath = path.replace(/[^/]+$/, '{uid}');
  return [
    [`create ${ownPath}`, [], setDocument(ownPath, buildOwnDocument)],
    [`update ${path}`, [], updateDocument(path, { status: 'approved' })],
    [`delete ${path}`, [], deleteDocument(path)],
  ];
});

export const writeRows = [...ownerRows, ...serverOnlyRows];
