import type { CancellationRule } from './cancellation';
import type { Coordinates } from './geography';
import type { MinorUnits } from './money';
import type { OperatorSummary, Stars } from './operators';
import type { ExactPlace } from './places';
import type { QuoteTerms } from './quotes';
import type { Itinerary } from './requests';
import type { EpochMs } from './time';
import type { Person } from './users';
import type { Vehicle } from './vehicles';

export type TripStatus =
  'awaitingPayment' | 'confirmed' | 'enRoute' | 'inProgress' | 'completed' | 'cancelled';

/** `refunded` once any refund has been paid out; `failed` after a decline or a timeout. */
export type PaymentStatus = 'unpaid' | 'paid' | 'refunded' | 'failed';

/** A one-way trip has only the outbound leg. */
export type TripLeg = 'outbound' | 'stay' | 'return';

/** What the two sides learn about each other after payment. */
export interface TripContact {
  pickup: ExactPlace;
  dropoff: ExactPlace;
  rider: Person;
  passenger: Person | null;
  driverPhone: string;
}

export interface TripCancellation {
  rule: CancellationRule;
  /** The operator's or admin's stated reason. */
  note: string | null;
}

export type TripEventKind =
  | 'quoteAccepted'
  | 'paymentFailed'
  | 'paid'
  | 'vehicleChanged'
  | 'pickupStarted'
  | 'trackingTakenOver'
  | 'driverArrived'
  | 'vehicleConfirmed'
  | 'pickupCodeLocked'
  | 'pickupCodeReplaced'
  | 'tripStarted'
  | 'destinationReached'
  | 'returnStarted'
  | 'completed'
  | 'cancelled'
  | 'problemReported'
  | 'refundGranted'
  | 'refundPaid';

export interface TripEvent {
  kind: TripEventKind;
  at: EpochMs;
}

/** `trips/{id}`, written only by the server. */
export interface Trip extends Itinerary {
  id: string;
  requestId: string;
  quoteId: string;
  riderId: string;
  operatorId: string;
  status: TripStatus;
  leg: TripLeg;
  note: string | null;
  operator: OperatorSummary;
  vehicle: Vehicle;
  /** Null before payment, and after either side deletes their account. */
  contact: TripContact | null;

  fare: MinorUnits;
  currency: string;
  terms: QuoteTerms;
  lateRefundPercent: number;
  paymentStatus: PaymentStatus;
  paymentFailure: 'declined' | 'timedOut' | null;
  paymentRef: string | null;
  paymentDueAt: EpochMs;
  /** Everything granted back to the rider, paid out or still due. */
  refundAmount: MinorUnits;
  refundStatus: 'none' | 'due' | 'paid';

  /** The phone whose pings are accepted. */
  trackingDeviceId: string | null;
  arrivedAt: EpochMs | null;
  arrivalDistanceKm: number | null;
  vehicleConfirmedAt: EpochMs | null;
  vehicleChangedAt: EpochMs | null;
  /** Wrong codes since the last lock. */
  wrongCodeCount: number;
  /** Locks since the code was issued. */
  codeLockCount: number;
  codeLockedUntil: EpochMs | null;

  cancellation: TripCancellation | null;
  ratingStars: Stars | null;
  timeline: TripEvent[];
  /** When `processDeadlines` next has work for this trip; null if it has none. */
  nextDeadlineAt: EpochMs | null;
  createdAt: EpochMs;
  startedAt: EpochMs | null;
  /** Set on completion and on cancellation. */
  endedAt: EpochMs | null;
}

/** `trips/{id}/private/secrets`, read only by the rider, because rules cannot hide a field. */
export interface TripSecrets {
  riderId: string;
  pickupCode: string;
  shareToken: string;
}

/** `trips/{tripId}/pings/{at}`; the id is the time, so a repeated upload stores one ping. */
export interface LocationPing extends Coordinates {
  tripId: string;
  deviceId: string;
  heading: number | null;
  at: EpochMs;
}

/** The person in the car: the passenger if the rider booked for someone else. */
export const getTraveller = ({ contact }: Trip): Person | null =>
  contact && (contact.passenger ?? contact.rider);
