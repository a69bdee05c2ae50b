import {
  formatDistance,
  formatRoute,
  getArcPoints,
  type RouteEstimate,
  toCoordinates,
} from '@farelane/domain';
import { useWindowDimensions } from 'react-native';

import { useAdapters } from '../../adapters/AdaptersContext';
import type { MapMarker, MapPadding } from '../../adapters/types';
import type { PlannedRoute } from '../../store/tripDraftStore';

/** On a lower map the distance label would cover the markers. The route bar shows the distance too. */
const MIN_LABELLED_MAP_HEIGHT = 140;

interface PlannedRouteMapProps {
  route: PlannedRoute;
  estimate: RouteEstimate | undefined;
  padding: MapPadding;
}

export function PlannedRouteMap({ route, estimate, padding }: PlannedRouteMapProps) {
  const { MapView } = useAdapters();
  const visibleHeight = useWindowDimensions().height - padding.top - padding.bottom;
  const from = toCoordinates(route.pickup);
  const to = toCoordinates(route.dropoff);
  const [, apex = from] = getArcPoints(from, to, 2);
  const markers: MapMarker[] = [
    { id: 'pickup', kind: 'pickup', position: from },
    { id: 'dropoff', kind: 'dropoff', position: to },
  ];
  if (estimate && visibleHeight >= MIN_LABELLED_MAP_HEIGHT) {
    const label = `≈ ${formatDistance(estimate.distanceKm)}`;
    markers.push({ id: 'distance', kind: 'label', position: apex, label });
  }
  return (
    <MapView
      accessibilityLabel={`Map of ${formatRoute(route)}`}
      camera={{ points: [from, apex, to] }}
      padding={padding}
      markers={markers}
      plannedRoute={{ from, to }}
    />
  );
}
