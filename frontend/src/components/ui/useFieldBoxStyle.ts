import type { ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useControlFill } from './surfaceContext';

/** The rounded box that text fields, pressable fields and code boxes share. */
export function useFieldBoxStyle(state: { isFocused?: boolean; hasError: boolean }): ViewStyle {
  const { colors } = useTheme();
  const fill = useControlFill();
  const focusColor = state.isFocused ? colors.primary : colors.transparent;
  return {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - sizes.focusBorder,
    borderRadius: radii.field,
    borderWidth: sizes.focusBorder,
    borderColor: state.hasError ? colors.danger : focusColor,
    backgroundColor: state.isFocused || state.hasError ? colors.surface : fill,
  };
}
