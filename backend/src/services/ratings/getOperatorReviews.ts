import { toOperatorSummary } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertActiveUser, assertFound, assertRole } from '../guards';

const RECENT_RATING_COUNT = 30;
export const MAX_COMMENT_COUNT = 10;

/** Riders read any operator's reviews, and an operator only their own. */
export const getOperatorReviews: CommandHandler<'getOperatorReviews'> = async (
  { firestore, collections, callerId },
  { operatorId },
) => {
  const [[caller, profile], recentRatings] = await Promise.all([
    readDocuments(
      firestore,
      collections.users.doc(callerId),
      collections.operatorProfiles.doc(operatorId),
    ),
    collections.ratings
      .where('operatorId', '==', operatorId)
      .orderBy('createdAt', 'desc')
      .limit(RECENT_RATING_COUNT)
      .get(),
  ]);
  assertActiveUser(caller);
  if (callerId !== operatorId) assertRole(caller, 'rider');
  assertFound(profile, `Operator ${operatorId}`);

  const recentComments = recentRatings.docs
    .map((snapshot) => snapshot.data())
    .flatMap(({ stars, comment, createdAt }) => (comment ? [{ stars, comment, createdAt }] : []))
    .slice(0, MAX_COMMENT_COUNT);
  return {
    ...toOperatorSummary(profile),
    ratingCountByStars: profile.ratingCountByStars,
    recentComments,
  };
};
