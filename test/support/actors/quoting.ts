import type { CommandInput, OperatorProfile } from '@farelane/domain';

import { buildQuoteInput } from '../builders/inputs';
import { type Actor, createOperator } from './actors';
import { patchDocument } from './database';

type BidderOptions = Partial<CommandInput<'sendQuote'>> & {
  companyName: string;
  /** Ratings, trip counts and refund policy, stored before the quote copies them. */
  profile?: Partial<OperatorProfile>;
};

/** A new approved operator who has quoted for the request. */
export async function createBidder(
  requestId: string,
  { companyName, profile, ...quote }: BidderOptions,
): Promise<Actor> {
  const operator = await createOperator({ companyName });
  if (profile) await patchDocument(`operatorProfiles/${operator.id}`, profile);
  await operator.run('sendQuote', buildQuoteInput(requestId, quote));
  return operator;
}
