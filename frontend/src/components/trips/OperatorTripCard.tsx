import { isTripActive, type Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, memo } from 'react';

import { OverlapWarning } from '../fleet/OverlapWarning';
import { useOverlappingTrips } from '../fleet/useOverlappingTrips';
import { VehicleRow } from '../fleet/VehicleRow';
import { Divider } from '../ui/Divider';
import { ItineraryCard } from './ItineraryCard';
import { getPaymentCaption, getTripBadge } from './statusBadges';

interface OperatorTripCardProps {
  trip: Trip;
  variant?: ComponentProps<typeof ItineraryCard>['variant'];
}

/** A trip with its car, in one of the operator's lists. It opens the trip. */
export const OperatorTripCard = memo(function OperatorTripCard({
  trip,
  variant,
}: OperatorTripCardProps) {
  const navigation = useNavigation();
  const { plate } = trip.vehicle;
  const overlappingTrips = useOverlappingTrips(trip);
  const isDoubleBooked =
    isTripActive(trip) && overlappingTrips.some(({ vehicle }) => vehicle.plate === plate);
  return (
    <ItineraryCard
      itinerary={trip}
      variant={variant}
      badge={getTripBadge(trip)}
      amount={trip.fare}
      amountCaption={getPaymentCaption(trip)}
      onPress={() => navigation.navigate('OperatorTrip', { tripId: trip.id })}
    >
      <Divider />
      <VehicleRow vehicle={trip.vehicle} />
      {isDoubleBooked && <OverlapWarning plate={plate} itinerary={trip} />}
    </ItineraryCard>
  );
});
