import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';

export const SHEET_HANDLE_HEIGHT = 20;

/** The props that the map sheet and the modal sheet share. */
export function useSheetAppearance() {
  const styles = useStyles();
  return {
    // An accessible sheet would hide its children from VoiceOver.
    accessible: false,
    accessibilityRole: null,
    accessibilityLabel: null,
    enableDynamicSizing: false,
    backgroundComponent: SheetBackground,
    backgroundStyle: styles.background,
    handleComponent: SheetHandle,
    handleStyle: styles.handle,
    handleIndicatorStyle: styles.indicator,
  } satisfies Partial<BottomSheetProps>;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, padding: spacing.sm },
  indicator: { width: 36, height: 4, backgroundColor: colors.border },
}));
