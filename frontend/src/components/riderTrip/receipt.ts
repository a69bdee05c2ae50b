import {
  type EpochMs,
  formatAmount,
  formatDistance,
  formatInRegion,
  formatRoute,
  getRefundableAmount,
  getTraveller,
  type Trip,
  tripTypeLabels,
} from '@farelane/domain';

import { describeTerms, formatCar, getCompanyName } from '../quotes/quoteWording';

interface ReceiptLine {
  label: string;
  value: string;
}

/** A receipt is kept for years, so its dates have one. */
const formatReceiptTime = (time: EpochMs): string => formatInRegion(time, 'd MMM yyyy, h:mm a');

/** Drops the lines that this trip has no value for. */
const toLines = (entries: [string, string | null | undefined][]): ReceiptLine[] =>
  entries.flatMap(([label, value]) => (value ? [{ label, value }] : []));

export function listAmountLines(trip: Trip): ReceiptLine[] {
  const refundLabel = trip.refundStatus === 'due' ? 'Refund on its way' : 'Refunded';
  return toLines([
    ['Fare', formatAmount(trip.fare)],
    [refundLabel, trip.refundAmount > 0 ? formatAmount(-trip.refundAmount) : null],
  ]);
}

export function listTripLines(trip: Trip): ReceiptLine[] {
  const { vehicle, endedAt } = trip;
  return toLines([
    ['Pickup', formatReceiptTime(trip.pickupAt)],
    [
      trip.status === 'cancelled' ? 'Cancelled' : 'Ended',
      endedAt === null ? null : formatReceiptTime(endedAt),
    ],
    ['Trip', `${tripTypeLabels[trip.tripType]} · ${formatDistance(trip.distanceKm)}`],
    ['Passenger', getTraveller(trip)?.name],
    ['Operator', getCompanyName(trip.operator)],
    ['Driver', vehicle.driverName],
    ['Car', formatCar(vehicle)],
    ['Plate', vehicle.plate],
  ]);
}

export function formatReceiptText(trip: Trip): string {
  const formatLines = (lines: ReceiptLine[]) =>
    lines.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const paymentLines = toLines([
    ['Total paid', formatAmount(getRefundableAmount(trip))],
    ['Payment reference', trip.paymentRef],
  ]);
  return [
    `Farelane receipt\n${formatRoute(trip)}`,
    formatLines(listTripLines(trip)),
    formatLines([...listAmountLines(trip), ...paymentLines]),
    formatLines(
      describeTerms(trip.terms).map(({ title, detail }) => ({ label: title, value: detail })),
    ),
  ].join('\n\n');
}
