import { normalizeDigits } from '@farelane/domain';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { opacities } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { FieldMessage } from './FieldMessage';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useFieldBoxStyle } from './useFieldBoxStyle';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  onChange: (code: string) => void;
  /** Called when an edit fills the last box. */
  onComplete?: (code: string) => void;
  error?: string | null;
  hint?: string;
  autoFocus?: boolean;
  isDisabled?: boolean;
  ref?: Ref<TextInput>;
}

/** Boxes drawn under one invisible input, so that paste and one-time-code autofill work. */
export function CodeInput({
  label,
  length,
  value,
  onChange,
  onComplete,
  error,
  hint,
  autoFocus,
  isDisabled = false,
  ref,
}: CodeInputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? Math.min(value.length, length - 1) : null;

  // No maxLength on the input: it would truncate "048 213" before the space is removed.
  function changeCode(text: string) {
    const code = normalizeDigits(text).replace(/\D/g, '').slice(0, length);
    if (code === value) return;
    onChange(code);
    if (code.length === length) onComplete?.(code);
  }

  return (
    <Stack gap="sm">
      <View style={isDisabled && styles.disabled}>
        <Row gap={length > 4 ? 'sm' : 'md'} aria-hidden>
          {Array.from({ length }, (_, index) => (
            <CodeBox
              key={index}
              digit={value[index]}
              isFocused={index === activeIndex}
              hasError={Boolean(error)}
            />
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          editable={!isDisabled}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

function CodeBox({ digit, ...state }: { digit?: string; isFocused: boolean; hasError: boolean }) {
  return (
    <View style={[useFieldBoxStyle(state), styles.box]}>
      <Text variant="hero" isTabular maxFontSizeMultiplier={1}>
        {digit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 64, paddingHorizontal: 0, justifyContent: 'center' },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { opacity: 0.02, fontSize: 16 },
  disabled: { opacity: opacities.disabled },
});
