import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldBoxStyle } from './useFieldBoxStyle';

interface PressableFieldProps {
  label: string;
  value: string | null;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string | null;
  /** Marks the box without a message, where one message serves several fields. */
  hasError?: boolean;
  /** Leaves the label to screen readers, where the icon and value explain the field. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  /** Takes an equal share of a row. */
  isFlexible?: boolean;
}

/** A field whose value comes from a picker or another screen. */
export function PressableField({
  label,
  value,
  onPress,
  placeholder = 'Choose',
  icon,
  trailing,
  error,
  hasError = Boolean(error),
  isLabelHidden,
  isDisabled,
  isFlexible,
}: PressableFieldProps) {
  const boxStyle = useFieldBoxStyle({ hasError });
  return (
    <Stack gap="xs" isFlexible={isFlexible}>
      <Touchable
        label={`${label}, ${value || placeholder}`}
        onPress={() => onPress()}
        isDisabled={isDisabled}
        style={[boxStyle, styles.box]}
      >
        {icon && <Icon name={icon} color="secondaryText" />}
        <Stack gap="none" isFlexible>
          {!isLabelHidden && (
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
          )}
          <Text
            variant={value ? 'bodyStrong' : 'body'}
            color={value ? 'text' : 'secondaryText'}
            numberOfLines={2}
          >
            {value || placeholder}
          </Text>
        </Stack>
        {trailing}
      </Touchable>
      <FieldMessage error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({ box: { gap: spacing.sm, paddingVertical: 6 } });
