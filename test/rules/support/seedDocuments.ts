import { durations, type Role, SECOND_MS } from '@farelane/domain';
import { Timestamp } from 'firebase/firestore';

import {
  buildOperatorProfile,
  buildQuote,
  buildRequest,
  buildTrip,
  buildUser,
} from '../../support/builders/documents';
import { KORAMANGALA, MYSORE_PALACE } from '../../support/builders/samples';

// Rules compare a ping with the emulator's own clock, which a test cannot set.
export const TRIP_CREATED_AT = Date.now() - durations.requestLifetime;
export const STORED_PING_AT = TRIP_CREATED_AT + SECOND_MS;

export const PICKUP_CODE = 'pickup-code';
export const SHARE_TOKEN = 'share-token';
export const WINNING_PRICE = 2937_00;
export const LOSING_PRICE = 3141_00;

const person = { name: 'Asha Rao', phone: '+919100000002' };

export const buildContact = (riderId: string, slot: number | string = 0) => ({
  id: `${riderId}_${slot}`,
  riderId,
  ...person,
});

export const buildSavedPlace = (id = '0') => ({
  id,
  kind: 'home',
  name: 'Home',
  place: KORAMANGALA,
});

export const buildCar = (plate = 'KA 01 AB 1234') => ({
  id: plate.replaceAll(' ', ''),
  carType: 'sedan',
  carModel: 'Honda Amaze',
  plate,
});

export const buildDriver = (id = 'driver') => ({ id, ...person });

export const buildPing = (at: number) => ({
  tripId: 'trip',
  deviceId: 'device',
  lat: 12.9,
  lng: 77.6,
  heading: 215,
  at,
  deleteAt: Timestamp.fromMillis(at + durations.pingRetention),
});

export const runningTrip = buildTrip({
  requestId: 'booked',
  operatorId: 'winningOperator',
  quoteId: 'winningOperator',
  fare: WINNING_PRICE,
  status: 'inProgress',
  trackingDeviceId: 'device',
  createdAt: TRIP_CREATED_AT,
});

function buildAccount(id: string, role: Role, deletedAt: number | null = null) {
  return {
    [`users/${id}`]: buildUser({ id, role, deletedAt }),
    [`notifications/${id}`]: { id, userId: id, kind: 'tripUpdate', read: false, at: 0 },
  };
}

function buildOperatorAccount(
  userId: string,
  status: 'pending' | 'approved' | 'suspended',
  deletedAt: number | null = null,
) {
  return {
    ...buildAccount(userId, 'operator', deletedAt),
    [`operatorProfiles/${userId}`]: buildOperatorProfile({ userId, status }),
  };
}

function buildQuoteDocuments(operatorId: string, price: number) {
  const path = `requests/booked/quotes/${operatorId}`;
  return {
    [path]: buildQuote({ requestId: 'booked', operatorId, price }),
    [`${path}/private/driver`]: { operatorId, driverPhone: person.phone },
  };
}

/** One rider with an open request, and a booked one that two operators quoted on. By path. */
export const seedDocuments: Record<string, object> = {
  ...buildAccount('rider', 'rider'),
  ...buildAccount('otherRider', 'rider'),
  ...buildAccount('deletedRider', 'rider', TRIP_CREATED_AT),
  ...buildOperatorAccount('pendingOperator', 'pending'),
  ...buildOperatorAccount('suspendedOperator', 'suspended'),
  ...buildOperatorAccount('losingOperator', 'approved'),
  ...buildOperatorAccount('winningOperator', 'approved'),
  ...buildOperatorAccount('deletedOperator', 'suspended', TRIP_CREATED_AT),

  'contacts/rider_0': buildContact('rider'),
  'users/rider/savedPlaces/0': buildSavedPlace(),
  'users/winningOperator/cars/KA01AB1234': buildCar(),
  'users/winningOperator/drivers/driver': buildDriver(),
  'operatorProfiles/winningOperator/earnings/2027-01-16': { fareTotal: WINNING_PRICE },

  'requests/open': buildRequest({ id: 'open' }),
  'requests/open/private/details': {
    riderId: 'rider',
    pickup: KORAMANGALA,
    dropoff: MYSORE_PALACE,
    passenger: null,
  },
  'requests/open/declines/losingOperator': { requestId: 'open', operatorId: 'losingOperator' },
  'requests/booked': buildRequest({ id: 'booked', status: 'booked', tripId: 'trip' }),
  'requests/booked/private/bidders': { operatorIds: ['winningOperator', 'losingOperator'] },
  ...buildQuoteDocuments('winningOperator', WINNING_PRICE),
  ...buildQuoteDocuments('losingOperator', LOSING_PRICE),

  'trips/trip': runningTrip,
  'trips/trip/private/secrets': {
    riderId: 'rider',
    pickupCode: PICKUP_CODE,
    shareToken: SHARE_TOKEN,
  },
  [`trips/trip/pings/${STORED_PING_AT}`]: buildPing(STORED_PING_AT),

  'reports/report': { riderId: 'rider', operatorId: 'winningOperator', tripId: 'trip' },
  'adminActions/action': { adminId: 'admin' },
  'ratings/trip': { riderId: 'rider', operatorId: 'winningOperator', stars: 4 },
  'payments/trip': { riderId: 'rider', amount: WINNING_PRICE },
  [`shareLinks/${SHARE_TOKEN}`]: { riderId: 'rider', tripId: 'trip', shareToken: SHARE_TOKEN },
  'signInChallenges/challenge': { userId: 'rider' },
  'signInIdentities/identity': { userId: 'rider' },
  'signInCounters/counter': { count: 1 },
  'pushTokens/rider': { userId: 'rider' },
  'accountDeletions/deletedRider': { userId: 'deletedRider' },
};
