import { region } from '@farelane/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../../adapters/AdaptersContext';
import { ConnectionStrip } from '../../components/data/ConnectionStrip';
import { ActivityList } from '../../components/home/ActivityList';
import { DraftRow } from '../../components/home/DraftRow';
import { HomeBar } from '../../components/home/HomeBar';
import { PlanTripActions } from '../../components/home/PlanTripActions';
import { useRiderActivity } from '../../components/home/useRiderActivity';
import { NoTripsIllustration } from '../../components/illustrations/NoTripsIllustration';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { MapScreen } from '../../components/ui/MapScreen';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';

const CITY_RADIUS_KM = 8;

export function RiderHomeScreen() {
  const { MapView } = useAdapters();
  const location = useCurrentLocation();
  const activity = useRiderActivity();
  const [recentreCount, setRecentreCount] = useState(0);
  const { position, permission } = location;

  const requestLocation = useEffectEvent(() => void location.refreshPosition());
  useEffect(() => {
    if (permission === 'undetermined') requestLocation();
  }, [permission]);

  function recentreMap(): void {
    setRecentreCount(recentreCount + 1);
    void location.refreshPosition();
  }

  return (
    <MapScreen
      isExpandable
      maxSheetRatio={activity.isEmpty ? 0.7 : 0.6}
      renderMap={(padding) => (
        <MapView
          accessibilityLabel="Map of your area"
          camera={
            position
              ? { points: [position] }
              : { centre: region.defaultMapCentre, radiusKm: CITY_RADIUS_KM }
          }
          recentreCount={recentreCount}
          padding={padding}
          markers={position ? [{ id: 'currentLocation', kind: 'currentLocation', position }] : []}
        />
      )}
      top={
        <>
          <HomeBar location={location} />
          <ConnectionStrip isFloating />
        </>
      }
      floatingButton={
        <IconButton
          icon="locate-outline"
          label="Show my location"
          variant="floating"
          onPress={recentreMap}
        />
      }
    >
      {activity.isEmpty && (
        <EmptyState
          illustration={<NoTripsIllustration />}
          title="No trips yet"
          detail="Name your price and get your first quotes."
        />
      )}
      <PlanTripActions currentPlace={location.place} invitesSaving={!activity.isEmpty} />
      <DraftRow />
      {!activity.isEmpty && <ActivityList activity={activity} />}
      {location.isDenied && (
        <Banner
          tone="neutral"
          icon="navigate-outline"
          title="Type your pickup, or turn on location"
          detail="With location on, we fill in the pickup for you."
          action={{
            label: permission === 'blocked' ? 'Open settings' : 'Allow location',
            onPress: recentreMap,
          }}
        />
      )}
      {!activity.isEmpty && <NotificationPermissionBanner />}
    </MapScreen>
  );
}
