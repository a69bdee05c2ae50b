import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { useBottomPadding } from './useBottomPadding';

interface SheetFooterProps {
  onLayout: (event: LayoutChangeEvent) => void;
  children?: ReactNode;
}

/** The bottom of a sheet: its pinned actions, then the space of the keyboard or home indicator. */
export function SheetFooter({ onLayout, children }: SheetFooterProps) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const paddingBottom = Math.max(bottomPadding, keyboardHeight + spacing.md);
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { paddingTop: children ? spacing.sm : 0, paddingBottom }]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, backgroundColor: colors.surface },
}));
