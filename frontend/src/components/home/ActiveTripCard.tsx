import type { Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useLiveData } from '../../hooks/useLiveData';
import { getTripSecretsSource, getTripSource } from '../../services/sources/tripSources';
import { ItineraryCard } from '../trips/ItineraryCard';
import { getPaymentCaption, getTripBadge } from '../trips/statusBadges';

export const ActiveTripCard = memo(function ActiveTripCard({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const isUnpaid = trip.status === 'awaitingPayment';
  // Following both stores them on the phone, so Trip Detail has the code and plate without signal.
  useLiveData(getTripSource(trip.id));
  useLiveData(isUnpaid ? null : getTripSecretsSource(trip.id));
  return (
    <ItineraryCard
      variant="outlined"
      itinerary={trip}
      badge={getTripBadge(trip)}
      amount={trip.fare}
      amountCaption={getPaymentCaption(trip)}
      onPress={() => navigation.navigate(isUnpaid ? 'Payment' : 'TripDetail', { tripId: trip.id })}
    />
  );
});
