import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type ColorRole } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { useControlFill } from './surfaceContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variantColors = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'text', background: null },
  danger: { foreground: 'danger', background: 'dangerTint' },
  text: { foreground: 'primary', background: 'transparent' },
  dangerText: { foreground: 'danger', background: 'transparent' },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole | null }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  icon?: IconName;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Grows to share the width of a row. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  isFlexible = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const fill = useControlFill();
  const { foreground, background } = variantColors[variant];
  const isSmall = isCompact || background === 'transparent';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor: background ? colors[background] : fill },
        isSmall && styles.small,
        isFlexible && styles.flexible,
        isLoading && styles.loading,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />}
        <Text
          variant={isSmall ? 'label' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} aria-hidden />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    justifyContent: 'center',
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  loading: { opacity: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
