import { type Decline, limits, type Quote } from '@farelane/domain';
import { limit, where } from 'firebase/firestore';

import { createListSource } from './source';

const MAX_DECLINE_COUNT = 100;

/** A request's quotes, without the withdrawn ones. */
export const getBoardQuotesSource = (requestId: string) =>
  createListSource<Quote>({
    key: `boardQuotes:${requestId}`,
    path: `requests/${requestId}/quotes`,
    constraints: [
      where('status', 'in', ['sent', 'accepted', 'lost']),
      limit(limits.maxQuotesPerRequest),
    ],
  });

export const getBoardDeclinesSource = (requestId: string) =>
  createListSource<Decline>({
    key: `boardDeclines:${requestId}`,
    path: `requests/${requestId}/declines`,
    constraints: [limit(MAX_DECLINE_COUNT)],
  });
