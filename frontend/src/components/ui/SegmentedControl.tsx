import { use } from 'react';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../services/haptics';
import { Icon, type IconName } from './Icon';
import { SurfaceContext } from './surfaceContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isOnSurface = use(SurfaceContext) === 'surface';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isOnSurface && styles.inset]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, options.length > 2 ? styles.fittedWidth : styles.equalWidth]}
          >
            <View style={[styles.thumb, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text
                variant="label"
                color={color}
                align="center"
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: isDark ? colors.surface : colors.border,
  },
  inset: { backgroundColor: colors.inset },
  segment: { minHeight: sizes.touchTarget, padding: spacing.xs },
  equalWidth: { flex: 1 },
  fittedWidth: { flexGrow: 1, flexShrink: 1 },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card - spacing.xs,
  },
  selected: { backgroundColor: colors.thumb },
  label: { flexShrink: 1 },
}));
