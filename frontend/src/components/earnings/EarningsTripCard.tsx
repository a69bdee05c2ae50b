import { formatAmount, type Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ItineraryCard } from '../trips/ItineraryCard';
import { getTripBadge } from '../trips/statusBadges';

export const EarningsTripCard = memo(function EarningsTripCard({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  return (
    <ItineraryCard
      itinerary={trip}
      badge={getTripBadge(trip)}
      amount={trip.fare - trip.refundAmount}
      amountCaption={
        trip.refundAmount > 0 ? `After ${formatAmount(trip.refundAmount)} refund` : 'Full fare'
      }
      onPress={() => navigation.navigate('OperatorTrip', { tripId: trip.id })}
    />
  );
});
