import { formatAmount, type RequestStatus, type TripRequest } from '@farelane/domain';

import { useLiveData } from '../../hooks/useLiveData';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getTripSource } from '../../services/sources/tripSources';
import { SendButton } from '../data/SendButton';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { PostAgainButton } from './PostAgainButton';

export type RequestSheetName = 'raiseOffer' | 'cancel' | 'delete';

interface BoardFooterProps {
  request: TripRequest;
  status: RequestStatus;
  onOpenSheet: (name: RequestSheetName) => void;
}

export function BoardFooter({ request, status, onOpenSheet }: BoardFooterProps) {
  if (status === 'open') {
    return (
      <Row gap="none">
        <SendButton
          label="Raise offer"
          variant="text"
          isFlexible
          onPress={() => onOpenSheet('raiseOffer')}
        />
        <SendButton
          label="Cancel request"
          variant="dangerText"
          isFlexible
          onPress={() => onOpenSheet('cancel')}
        />
      </Row>
    );
  }
  if (status === 'booked' && request.tripId !== null)
    return <BookedTripButton tripId={request.tripId} />;
  return (
    <>
      <PostAgainButton request={request} />
      {request.tripId === null && (
        <SendButton
          label="Delete request"
          variant="dangerText"
          onPress={() => onOpenSheet('delete')}
        />
      )}
    </>
  );
}

function BookedTripButton({ tripId }: { tripId: string }) {
  const navigation = useStackNavigation();
  const { data: trip } = useLiveData(getTripSource(tripId));
  return trip?.status === 'awaitingPayment' ? (
    <Button
      label={`Continue to pay ${formatAmount(trip.fare)}`}
      onPress={() => navigation.navigate('Payment', { tripId })}
    />
  ) : (
    <Button label="View trip" onPress={() => navigation.navigate('TripDetail', { tripId })} />
  );
}
