import { formatDateTime, formatRoute, type Itinerary, parsePlate } from '@farelane/domain';

import { Banner } from '../ui/Banner';
import { useOverlappingTrips } from './useOverlappingTrips';

interface OverlapWarningProps {
  /** As typed or as stored. */
  plate: string;
  /** A request, or a trip, which never overlaps itself. */
  itinerary: Itinerary & { id: string };
}

/** Shown only while another active trip needs the same car at the same time. */
export function OverlapWarning({ plate, itinerary }: OverlapWarningProps) {
  const trip = useOverlappingTrips(itinerary).find(
    ({ vehicle }) => vehicle.plate === parsePlate(plate),
  );
  if (!trip) return null;
  return (
    <Banner
      tone="warning"
      title={`${trip.vehicle.plate} is booked at this time`}
      detail={`It has ${formatRoute(trip)} on ${formatDateTime(trip.pickupAt)}. Use another car for one of the two.`}
    />
  );
}
