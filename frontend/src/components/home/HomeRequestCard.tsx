import { formatCount, type TripRequest } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useQuoteCount } from '../../hooks/useQuoteCount';
import { useRequestStatus } from '../../hooks/useRequestStatus';
import { ItineraryCard } from '../trips/ItineraryCard';
import { badgeByRequestStatus } from '../trips/statusBadges';

export const HomeRequestCard = memo(function HomeRequestCard({
  request,
}: {
  request: TripRequest;
}) {
  const navigation = useNavigation();
  const status = useRequestStatus(request);
  const isOpen = status === 'open';
  const quoteCount = useQuoteCount(request.id, isOpen);
  const badge = badgeByRequestStatus[status];
  const quotes = quoteCount ? formatCount(quoteCount, 'quote') : 'No quotes yet';
  return (
    <ItineraryCard
      variant="outlined"
      itinerary={request}
      badge={
        isOpen && quoteCount !== undefined
          ? { ...badge, label: `${badge.label} · ${quotes}` }
          : badge
      }
      amount={request.proposedPrice}
      amountCaption="Your offer"
      onPress={() => navigation.navigate('QuoteBoard', { requestId: request.id })}
    />
  );
});
