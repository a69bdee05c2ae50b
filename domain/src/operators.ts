import * as z from 'zod';

import { createRequiredTextSchema } from './fields';
import { type Coordinates, coordinatesSchema } from './geography';
import { limits } from './limits';
import type { MinorUnits } from './money';
import type { EpochMs } from './time';

export type OperatorStatus = 'pending' | 'approved' | 'suspended';

/** Nearer to a pole, a service area spans more geohash cells than one query can name. */
const MAX_SERVICE_LATITUDE = 80;

const centreMessage = 'Choose where you are based';
const radiusMessage = `Choose between ${limits.minServiceRadiusKm} and ${limits.maxServiceRadiusKm} km`;
const refundMessage = `Choose between ${limits.minLateRefundPercent}% and 100%`;

export const operatorDetailsSchema = z.strictObject({
  companyName: createRequiredTextSchema('Enter your company name'),
  licenceNo: createRequiredTextSchema('Enter your licence number').toUpperCase(),
  serviceCentre: z
    .strictObject(coordinatesSchema.shape, centreMessage)
    .refine(({ lat }) => Math.abs(lat) <= MAX_SERVICE_LATITUDE, centreMessage),
  serviceCentreLabel: createRequiredTextSchema(centreMessage),
  serviceRadiusKm: z
    .int(radiusMessage)
    .min(limits.minServiceRadiusKm, radiusMessage)
    .max(limits.maxServiceRadiusKm, radiusMessage)
    .default(limits.defaultServiceRadiusKm),
  lateRefundPercent: z
    .int(refundMessage)
    .min(limits.minLateRefundPercent, refundMessage)
    .max(100, refundMessage)
    .default(limits.defaultLateRefundPercent),
});
export type OperatorDetails = z.output<typeof operatorDetailsSchema>;

export interface ServiceArea {
  serviceCentre: Coordinates;
  serviceRadiusKm: number;
}

/** What a rider sees of an operator. It is copied to each quote and trip. */
export interface OperatorSummary {
  companyName: string;
  /** Zero while `ratingCount` is zero. */
  ratingAvg: number;
  ratingCount: number;
  completedTripCount: number;
  /** Paid trips that the operator cancelled or did not come to. */
  cancelledTripCount: number;
}

export type Stars = 1 | 2 | 3 | 4 | 5;
export type RatingCountByStars = Record<Stars, number>;

/** `operatorProfiles/{userId}`, written only by the server. */
export interface OperatorProfile extends OperatorDetails, OperatorSummary {
  userId: string;
  status: OperatorStatus;
  /** `getServiceCells` of the service area, for finding the operators of a pickup. */
  serviceCells: string[];
  ratingCountByStars: RatingCountByStars;
  createdAt: EpochMs;
}

/** A changed company or licence returns an approved operator to pending. */
export function needsNewApproval(profile: OperatorProfile, details: OperatorDetails): boolean {
  return (
    profile.status === 'approved' &&
    (details.companyName !== profile.companyName || details.licenceNo !== profile.licenceNo)
  );
}

export function toOperatorSummary(profile: OperatorSummary): OperatorSummary {
  const { companyName, ratingAvg, ratingCount, completedTripCount, cancelledTripCount } = profile;
  return { companyName, ratingAvg, ratingCount, completedTripCount, cancelledTripCount };
}

/** A whole percentage, or null for an operator without a finished trip. */
export function getCancellationPercent(operator: OperatorSummary): number | null {
  const tripCount = operator.completedTripCount + operator.cancelledTripCount;
  return tripCount === 0 ? null : Math.round((operator.cancelledTripCount / tripCount) * 100);
}

/** `ratings/{tripId}` */
export interface Rating {
  tripId: string;
  riderId: string;
  operatorId: string;
  stars: Stars;
  comment: string | null;
  createdAt: EpochMs;
}

export interface OperatorReviews extends OperatorSummary {
  ratingCountByStars: RatingCountByStars;
  recentComments: { stars: Stars; comment: string; createdAt: EpochMs }[];
}

/**
 * `operatorProfiles/{userId}/earnings/{dayKey}`: paid trips that ended on that day. A later refund
 * counts on the day of its trip, so a day always equals the trips behind it.
 */
export interface DailyEarnings {
  dayKey: string;
  fareTotal: MinorUnits;
  refundTotal: MinorUnits;
  tripCount: number;
}
