import { formatItinerary } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { ServiceContext } from '../context';
import { runUnitOfWork } from '../unitOfWork';
import { closeRequest } from './closeRequest';

/** Does nothing unless the request is open and past `expiresAt`. */
export function expireRequest(context: ServiceContext, requestId: string): Promise<void> {
  return runUnitOfWork(context, async (unit) => {
    const { transaction, collections, now, notifyUser } = unit;
    const [request] = await readDocuments(transaction, collections.requests.doc(requestId));
    if (request?.status !== 'open' || now < request.expiresAt) return;

    const lostQuoteCount = await closeRequest(unit, requestId, 'expired');
    notifyUser({
      userId: request.riderId,
      kind: 'requestExpired',
      refId: requestId,
      title: lostQuoteCount === 0 ? 'Request expired with no quotes' : 'Request expired',
      body: `${formatItinerary(request)}. Nothing is booked. You can post it again.`,
    });
  });
}
