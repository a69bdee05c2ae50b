import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

const VEHICLE_SYMBOL_SIZE = 56;
export const VEHICLE_ACCESSIBILITY_LABEL = 'Vehicle';

/** Points north; the map rotates it. */
export function VehicleSymbol() {
  const { colors } = useTheme();
  return (
    <Svg width={VEHICLE_SYMBOL_SIZE} height={VEHICLE_SYMBOL_SIZE} viewBox="-28 -28 56 56">
      <Circle r={27} fill={colors.primary} fillOpacity={0.18} />
      <Circle r={14.5} fill={colors.primary} stroke={colors.markerRing} strokeWidth={3} />
      <Path d="M0 -8.5 L6.5 6.5 L0 3.5 L-6.5 6.5 Z" fill={colors.onPrimary} />
    </Svg>
  );
}
