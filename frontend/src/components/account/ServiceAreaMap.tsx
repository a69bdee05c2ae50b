import type { ServiceArea } from '@farelane/domain';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters/AdaptersContext';
import { radii } from '../../constants/theme';

export function ServiceAreaMap({ serviceCentre, serviceRadiusKm }: ServiceArea) {
  const { MapView } = useAdapters();
  const circle = { centre: serviceCentre, radiusKm: serviceRadiusKm };
  return (
    <View style={styles.frame}>
      <MapView
        camera={circle}
        circle={circle}
        markers={[{ id: 'serviceCentre', kind: 'currentLocation', position: serviceCentre }]}
        isInteractive={false}
        accessibilityLabel={`Map of your service area, ${serviceRadiusKm} km around your base`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, borderRadius: radii.field, overflow: 'hidden' },
});
