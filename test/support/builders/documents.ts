import {
  durations,
  getPointCells,
  getServiceCells,
  HOUR_MS,
  type Itinerary,
  type OperatorProfile,
  type OperatorSummary,
  type Quote,
  toPublicPlace,
  type Trip,
  type TripRequest,
  type User,
} from '@farelane/domain';

import { BENGALURU_CENTRE, KORAMANGALA, MYSORE_PALACE, SAMPLE_NOW } from './samples';

const itinerary: Itinerary = {
  pickup: toPublicPlace(KORAMANGALA),
  dropoff: toPublicPlace(MYSORE_PALACE),
  pickupAt: SAMPLE_NOW + 4 * HOUR_MS,
  tripType: 'oneWay',
  returnAt: null,
  carType: 'sedan',
  passengers: 3,
  distanceKm: 150,
};

const operator: OperatorSummary = {
  companyName: 'Tamarind Trail Cabs',
  ratingAvg: 0,
  ratingCount: 0,
  completedTripCount: 0,
  cancelledTripCount: 0,
};

const vehicle = {
  carType: 'sedan',
  carModel: 'Honda Amaze',
  plate: 'KA 01 AB 1234',
  driverName: 'Ravi',
} as const;

export function buildUser(overrides: Partial<User> = {}): User {
  const id = overrides.id ?? 'rider';
  return {
    id,
    authSubject: id,
    role: 'rider',
    name: 'Ananya Rao',
    phone: '+919100000001',
    createdAt: SAMPLE_NOW,
    deletedAt: null,
    ...overrides,
  };
}

export function buildOperatorProfile(overrides: Partial<OperatorProfile> = {}): OperatorProfile {
  const area = { serviceCentre: BENGALURU_CENTRE, serviceRadiusKm: 50, ...overrides };
  return {
    ...operator,
    userId: 'operator',
    licenceNo: 'KA-TO-2024-0113',
    status: 'approved',
    serviceCentreLabel: 'Bengaluru',
    serviceCells: getServiceCells(area),
    lateRefundPercent: 50,
    ratingCountByStars: { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 },
    createdAt: SAMPLE_NOW,
    ...area,
  };
}

export function buildRequest(overrides: Partial<TripRequest> = {}): TripRequest {
  return {
    ...itinerary,
    id: 'request',
    riderId: 'rider',
    proposedPrice: 2800_00,
    currency: 'INR',
    note: null,
    status: 'open',
    pickupCells: getPointCells(overrides.pickup ?? itinerary.pickup),
    tripId: null,
    previousRequestId: null,
    expiresAt: SAMPLE_NOW + durations.requestLifetime,
    createdAt: SAMPLE_NOW,
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  const operatorId = overrides.operatorId ?? 'operator';
  return {
    ...vehicle,
    id: operatorId,
    requestId: 'request',
    operatorId,
    price: 2900_00,
    terms: { extraCaps: {}, roundTrip: null },
    lateRefundPercent: 50,
    operator,
    status: 'sent',
    revision: 1,
    createdAt: SAMPLE_NOW,
    updatedAt: SAMPLE_NOW,
    ...overrides,
  };
}

/** A paid, confirmed ₹2,900 trip. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    ...itinerary,
    id: 'trip',
    requestId: 'request',
    quoteId: 'operator',
    riderId: 'rider',
    operatorId: 'operator',
    status: 'confirmed',
    leg: 'outbound',
    note: null,
    operator,
    vehicle,
    contact: {
      pickup: KORAMANGALA,
      dropoff: MYSORE_PALACE,
      rider: { name: 'Ananya Rao', phone: '+919100000001' },
      passenger: null,
      driverPhone: '+919100000077',
    },
    fare: 2900_00,
    currency: 'INR',
    terms: { extraCaps: {}, roundTrip: null },
    lateRefundPercent: 50,
    paymentStatus: 'paid',
    paymentFailure: null,
    paymentRef: 'charge_1',
    paymentDueAt: SAMPLE_NOW + durations.paymentWindow,
    refundAmount: 0,
    refundStatus: 'none',
    trackingDeviceId: null,
    arrivedAt: null,
    arrivalDistanceKm: null,
    vehicleConfirmedAt: null,
    vehicleChangedAt: null,
    wrongCodeCount: 0,
    codeLockCount: 0,
    codeLockedUntil: null,
    cancellation: null,
    ratingStars: null,
    timeline: [],
    nextDeadlineAt: null,
    createdAt: SAMPLE_NOW,
    startedAt: null,
    endedAt: null,
    ...overrides,
  };
}
