import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations, spacing } from '../../constants/theme';

interface SlideInProps {
  from?: 'top' | 'bottom';
  children: ReactNode;
}

/** Fades and slides its children in when it mounts. */
export function SlideIn({ from = 'bottom', children }: SlideInProps) {
  const progress = useSharedValue(0);
  const offset = from === 'top' ? -spacing.lg : spacing.lg;
  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.slow }));
  }, [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
