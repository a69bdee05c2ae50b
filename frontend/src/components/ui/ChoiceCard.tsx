import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { radii, sizes, spacing, type Spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../services/haptics';
import { SurfaceContext, useControlFill } from './surfaceContext';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  padding?: Spacing;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One option of a radio group with free content, such as a car type or a role. */
export function ChoiceCard({
  label,
  isSelected,
  onPress,
  isDisabled,
  padding = 'md',
  style,
  children,
}: ChoiceCardProps) {
  const styles = useStyles();
  const fill = useControlFill();
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[
        styles.card,
        { padding: spacing[padding], backgroundColor: fill },
        isSelected && styles.selected,
        style,
      ]}
    >
      <SurfaceContext value="inset">{children}</SurfaceContext>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: sizes.control,
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: sizes.focusBorder,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
