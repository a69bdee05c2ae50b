import { radii, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../services/haptics';
import { Icon, type IconName } from './Icon';
import { useControlFill } from './surfaceContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** Set on a chip that is one choice of several; omit on an action chip. */
  isSelected?: boolean;
  /** Tints an action chip that leads its row. */
  isHighlighted?: boolean;
  isDisabled?: boolean;
  /** Grows to share the width of a row. */
  isFlexible?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isSelected,
  isHighlighted,
  isDisabled,
  isFlexible,
}: ChipProps) {
  const styles = useStyles();
  const fill = useControlFill();
  const isTinted = isSelected || isHighlighted;
  const color = isTinted ? 'primary' : 'text';
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[
        styles.chip,
        isTinted ? styles.tinted : { backgroundColor: fill },
        isSelected && styles.selected,
        isFlexible && styles.flexible,
        trailingIcon && styles.narrowGap,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: sizes.focusBorder,
    borderColor: colors.transparent,
  },
  tinted: { backgroundColor: colors.primaryTint },
  selected: { borderColor: colors.primary },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  narrowGap: { gap: spacing.xs },
  label: { flexShrink: 1 },
}));
