import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on the smallest phones, where optional icons and words give way. */
export const useIsCompactWidth = (): boolean => useWindowDimensions().width < MIN_REGULAR_WIDTH;
