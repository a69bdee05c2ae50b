import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height and the `onLayout` handler that measures it. */
export function useMeasuredHeight(initialHeight = 0) {
  const [height, setHeight] = useState(initialHeight);
  function measureHeight(event: LayoutChangeEvent) {
    const { layout } = event.nativeEvent;
    // A hidden screen reports an empty layout; its last height stays valid.
    if (layout.width > 0) setHeight(Math.ceil(layout.height));
  }
  return [height, measureHeight] as const;
}
