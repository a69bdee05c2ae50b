import type { Trip, TripRequest } from '@farelane/domain';

import { useLiveData } from '../../hooks/useLiveData';
import { useRequestStatus } from '../../hooks/useRequestStatus';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getRequestSource } from '../../services/sources/requestSources';
import { PostAgainButton } from '../quotes/PostAgainButton';
import { Button } from '../ui/Button';

/** The way to another cab after a cancellation: the request's quotes if it reopened, or a new request. */
export function ReturnToRequestButton({ trip }: { trip: Trip }) {
  const { data: request } = useLiveData(getRequestSource(trip.requestId));
  return request ? <RequestButton request={request} tripId={trip.id} /> : null;
}

function RequestButton({ request, tripId }: { request: TripRequest; tripId: string }) {
  const navigation = useStackNavigation();
  const status = useRequestStatus(request);
  const hasReopened = status === 'open' || (status === 'booked' && request.tripId !== tripId);
  return hasReopened ? (
    <Button
      label="Back to quotes"
      onPress={() => navigation.popTo('QuoteBoard', { requestId: request.id })}
    />
  ) : (
    <PostAgainButton request={request} />
  );
}
