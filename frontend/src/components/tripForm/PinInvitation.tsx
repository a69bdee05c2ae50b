import { radii, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** For a pickup at a whole town or locality. The request can be sent without a pin. */
export function PinInvitation({ areaName, onPress }: { areaName: string; onPress: () => void }) {
  const styles = useStyles();
  const label = `Where in ${areaName}? Set a pickup pin`;
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <Icon name="location-outline" color="primary" />
      <Text variant="label" color="primary" isFlexible>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="primary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
}));
