import { isTripTracked, type Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConnectionStrip } from '../data/ConnectionStrip';
import { LiveTripMap } from '../trips/LiveTripMap';
import { IconButton } from '../ui/IconButton';
import { MapScreen } from '../ui/MapScreen';
import { ProgressSteps } from '../ui/ProgressSteps';
import { Row } from '../ui/Row';
import { TripStatusHeader } from './TripStatusHeader';
import { getTripProgress } from './tripWording';

/** Once the rider is in the car, the map matters more than the sheet. */
const IN_PROGRESS_SHEET_RATIO = 0.52;
const DEFAULT_SHEET_RATIO = 0.7;

interface TripMapLayoutProps {
  trip: Trip;
  footer: ReactNode;
  children: ReactNode;
}

/** The map, the status and the progress steps, which every stage of a trip shares. */
export function TripMapLayout({ trip, footer, children }: TripMapLayoutProps) {
  const navigation = useNavigation();
  const [recentreCount, setRecentreCount] = useState(0);
  const progress = getTripProgress(trip);
  return (
    <MapScreen
      isExpandable
      maxSheetRatio={trip.status === 'inProgress' ? IN_PROGRESS_SHEET_RATIO : DEFAULT_SHEET_RATIO}
      renderMap={(padding) => (
        <LiveTripMap trip={trip} padding={padding} recentreCount={recentreCount} />
      )}
      top={
        <>
          <Row justify="space-between" style={styles.topButtons}>
            <IconButton
              icon="chevron-back"
              label="Back"
              variant="floating"
              onPress={navigation.goBack}
            />
            {isTripTracked(trip) && (
              <IconButton
                icon="locate-outline"
                label="Centre the map on the car"
                variant="floating"
                onPress={() => setRecentreCount(recentreCount + 1)}
              />
            )}
          </Row>
          <ConnectionStrip isFloating />
        </>
      }
      footer={footer}
    >
      <TripStatusHeader trip={trip} />
      {progress && <ProgressSteps {...progress} />}
      {children}
    </MapScreen>
  );
}

const styles = StyleSheet.create({ topButtons: { pointerEvents: 'box-none' } });
