import { isDeepStrictEqual } from 'node:util';

import {
  assertNoFieldErrors,
  CommandError,
  hasExtraCharges,
  limits,
  type Quote,
  toOperatorSummary,
  type TripRequest,
  validateQuote,
} from '@farelane/domain';
import { FieldValue } from 'firebase-admin/firestore';

import type { Collections } from '../../repositories/collections';
import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertApprovedOperator, assertFound, assertRole } from '../guards';
import { formatOffer } from '../requests/formatOffer';
import { assertRequestOpen } from '../requests/requestGuards';
import { type NotificationDraft, runUnitOfWork } from '../unitOfWork';
import { assertCanServeRequest } from './assertCanServeRequest';

/** Counts without a lock, so that quotes never conflict. Simultaneous ones can pass the limit together. */
async function countQuotes(collections: Collections, requestId: string): Promise<number> {
  return (await collections.getQuotes(requestId).count().get()).data().count;
}

function assertBelowQuoteLimit(requestId: string, count: number): void {
  if (count >= limits.maxQuotesPerRequest) {
    throw new CommandError(
      'tooManyQuotes',
      `Request ${requestId} has ${count} quotes, the limit is ${limits.maxQuotesPerRequest}`,
    );
  }
}

function createQuoteNotification(
  request: TripRequest,
  quote: Quote,
  isEdit: boolean,
): NotificationDraft {
  return {
    userId: request.riderId,
    kind: 'quoteReceived',
    refId: request.id,
    title: isEdit ? 'Quote updated' : 'New quote',
    body: `${formatOffer(request, quote.price)}.${hasExtraCharges(quote.terms) ? ' Some charges are extra.' : ''}`,
  };
}

export const sendQuote: CommandHandler<'sendQuote'> = (
  context,
  { requestId, driverPhone, ...offer },
) =>
  runUnitOfWork(context, async ({ transaction, collections, now, notifyUser }) => {
    const operatorId = context.callerId;
    const quoteReference = collections.getQuotes(requestId).doc(operatorId);
    const [[user, profile, request, earlierQuote], quoteCount] = await Promise.all([
      readDocuments(
        transaction,
        collections.users.doc(operatorId),
        collections.operatorProfiles.doc(operatorId),
        collections.requests.doc(requestId),
        quoteReference,
      ),
      countQuotes(collections, requestId),
    ]);
    assertRole(user, 'operator');
    assertApprovedOperator(profile);
    assertFound(request, `Request ${requestId}`);
    assertRequestOpen(request, now);
    await assertCanServeRequest(collections, profile, request);
    assertNoFieldErrors(validateQuote(offer, request));
    if (!earlierQuote) {
      assertBelowQuoteLimit(requestId, quoteCount);
      // Written without a read, so that simultaneous quotes do not abort each other.
      const operatorIds = FieldValue.arrayUnion(operatorId);
      transaction.set(collections.getBidders(requestId), { operatorIds }, { merge: true });
    }

    transaction.delete(collections.getDeclines(requestId).doc(operatorId));
    transaction.set(collections.getQuoteDriver(requestId, operatorId), {
      operatorId,
      driverPhone: driverPhone ?? user.phone,
    });

    // What the rider sees and accepts. A call that changes none of it is not an edit.
    const shownFields = { ...offer, lateRefundPercent: profile.lateRefundPercent };
    const isOnBoard = earlierQuote?.status === 'sent';
    if (isOnBoard && isDeepStrictEqual(earlierQuote, { ...earlierQuote, ...shownFields })) {
      return null;
    }

    const quote: Quote = {
      ...shownFields,
      id: operatorId,
      requestId,
      operatorId,
      operator: toOperatorSummary(profile),
      status: 'sent',
      revision: (earlierQuote?.revision ?? 0) + 1,
      createdAt: earlierQuote?.createdAt ?? now,
      updatedAt: now,
    };
    transaction.set(quoteReference, quote);
    notifyUser(createQuoteNotification(request, quote, isOnBoard));
    return null;
  });
