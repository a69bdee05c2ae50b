import { Dimensions } from 'react-native';

/** A browser has no font scale, so `useWindowDimensions` gets it from `<html data-font-scale>`. */
export function followFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
