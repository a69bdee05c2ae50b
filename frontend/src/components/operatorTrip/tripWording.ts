import { type CancellationRule, getFirstName, getTraveller, type Trip } from '@farelane/domain';

export const getTravellerName = (trip: Trip): string =>
  getFirstName(getTraveller(trip)?.name ?? '') || 'the rider';

const RIDER_CANCELLED = 'The rider cancelled';
const FARELANE_CANCELLED = 'Farelane cancelled this trip';

export const cancellationTextByRule: Record<CancellationRule, { title: string; detail: string }> = {
  beforePayment: { title: RIDER_CANCELLED, detail: 'They cancelled before paying.' },
  early: { title: RIDER_CANCELLED, detail: 'They cancelled in time for a full refund.' },
  late: { title: RIDER_CANCELLED, detail: 'Pickup was close, so your refund policy applied.' },
  driverLate: {
    title: RIDER_CANCELLED,
    detail: 'The car hadn’t arrived in time. This counts in your cancellation rate.',
  },
  vehicleChanged: {
    title: RIDER_CANCELLED,
    detail: 'The car or driver had changed, so they get a full refund.',
  },
  wrongVehicle: {
    title: RIDER_CANCELLED,
    detail: 'They reported a different car or driver. Our team may refund more after a review.',
  },
  operatorCancelled: { title: 'You cancelled this trip', detail: 'The rider has been told.' },
  riderAbsent: {
    title: 'The rider didn’t come',
    detail: 'You cancelled after waiting, so your refund policy applied.',
  },
  paymentTimeout: {
    title: 'The rider didn’t pay',
    detail: 'The time to pay ran out, so the trip was cancelled.',
  },
  pickupTimeout: {
    title: 'This trip never started',
    detail: 'No pickup code was entered, so Farelane cancelled it.',
  },
  operatorSuspended: { title: FARELANE_CANCELLED, detail: 'Your account was suspended.' },
  adminClosed: { title: FARELANE_CANCELLED, detail: 'Our team closed it after a review.' },
};
