import type { Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { usePagedLiveData } from '../../hooks/useLiveData';
import { getRunningTripsSource } from '../../services/sources/adminSources';
import { PagedCardList } from '../data/PagedCardList';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { ItineraryCard } from '../trips/ItineraryCard';
import { getPaymentCaption, getTripBadge } from '../trips/statusBadges';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

const RunningTripCard = memo(function RunningTripCard({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  return (
    <ItineraryCard
      itinerary={trip}
      badge={getTripBadge(trip)}
      amount={trip.fare}
      amountCaption={getPaymentCaption(trip)}
      onPress={() => navigation.navigate('AdminTrip', { tripId: trip.id })}
    >
      <Text variant="detail" color="secondaryText">
        {trip.operator.companyName} · {trip.vehicle.plate}
      </Text>
    </ItineraryCard>
  );
});

export function RunningTripList() {
  return (
    <PagedCardList
      list={usePagedLiveData(getRunningTripsSource)}
      getKey={({ id }) => id}
      renderCard={(trip) => <RunningTripCard trip={trip} />}
      emptyState={
        <EmptyState
          illustration={<EmptyIllustration icon="car-outline" />}
          title="No trips are running"
          detail="A trip appears here once its driver sets off."
        />
      }
    />
  );
}
