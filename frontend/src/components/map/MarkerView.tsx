import { Text, View } from 'react-native';

import type { MapMarker, MapMarkerKind } from '../../adapters/types';
import { radii, spacing, typography } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import type { Point } from './viewport';

export const PILL_HEIGHT = 28;
const DOT_SIZE = 20;

const symbolSizes: Record<MapMarkerKind, number> = {
  pickup: 28,
  dropoff: 28,
  price: 28,
  currentLocation: 56,
  label: 8,
};

const kindNames: Record<MapMarkerKind, string> = {
  pickup: 'Pickup',
  dropoff: 'Drop-off',
  price: 'Request',
  currentLocation: 'Your location',
  label: '',
};

export function getMarkerAccessibilityLabel({ kind, label }: MapMarker): string {
  return [...new Set([kindNames[kind], label])].filter(Boolean).join(', ');
}

/** The point that sits on the marker's position, as fractions of the view's width and height. */
export function getMarkerAnchor({ kind, label }: MapMarker): Point {
  const pillHeight = label ? PILL_HEIGHT : 0;
  return { x: 0.5, y: (pillHeight + symbolSizes[kind] / 2) / (pillHeight + symbolSizes[kind]) };
}

/** Has no shadow, because a native map draws the view into a bitmap that would clip it. */
export function MarkerView({ marker: { kind, label } }: { marker: MapMarker }) {
  const styles = useStyles();
  const isInverse = kind === 'label';
  const symbolSize = { width: symbolSizes[kind], height: symbolSizes[kind] };
  return (
    <View collapsable={false} style={styles.marker}>
      {label ? (
        <View style={[styles.pill, isInverse && styles.inversePill]}>
          {/* The anchor depends on a fixed pill height. */}
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.text, isInverse && styles.inverseText]}
          >
            {label}
          </Text>
        </View>
      ) : null}
      <View style={[styles.symbol, symbolSize, kind === 'currentLocation' && styles.halo]}>
        {kind !== 'label' && <View style={[styles.dot, styles[kind]]} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: { alignItems: 'center' },
  pill: {
    height: PILL_HEIGHT,
    maxWidth: 160,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inversePill: { borderColor: colors.inverse, backgroundColor: colors.inverse },
  text: { ...typography.caption, color: colors.text },
  inverseText: { color: colors.onInverse },
  symbol: { alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.full, backgroundColor: colors.mapOverlay },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.markerRing,
  },
  pickup: { backgroundColor: colors.success },
  price: { backgroundColor: colors.success },
  dropoff: { borderRadius: 6, backgroundColor: colors.danger },
  currentLocation: { backgroundColor: colors.primary },
}));
