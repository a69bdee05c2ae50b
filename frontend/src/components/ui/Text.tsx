import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, type ColorRole, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for prices, codes and countdowns. */
  isTabular?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

// Display sizes are already legible; at 200% one word would exceed the screen width.
const maxFontScales: Partial<Record<TextVariant, number>> = { amount: 1.2, hero: 1.3, title: 1.5 };

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  isFlexible,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
});
