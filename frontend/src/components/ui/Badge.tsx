import { StyleSheet, View } from 'react-native';
import { radii, shadows, sizes, spacing, toneColors, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { useControlFill } from './surfaceContext';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A larger pill with a shadow, for a status over the map. */
  isFloating?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isFloating = false }: BadgeProps) {
  const { colors } = useTheme();
  const fill = useControlFill();
  const { foreground, tint } = toneColors[tone];
  const backgroundColor = tone === 'neutral' ? fill : colors[tint];
  return (
    // The outer row keeps the pill at its content width inside a stretching column.
    <View style={styles.container}>
      <View
        style={[
          styles.badge,
          isFloating ? [styles.floating, { backgroundColor: colors.surface }] : { backgroundColor },
        ]}
      >
        {icon && <Icon name={icon} size={isFloating ? 18 : 14} color={foreground} />}
        <Text
          variant={isFloating ? 'label' : 'caption'}
          color={foreground}
          isTabular
          maxFontSizeMultiplier={isFloating ? 1.4 : 2}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  floating: {
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    ...shadows.floating,
  },
  label: { flexShrink: 1 },
});
