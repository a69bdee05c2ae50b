import type { Decline, EpochMs, Quote, QuoteDriver } from '@farelane/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import { createDocumentSource, createListSource } from './source';

const MAX_RESPONSE_COUNT = 200;

export const getOwnQuoteSource = (requestId: string, operatorId: string) =>
  createDocumentSource<Quote>(`requests/${requestId}/quotes/${operatorId}`);

export const getQuoteDriverSource = ({ requestId, operatorId }: Quote) =>
  createDocumentSource<QuoteDriver>(`requests/${requestId}/quotes/${operatorId}/private/driver`);

export const getOwnDeclineSource = (requestId: string, operatorId: string) =>
  createDocumentSource<Decline>(`requests/${requestId}/declines/${operatorId}`);

/** Only a quote on an open request has the status `sent`, so history does not lengthen this list. */
export const getSentQuotesSource = (operatorId: string) =>
  createListSource<Quote>({
    key: `sentQuotes:${operatorId}`,
    path: 'quotes',
    isGroup: true,
    constraints: [
      where('operatorId', '==', operatorId),
      where('status', '==', 'sent'),
      limit(MAX_RESPONSE_COUNT),
    ],
  });

export const getRecentDeclinesSource = (operatorId: string, since: EpochMs) =>
  createListSource<Decline>({
    key: `recentDeclines:${operatorId}:${since}`,
    path: 'declines',
    isGroup: true,
    constraints: [
      where('operatorId', '==', operatorId),
      where('createdAt', '>=', since),
      orderBy('createdAt', 'desc'),
      limit(MAX_RESPONSE_COUNT),
    ],
  });
