import { isTripTracked, type Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConnectionStrip } from '../data/ConnectionStrip';
import { LiveTripMap } from '../trips/LiveTripMap';
import { IconButton } from '../ui/IconButton';
import { MapScreen } from '../ui/MapScreen';
import { Row } from '../ui/Row';
import { SharingBadge } from './SharingBadge';

interface TripMapLayoutProps {
  trip: Trip;
  sheetRatio: number;
  footer: ReactNode;
  children: ReactNode;
}

export function TripMapLayout({ trip, sheetRatio, footer, children }: TripMapLayoutProps) {
  const navigation = useNavigation();
  const [recentreCount, setRecentreCount] = useState(0);
  return (
    <MapScreen
      isExpandable
      maxSheetRatio={sheetRatio}
      renderMap={(padding) => (
        <LiveTripMap trip={trip} padding={padding} recentreCount={recentreCount} />
      )}
      top={
        <>
          <Row justify="space-between" style={styles.topRow}>
            <IconButton
              icon="chevron-back"
              label="Back"
              variant="floating"
              onPress={navigation.goBack}
            />
            <SharingBadge trip={trip} />
          </Row>
          <ConnectionStrip isFloating />
        </>
      }
      floatingButton={
        isTripTracked(trip) && (
          <IconButton
            icon="locate-outline"
            label="Centre the map on the car"
            variant="floating"
            onPress={() => setRecentreCount(recentreCount + 1)}
          />
        )
      }
      footer={footer}
    >
      {children}
    </MapScreen>
  );
}

const styles = StyleSheet.create({ topRow: { pointerEvents: 'box-none' } });
