import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radii } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { usePulse } from './usePulse';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function Skeleton({ width = '100%', height = 16, radius = 'chip' }: SkeletonProps) {
  const { colors } = useTheme();
  const pulse = usePulse(800);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - pulse.get() / 2 }));
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}
