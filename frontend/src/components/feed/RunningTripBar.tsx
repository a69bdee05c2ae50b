import { formatRoute, type Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { radii, shadows, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { getTripBadge } from '../trips/statusBadges';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Floats over the map, so that a running trip is one tap away whatever the sheet shows. */
export function RunningTripBar({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { label, icon = 'car-outline' } = getTripBadge(trip);
  const text = `${label} · ${formatRoute(trip)}`;
  return (
    <Touchable
      label={`Open running trip. ${text}`}
      onPress={() => navigation.navigate('OperatorTrip', { tripId: trip.id })}
      style={styles.bar}
    >
      <Icon name={icon} color="onPrimary" />
      <Text
        variant="label"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        isFlexible
      >
        {text}
      </Text>
      <Icon name="chevron-forward" size={18} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
}));
