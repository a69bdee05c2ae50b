import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radii } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { usePulse } from '../ui/usePulse';
import { CarIllustration } from './CarIllustration';

const SIZE = 220;

type WaitingIllustrationProps = Partial<Pick<ComponentProps<typeof CarIllustration>, 'carType'>>;

export function WaitingIllustration({ carType = 'sedan' }: WaitingIllustrationProps) {
  const styles = useStyles();
  const pulse = usePulse(1400);
  const outerStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 - pulse.get() * 0.12 }] }));
  const innerStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.8 - pulse.get() * 0.08 }] }));
  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[styles.ring, outerStyle]} />
      <Animated.View style={[styles.ring, innerStyle]} />
      <View style={styles.disc}>
        <CarIllustration carType={carType} width={112} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: radii.full,
    opacity: 0.7,
    backgroundColor: colors.mapOverlay,
  },
  disc: {
    width: 132,
    height: 132,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
