import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { sizes, spacing, typography } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../services/haptics';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

const DIGIT_WIDTH_EM = 0.68;
const PLACEHOLDER = '0';

interface AmountInputProps {
  label: string;
  currencySymbol: string;
  /** The text as typed, without the currency symbol. */
  value: string;
  onChangeText: (text: string) => void;
  onDecrease: () => void;
  onIncrease: () => void;
  onBlur?: () => void;
  caption?: string | null;
  error?: string | null;
  isDisabled?: boolean;
}

export function AmountInput({
  label,
  currencySymbol,
  value,
  onChangeText,
  onDecrease,
  onIncrease,
  onBlur,
  caption,
  error,
  isDisabled = false,
}: AmountInputProps) {
  const { colors } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const shownText = value || PLACEHOLDER;
  const textWidthEm = (currencySymbol.length + shownText.length) * DIGIT_WIDTH_EM;
  const fontSize = Math.max(16, Math.min(typography.amount.fontSize, availableWidth / textWidthEm));
  const color = error ? colors.danger : colors.text;

  function renderStepButton(icon: 'remove' | 'add', action: string, onPress: () => void) {
    return (
      <IconButton
        icon={icon}
        label={`${action} ${label.toLowerCase()}`}
        size={sizes.control}
        isDisabled={isDisabled}
        onPress={() => {
          playSelectionHaptic();
          onPress();
        }}
      />
    );
  }

  return (
    <Stack gap="none">
      <Text variant="caption" color="secondaryText" align="center" aria-hidden>
        {label}
      </Text>
      <Row gap="xs">
        {renderStepButton('remove', 'Decrease', onDecrease)}
        <View
          style={styles.amount}
          onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
        >
          <Text variant="amount" allowFontScaling={false} aria-hidden style={{ fontSize, color }}>
            {currencySymbol}
          </Text>
          <View style={styles.inputContainer}>
            {/* An input has no intrinsic width; this invisible copy of its text supplies one. */}
            <Text
              variant="amount"
              allowFontScaling={false}
              numberOfLines={1}
              aria-hidden
              style={[styles.sizer, { fontSize }]}
            >
              {shownText}
            </Text>
            <TextInput
              aria-label={label}
              accessibilityHint={error || caption || undefined}
              value={value}
              onChangeText={onChangeText}
              onBlur={() => onBlur?.()}
              editable={!isDisabled}
              inputMode="decimal"
              returnKeyType="done"
              selectTextOnFocus
              allowFontScaling={false}
              placeholder={PLACEHOLDER}
              placeholderTextColor={colors.secondaryText}
              selectionColor={colors.primary}
              style={[StyleSheet.absoluteFill, styles.input, { fontSize, color }]}
            />
          </View>
        </View>
        {renderStepButton('add', 'Increase', onIncrease)}
      </Row>
      <FieldMessage error={error} hint={caption} align="center" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  inputContainer: { flexShrink: 1, minWidth: sizes.touchTarget },
  sizer: { opacity: 0, paddingRight: spacing.xs },
  input: {
    width: '100%',
    padding: 0,
    fontFamily: typography.amount.fontFamily,
    letterSpacing: typography.amount.letterSpacing,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
