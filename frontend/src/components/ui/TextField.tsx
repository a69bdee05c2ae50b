import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { opacities, spacing, typography } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows "12/500". Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** Takes an equal share of a row. */
  isFlexible?: boolean;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  value,
  error,
  hint,
  icon,
  trailing,
  characterLimit,
  isFlexible,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError: Boolean(error) });
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  return (
    <Stack gap="xs" isFlexible={isFlexible}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[boxStyle, inputProps.editable === false && styles.disabled]}
      >
        {icon && <Icon name={icon} color="secondaryText" />}
        <View style={[styles.content, inputProps.multiline && styles.multilineContent]}>
          <Text variant="caption" color="secondaryText" aria-hidden>
            {label}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error || hint}
            value={value}
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.primary}
            maxFontSizeMultiplier={2}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multilineInput]}
            {...inputProps}
          />
          {characterLimit !== undefined && (
            <Text
              variant="detail"
              color={value.length > characterLimit ? 'danger' : 'secondaryText'}
              align="right"
              isTabular
            >
              {value.length}/{characterLimit}
            </Text>
          )}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disabled: { opacity: opacities.pressed },
  content: { flex: 1, paddingVertical: 6 },
  multilineContent: { gap: spacing.xs, paddingVertical: spacing.md },
  // No lineHeight: iOS misaligns the text of a single-line input that sets one.
  input: {
    minHeight: typography.body.lineHeight,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 66, maxHeight: 160, textAlignVertical: 'top' },
  trailing: { minWidth: 44, marginRight: -spacing.md, alignItems: 'center' },
}));
