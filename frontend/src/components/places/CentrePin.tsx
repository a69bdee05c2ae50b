import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type ColorRole, durations, opacities, radii, shadows } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';

const HEAD_SIZE = 36;
const STEM_HEIGHT = 18;
const LIFT_HEIGHT = 14;

interface CentrePinProps {
  color: ColorRole;
  isLifted: boolean;
}

/** Fills its parent and points at its centre. */
export function CentrePin({ color, isLifted }: CentrePinProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const liftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isLifted ? -LIFT_HEIGHT : 0, { duration: durations.fast }) },
    ],
  }));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={styles.shadow} />
      <Animated.View style={[styles.pin, liftStyle]}>
        <View style={[styles.head, { backgroundColor }]}>
          <View style={styles.core} />
        </View>
        <View style={[styles.stem, { backgroundColor }]} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  shadow: {
    width: 12,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.text,
    opacity: opacities.disabled,
  },
  pin: { position: 'absolute', bottom: '50%', alignItems: 'center' },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.markerRing,
    ...shadows.floating,
  },
  core: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.markerRing },
  stem: { width: 3, height: STEM_HEIGHT, borderRadius: 2 },
}));
