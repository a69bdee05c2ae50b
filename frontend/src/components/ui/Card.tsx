import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, type Spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { SurfaceContext } from './surfaceContext';
import { Touchable } from './Touchable';

interface CardProps {
  /** `flat` sits on the background; the others sit on a sheet or a white screen. */
  variant?: 'flat' | 'outlined' | 'inset' | 'tinted';
  gap?: Spacing;
  padding?: Spacing;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress?: () => void;
  /** Replaces the content as the accessible name of a pressable card. */
  label?: string;
}

export function Card({
  variant = 'flat',
  gap = 'md',
  padding = 'lg',
  style,
  children,
  onPress,
  label,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles[variant], { gap: spacing[gap], padding: spacing[padding] }, style];
  const isInnerPanel = variant === 'inset' || variant === 'tinted';
  return (
    <SurfaceContext value={isInnerPanel ? 'inset' : 'surface'}>
      {onPress ? (
        <Touchable label={label} onPress={() => onPress()} style={cardStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={cardStyle}>{children}</View>
      )}
    </SurfaceContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  flat: { borderRadius: radii.card, backgroundColor: colors.surface },
  outlined: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  inset: { borderRadius: radii.field, backgroundColor: colors.inset },
  tinted: { borderRadius: radii.field, backgroundColor: colors.primaryTint },
}));
