import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True where text is so large that content must stack instead of sharing a row. */
export const useIsLargeText = (): boolean =>
  useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
