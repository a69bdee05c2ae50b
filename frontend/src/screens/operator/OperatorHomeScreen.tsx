import type { DrawerScreenProps } from '@react-navigation/drawer';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionStrip } from '../../components/data/ConnectionStrip';
import { DEFAULT_FILTERS } from '../../components/feed/feedItems';
import { FeedMap } from '../../components/feed/FeedMap';
import { formatServiceArea } from '../../components/feed/formatServiceArea';
import { HomeTripList } from '../../components/feed/HomeTripList';
import { RequestList } from '../../components/feed/RequestList';
import { RunningTripBar } from '../../components/feed/RunningTripBar';
import { useRequestFeed } from '../../components/feed/useRequestFeed';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { FloatingBar } from '../../components/ui/FloatingBar';
import { IconButton } from '../../components/ui/IconButton';
import { MapScreen } from '../../components/ui/MapScreen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { sizes, spacing } from '../../constants/theme';
import { useLiveData } from '../../hooks/useLiveData';
import { useTrackedTrip } from '../../hooks/useTripTracking';
import { useOperatorProfile } from '../../hooks/useUser';
import type { OperatorDrawerRoutes } from '../../navigation/routes';
import { getActiveTripsSource } from '../../services/sources/tripSources';

const formatTab = (label: string, count = 0, hasMore = false): string =>
  count === 0 ? label : `${label} (${count}${hasMore ? '+' : ''})`;

export function OperatorHomeScreen({ navigation }: DrawerScreenProps<OperatorDrawerRoutes>) {
  const profile = useOperatorProfile();
  const [tab, setTab] = useState<'requests' | 'trips'>('requests');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const feed = useRequestFeed(filters);
  const trips = useLiveData(getActiveTripsSource('operator', profile.userId));
  const runningTrip =
    useTrackedTrip() ??
    trips.data?.find(({ status }) => status === 'enRoute' || status === 'inProgress');

  const top = (
    <>
      <FloatingBar
        leading={<IconButton icon="menu-outline" label="Menu" onPress={navigation.openDrawer} />}
        title={profile.companyName}
        subtitle={formatServiceArea(profile)}
        trailing={<NotificationBell />}
      />
      <ConnectionStrip isFloating />
      {runningTrip && <RunningTripBar trip={runningTrip} />}
    </>
  );
  const list = (
    <>
      <View style={styles.tabs}>
        <SegmentedControl
          label="Show"
          options={[
            { value: 'requests', label: formatTab('Requests', feed.data?.length, feed.hasMore) },
            { value: 'trips', label: formatTab('Trips', trips.data?.length) },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'requests' ? (
        <RequestList feed={feed} filters={filters} onChangeFilters={setFilters} />
      ) : (
        <HomeTripList trips={trips} />
      )}
    </>
  );
  return (
    <MapScreen
      isExpandable
      maxSheetRatio={0.58}
      renderMap={(padding) => <FeedMap items={feed.data ?? []} padding={padding} />}
      top={top}
      list={list}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
