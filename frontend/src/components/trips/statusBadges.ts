import {
  formatAmount,
  getTripStage,
  type RequestStatus,
  type Trip,
  type TripStage,
} from '@farelane/domain';

import type { Tone } from '../../constants/theme';
import type { IconName } from '../ui/Icon';

export interface StatusBadge {
  label: string;
  tone: Tone;
  icon?: IconName;
}

const badgeByTripStage: Record<TripStage, StatusBadge> = {
  awaitingPayment: { label: 'Awaiting payment', tone: 'warning', icon: 'time-outline' },
  scheduled: { label: 'Confirmed', tone: 'success', icon: 'checkmark' },
  driverOnTheWay: { label: 'On the way', tone: 'primary', icon: 'navigate-outline' },
  driverArrived: { label: 'At pickup', tone: 'primary', icon: 'location-outline' },
  outbound: { label: 'On trip', tone: 'primary', icon: 'car-outline' },
  stay: { label: 'At destination', tone: 'primary', icon: 'pause-outline' },
  return: { label: 'Returning', tone: 'primary', icon: 'car-outline' },
  completed: { label: 'Completed', tone: 'success', icon: 'checkmark' },
  cancelled: { label: 'Cancelled', tone: 'danger', icon: 'close' },
};

export const getTripBadge = (trip: Trip): StatusBadge => badgeByTripStage[getTripStage(trip)];

export const badgeByRequestStatus: Record<RequestStatus, StatusBadge> = {
  open: { label: 'Open', tone: 'primary' },
  booked: { label: 'Booked', tone: 'success', icon: 'checkmark' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'time-outline' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close' },
};

/** The state of a trip's money, for the caption under its fare. */
export function getPaymentCaption(trip: Trip): string {
  if (trip.refundStatus === 'due') return `${formatAmount(trip.refundAmount)} refund due`;
  if (trip.refundStatus === 'paid') return `${formatAmount(trip.refundAmount)} refunded`;
  if (trip.paymentRef !== null) return 'Paid';
  return trip.status === 'cancelled' ? 'Not charged' : 'Not paid yet';
}
