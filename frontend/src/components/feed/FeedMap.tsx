import { formatAmount, getDistanceKm, type RequestPreview } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { useAdapters } from '../../adapters/AdaptersContext';
import type { MapMarker, MapPadding } from '../../adapters/types';
import { useOperatorProfile } from '../../hooks/useUser';
import type { FeedItem } from './feedItems';

const MAX_MARKER_COUNT = 12;
/** About the width of a price pill, as a share of the radius when the area fills the map. */
const MIN_MARKER_SPACING_RATIO = 0.55;

/** Of requests whose markers would cover each other, keeps the one that the list shows first. */
function selectMarkedRequests(items: FeedItem[], minSpacingKm: number): RequestPreview[] {
  const markedRequests: RequestPreview[] = [];
  for (const { request } of items) {
    const isCovered = markedRequests.some(
      ({ pickup }) => getDistanceKm(pickup, request.pickup) < minSpacingKm,
    );
    if (!isCovered) markedRequests.push(request);
  }
  return markedRequests.slice(0, MAX_MARKER_COUNT);
}

export function FeedMap({ items, padding }: { items: FeedItem[]; padding: MapPadding }) {
  const { MapView } = useAdapters();
  const navigation = useNavigation();
  const { serviceCentre, serviceRadiusKm } = useOperatorProfile();
  const circle = { centre: serviceCentre, radiusKm: serviceRadiusKm };
  const markers = selectMarkedRequests(items, serviceRadiusKm * MIN_MARKER_SPACING_RATIO).map(
    ({ id, pickup, proposedPrice }): MapMarker => ({
      id,
      kind: 'price',
      position: pickup,
      label: formatAmount(proposedPrice),
      onPress: () => navigation.navigate('RequestDetail', { requestId: id }),
    }),
  );
  return (
    <MapView
      accessibilityLabel="Map of your service area"
      camera={circle}
      circle={circle}
      padding={padding}
      markers={markers}
    />
  );
}
