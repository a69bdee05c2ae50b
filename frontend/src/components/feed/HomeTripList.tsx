import type { Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import type { Loadable } from '../../hooks/useLiveData';
import { LoadingState } from '../data/LoadingState';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { OperatorTripCard } from '../trips/OperatorTripCard';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SheetList } from '../ui/SheetList';

export function HomeTripList({ trips }: { trips: Loadable<Trip[]> }) {
  const navigation = useNavigation();
  const emptyState = trips.data ? (
    <EmptyState
      illustration={<EmptyIllustration icon="calendar-outline" />}
      title="No upcoming trips"
      detail="When a rider accepts your quote, the trip appears here."
    />
  ) : (
    <LoadingState loadable={trips} />
  );
  return (
    <SheetList
      data={trips.data}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item }) => <OperatorTripCard trip={item} variant="outlined" />}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <Button
          label="See all trips"
          variant="text"
          onPress={() => navigation.navigate('OperatorTrips')}
        />
      }
    />
  );
}
