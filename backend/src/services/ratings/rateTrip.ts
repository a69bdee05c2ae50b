import { canRateTrip, CommandError, type OperatorProfile, type Stars } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { runTripCommand } from '../trips/runTripCommand';
import { saveTrip } from '../trips/saveTrip';
import { assertTripState } from '../trips/tripGuards';

/** The mean comes from the counts, not from the previous mean, so rounding errors never add up. */
function addRating({ ratingCountByStars: previousCounts }: OperatorProfile, stars: Stars) {
  const ratingCountByStars = { ...previousCounts, [stars]: previousCounts[stars] + 1 };
  const counts = Object.entries(ratingCountByStars);
  const ratingCount = counts.reduce((total, [, count]) => total + count, 0);
  const starTotal = counts.reduce((total, [value, count]) => total + Number(value) * count, 0);
  return { ratingCountByStars, ratingCount, ratingAvg: starTotal / ratingCount };
}

export const rateTrip: CommandHandler<'rateTrip'> = (context, { tripId, stars, comment }) =>
  runTripCommand(context, 'rider', tripId, async (unit, trip) => {
    const { transaction, collections, now } = unit;
    const { riderId, operatorId } = trip;
    const ratingReference = collections.ratings.doc(tripId);
    const profileReference = collections.operatorProfiles.doc(operatorId);
    const [rating, profile] = await readDocuments(transaction, ratingReference, profileReference);
    if (rating) {
      if (rating.stars === stars && rating.comment === comment) return null;
      throw new CommandError('alreadyRated', `Trip ${tripId} already has another rating`);
    }
    assertTripState(trip, trip.status === 'completed', 'completed');
    if (!canRateTrip(trip, now)) {
      throw new CommandError('ratingWindowClosed', `Trip ${tripId} ended at ${trip.endedAt}`);
    }

    transaction.create(ratingReference, {
      tripId,
      riderId,
      operatorId,
      stars,
      comment,
      createdAt: now,
    });
    // The operator may have deleted their account since the trip.
    if (profile) transaction.update(profileReference, addRating(profile, stars));
    saveTrip(unit, trip, { ratingStars: stars });
    return null;
  });
