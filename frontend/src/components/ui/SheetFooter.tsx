import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { useBottomPadding } from './useBottomPadding';

interface SheetFooterProps {
  onLayout: (event: LayoutChangeEvent) => void;
  /** Marks the edge under which the sheet's content continues. */
  hasDivider: boolean;
  children?: ReactNode;
}

/** The bottom of a sheet: its pinned actions, then the space of the keyboard or home indicator. */
export function SheetFooter({ onLayout, hasDivider, children }: SheetFooterProps) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const paddingBottom = Math.max(bottomPadding, keyboardHeight + spacing.md);
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { paddingTop: children ? spacing.sm : 0, paddingBottom }]}
    >
      {children && hasDivider ? <View style={styles.divider} /> : null}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, backgroundColor: colors.surface },
  divider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
