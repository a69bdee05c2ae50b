import { assertNoFieldErrors, formatAmount } from '@farelane/domain';

import type { CommandHandler } from '../context';
import { runUnitOfWork } from '../unitOfWork';
import { filterApprovedOperators } from './filterApprovedOperators';
import { formatOffer } from './formatOffer';
import { assertRequestOpen, readOwnRequest } from './requestGuards';

export const raiseOffer: CommandHandler<'raiseOffer'> = (context, { requestId, proposedPrice }) =>
  runUnitOfWork(context, async (unit) => {
    const { transaction, collections, now, notifyUser } = unit;
    const request = await readOwnRequest(unit, context.callerId, requestId);
    assertRequestOpen(request, now);
    if (proposedPrice === request.proposedPrice) return null;
    if (proposedPrice < request.proposedPrice) {
      assertNoFieldErrors({
        proposedPrice: `Offer more than ${formatAmount(request.proposedPrice)}`,
      });
    }

    const declines = await transaction.get(
      collections.getDeclines(requestId).where('reason', '==', 'priceTooLow'),
    );
    const operatorIds = await filterApprovedOperators(
      unit,
      declines.docs.map(({ id }) => id),
    );
    transaction.update(collections.requests.doc(requestId), { proposedPrice });
    for (const { ref } of declines.docs) transaction.delete(ref);
    for (const userId of operatorIds) {
      notifyUser({
        userId,
        kind: 'requestUpdate',
        refId: requestId,
        title: 'Offer raised',
        body: `Now ${formatOffer(request, proposedPrice)}.`,
      });
    }
    return null;
  });
