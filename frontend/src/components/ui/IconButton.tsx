import { View } from 'react-native';
import { radii, shadows, sizes, spacing, type ColorRole } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { useControlFill } from './surfaceContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_SHOWN_COUNT = 9;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is for buttons over the map; `plain` has no fill. */
  variant?: 'filled' | 'floating' | 'plain';
  color?: ColorRole;
  /** Drawn as a badge when above zero. `label` must state it for screen readers. */
  count?: number;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color,
  count = 0,
  size = sizes.touchTarget,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const fill = useControlFill();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={[
        styles.button,
        { width: size, height: size },
        variant === 'filled' && { backgroundColor: fill },
        variant === 'floating' && styles.floating,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="caption" color="onPrimary" allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
  floating: { backgroundColor: colors.surface, ...shadows.floating },
  count: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
