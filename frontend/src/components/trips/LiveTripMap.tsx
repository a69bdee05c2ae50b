import { getTripTarget, type Trip } from '@farelane/domain';

import { useAdapters } from '../../adapters/AdaptersContext';
import type { MapMarker, MapPadding } from '../../adapters/types';
import { useTripPings } from '../../hooks/useTripPings';

interface LiveTripMapProps {
  trip: Trip;
  padding: MapPadding;
  recentreCount?: number;
}

/** Follows the pings itself, so that a ping renders the map and not the screen around it. */
export function LiveTripMap({ trip, padding, recentreCount }: LiveTripMapProps) {
  const { MapView } = useAdapters();
  const pings = useTripPings(trip);
  const [latestPing] = pings;
  const { pickup, dropoff } = trip.contact ?? trip;
  const markers: MapMarker[] = [
    { id: 'pickup', kind: 'pickup', position: pickup, label: pickup.label },
    { id: 'dropoff', kind: 'dropoff', position: dropoff, label: dropoff.label },
  ];
  const route = latestPing
    ? { from: latestPing, to: getTripTarget(trip) }
    : { from: pickup, to: dropoff };

  return (
    <MapView
      accessibilityLabel="Map of the trip"
      padding={padding}
      recentreCount={recentreCount}
      camera={{ points: [route.from, route.to] }}
      markers={markers}
      plannedRoute={route}
      drivenPath={pings}
      vehicle={latestPing ? { position: latestPing, heading: latestPing.heading } : null}
    />
  );
}
