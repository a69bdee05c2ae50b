import type { Quote, TripRequest } from '@farelane/domain';
import { useState } from 'react';

import { useLiveData } from '../../hooks/useLiveData';
import { useRequestStatus } from '../../hooks/useRequestStatus';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getBoardQuotesSource } from '../../services/sources/quoteBoardSources';
import { LoadingState } from '../data/LoadingState';
import { StackScreen } from '../data/StackScreen';
import { CountdownBadge } from '../trips/CountdownBadge';
import { badgeByRequestStatus } from '../trips/statusBadges';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { useAnnouncement } from '../ui/useAnnouncement';
import { AcceptQuoteSheet } from './AcceptQuoteSheet';
import { BoardEmptyState } from './BoardEmptyState';
import { BoardFooter, type RequestSheetName } from './BoardFooter';
import { CancelRequestSheet } from './CancelRequestSheet';
import { DeclinesBanner } from './DeclinesBanner';
import { DeleteRequestSheet } from './DeleteRequestSheet';
import { OperatorSheet } from './OperatorSheet';
import { QuoteList } from './QuoteList';
import { RaiseOfferSheet } from './RaiseOfferSheet';
import { RequestSummaryCard } from './RequestSummaryCard';

const closedTitleByStatus = {
  expired: 'This request expired',
  cancelled: 'You cancelled this request',
};

export function QuoteBoard({ request }: { request: TripRequest }) {
  const navigation = useStackNavigation();
  const status = useRequestStatus(request);
  const liveQuotes = useLiveData(getBoardQuotesSource(request.id));
  const [sheetName, setSheetName] = useState<RequestSheetName | null>(null);
  const [tappedQuote, setTappedQuote] = useState<Quote | null>(null);
  const [operatorQuote, setOperatorQuote] = useState<Quote | null>(null);

  const quotes = liveQuotes.data ?? [];
  const isOpen = status === 'open';
  const closedTitle = isOpen || status === 'booked' ? null : closedTitleByStatus[status];
  const closeSheet = () => setSheetName(null);
  useAnnouncement(closedTitle);

  function closeBoard() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function openPayment(tripId: string) {
    setTappedQuote(null);
    navigation.navigate('Payment', { tripId });
  }

  return (
    <StackScreen
      title={quotes.length > 0 ? `Quotes (${quotes.length})` : 'Quotes'}
      isScrollable={false}
      trailing={
        isOpen ? (
          <CountdownBadge endsAt={request.expiresAt} formatLabel={(time) => `Closes in ${time}`} />
        ) : (
          <Badge {...badgeByRequestStatus[status]} />
        )
      }
      footer={<BoardFooter request={request} status={status} onOpenSheet={setSheetName} />}
    >
      <QuoteList
        request={request}
        quotes={quotes}
        isRequestOpen={isOpen}
        onAccept={setTappedQuote}
        onOpenOperator={setOperatorQuote}
        header={
          <>
            <RequestSummaryCard request={request} />
            {isOpen && (
              <DeclinesBanner
                requestId={request.id}
                onRaiseOffer={() => setSheetName('raiseOffer')}
              />
            )}
            {closedTitle && quotes.length > 0 && (
              <Banner
                tone="neutral"
                title={closedTitle}
                detail="Nothing is booked. Post it again, and we’ll tell these operators."
              />
            )}
          </>
        }
        emptyState={
          liveQuotes.data ? (
            <BoardEmptyState request={request} status={status} />
          ) : (
            <LoadingState loadable={liveQuotes} />
          )
        }
      />
      {tappedQuote && (
        <AcceptQuoteSheet
          request={request}
          isRequestOpen={isOpen}
          tappedQuote={tappedQuote}
          liveQuote={quotes.find(({ id }) => id === tappedQuote.id)}
          onAccepted={openPayment}
          onClose={() => setTappedQuote(null)}
        />
      )}
      {operatorQuote && (
        <OperatorSheet quote={operatorQuote} onClose={() => setOperatorQuote(null)} />
      )}
      {sheetName === 'raiseOffer' && <RaiseOfferSheet request={request} onClose={closeSheet} />}
      {sheetName === 'cancel' && <CancelRequestSheet requestId={request.id} onClose={closeSheet} />}
      {sheetName === 'delete' && (
        <DeleteRequestSheet requestId={request.id} onClose={closeSheet} onDeleted={closeBoard} />
      )}
    </StackScreen>
  );
}
