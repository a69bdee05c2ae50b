import type { Quote, RequestStatus, TripRequest } from '@farelane/domain';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { useAnnouncement } from '../ui/useAnnouncement';
import { OwnQuoteCard } from './OwnQuoteCard';
import { RequestLayout } from './RequestLayout';

type ClosedStatus = Exclude<RequestStatus, 'open'>;

const noticeByOutcome = {
  accepted: {
    tone: 'success',
    title: 'The rider accepted your quote',
    detail: 'Open the trip for its payment and pickup details.',
  },
  booked: {
    tone: 'neutral',
    title: 'The rider chose another quote',
    detail: 'Your car is free for other requests.',
  },
  expired: {
    tone: 'neutral',
    title: 'This request expired',
    detail: 'It closed before the rider booked.',
  },
  cancelled: {
    tone: 'neutral',
    title: 'The rider cancelled this request',
    detail: 'Nothing was booked.',
  },
} as const;

interface ClosedRequestViewProps {
  request: TripRequest;
  status: ClosedStatus;
  quote: Quote | null;
}

export function ClosedRequestView({ request, status, quote }: ClosedRequestViewProps) {
  const navigation = useStackNavigation();
  const tripId = quote?.status === 'accepted' ? request.tripId : null;
  const notice = noticeByOutcome[tripId ? 'accepted' : status];
  useAnnouncement(notice.title);
  const footer = tripId ? (
    <Button label="Open trip" onPress={() => navigation.replace('OperatorTrip', { tripId })} />
  ) : (
    <Button label="See open requests" onPress={() => navigation.popToTop()} />
  );
  return (
    <RequestLayout request={request} notice={<Banner {...notice} />} footer={footer}>
      {quote && (
        <OwnQuoteCard
          // The stored status lags the deadline by up to a minute.
          quote={
            quote.status === 'sent' && status === 'expired' ? { ...quote, status: 'lost' } : quote
          }
          offer={request.proposedPrice}
        />
      )}
    </RequestLayout>
  );
}
