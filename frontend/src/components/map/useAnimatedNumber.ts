import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Eases towards `target` through React state, for props that no animation driver can set. */
export function useAnimatedNumber(target: number, durationMs: number): number {
  const isImmediate = useReducedMotion() || durationMs === 0;
  const [value, setValue] = useState(target);
  const [animatedValue] = useState(() => new Animated.Value(target));

  useEffect(() => {
    const listenerId = animatedValue.addListener((event) => setValue(event.value));
    return () => animatedValue.removeListener(listenerId);
  }, [animatedValue]);

  useEffect(() => {
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: isImmediate ? 0 : durationMs,
      easing: Easing.inOut(Easing.quad),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, target, durationMs, isImmediate]);

  return isImmediate ? target : value;
}
