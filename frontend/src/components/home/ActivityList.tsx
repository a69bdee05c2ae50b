import { formatRoute } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { LoadingState } from '../data/LoadingState';
import { PastItineraryCard } from '../history/PastItineraryCard';
import { Button } from '../ui/Button';
import { CardListSkeleton } from '../ui/CardListSkeleton';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ActiveTripCard } from './ActiveTripCard';
import { HomeRequestCard } from './HomeRequestCard';
import type { RiderActivity } from './useRiderActivity';

export function ActivityList({ activity }: { activity: RiderActivity }) {
  const navigation = useNavigation();
  const { activeTrips, requests, recentTrips, unknownList } = activity;
  const hasCards = activeTrips.length + requests.length + recentTrips.length > 0;
  // A trip that is under way or unpaid is more urgent than a request; a scheduled one is less so.
  const scheduledTrips = activeTrips.filter((trip) => trip.status === 'confirmed');
  const urgentTrips = activeTrips.filter((trip) => trip.status !== 'confirmed');

  return (
    <Stack gap="xs">
      <SectionHeader
        title="Your trips"
        action={{ label: 'History', onPress: () => navigation.navigate('History') }}
      />
      <Stack>
        {urgentTrips.map((trip) => (
          <ActiveTripCard key={trip.id} trip={trip} />
        ))}
        {requests.map((request) => (
          <HomeRequestCard key={request.id} request={request} />
        ))}
        {scheduledTrips.map((trip) => (
          <ActiveTripCard key={trip.id} trip={trip} />
        ))}
        {recentTrips.map(({ trip, canRate }) => (
          <PastItineraryCard
            key={trip.id}
            source={trip}
            variant="outlined"
            action={
              canRate && (
                <Button
                  label="Rate trip"
                  accessibilityLabel={`Rate trip, ${formatRoute(trip)}`}
                  icon="star-outline"
                  variant="neutral"
                  isCompact
                  isFlexible
                  onPress={() => navigation.navigate('RateTrip', { tripId: trip.id })}
                />
              )
            }
          />
        ))}
        {unknownList && (!hasCards || unknownList.failure) && (
          <LoadingState loadable={unknownList} skeleton={<CardListSkeleton cardCount={1} />} />
        )}
        {!unknownList && !hasCards && (
          <Text color="secondaryText">
            Nothing is planned. Your earlier requests are in History.
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
