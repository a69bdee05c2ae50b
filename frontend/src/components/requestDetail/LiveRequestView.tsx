import type { TripRequest } from '@farelane/domain';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useLiveData } from '../../hooks/useLiveData';
import { useRequestStatus } from '../../hooks/useRequestStatus';
import { useUser } from '../../hooks/useUser';
import { getOwnQuoteSource } from '../../services/sources/operatorQuoteSources';
import { getRequestSource } from '../../services/sources/requestSources';
import { LoadingState } from '../data/LoadingState';
import { StackScreen } from '../data/StackScreen';
import { CardListSkeleton } from '../ui/CardListSkeleton';
import { ClosedRequestView } from './ClosedRequestView';
import { RequestLayout } from './RequestLayout';
import { SentQuoteView } from './SentQuoteView';
import { UnavailableRequestView } from './UnavailableRequestView';
import { UnquotedRequestView } from './UnquotedRequestView';

function ReadableRequestView({ request }: { request: TripRequest }) {
  const operatorId = useUser().id;
  const isOffline = useIsOffline();
  const status = useRequestStatus(request);
  const ownQuote = useLiveData(getOwnQuoteSource(request.id, operatorId));
  const previousQuote = useLiveData(
    request.previousRequestId ? getOwnQuoteSource(request.previousRequestId, operatorId) : null,
  );

  // The feed's listener has cached every sent quote, so offline an unknown quote counts as none.
  const neededQuotes = request.previousRequestId ? [ownQuote, previousQuote] : [ownQuote];
  const loadingQuote = neededQuotes.find(({ data }) => data === undefined);
  if (loadingQuote && !isOffline) {
    return (
      <RequestLayout request={request}>
        <LoadingState loadable={loadingQuote} skeleton={<CardListSkeleton cardCount={2} />} />
      </RequestLayout>
    );
  }

  const quote = ownQuote.data ?? null;
  if (status !== 'open')
    return <ClosedRequestView request={request} status={status} quote={quote} />;
  if (quote?.status === 'sent') return <SentQuoteView request={request} quote={quote} />;
  return (
    <UnquotedRequestView request={request} earlierQuote={quote ?? previousQuote.data ?? null} />
  );
}

export function LiveRequestView({ requestId }: { requestId: string }) {
  const request = useLiveData(getRequestSource(requestId));
  if (request.data === null || request.failure?.reason === 'forbidden') {
    return <UnavailableRequestView />;
  }
  if (request.data) return <ReadableRequestView request={request.data} />;
  return (
    <StackScreen title="Request">
      <LoadingState loadable={request} />
    </StackScreen>
  );
}
