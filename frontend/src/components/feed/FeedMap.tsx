import { formatAmount, getDistanceKm, type RequestPreview } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { useAdapters } from '../../adapters/AdaptersContext';
import type { MapMarker, MapPadding } from '../../adapters/types';
import { useOperatorProfile } from '../../hooks/useUser';
import type { FeedItem } from './feedItems';

const MAX_MARKER_COUNT = 12;
/** About the size of a price marker, in points. */
const MIN_MARKER_SPACING = 64;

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
  const { width, height } = useWindowDimensions();
  const circleSize = Math.max(1, Math.min(width, height - padding.top - padding.bottom));
  const kmPerPoint = (2 * serviceRadiusKm) / circleSize;
  const markers = selectMarkedRequests(items, MIN_MARKER_SPACING * kmPerPoint).map(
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
