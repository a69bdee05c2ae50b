import { View } from 'react-native';
import { radii, sizes } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { getInitials } from './getInitials';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string | null;
  size?: number;
  /** Names a button that holds only the avatar. Without it, the avatar is decorative. */
  label?: string;
}

export function Avatar({ name, size = sizes.touchTarget, label }: AvatarProps) {
  const styles = useStyles();
  const initials = getInitials(name ?? '');
  return (
    <View
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.circle, { width: size, height: size }]}
    >
      {initials ? (
        <Text
          variant="section"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" size={size * 0.46} color="primary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
}));
