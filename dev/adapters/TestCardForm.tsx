import { useFormik } from 'formik';
import { useImperativeHandle } from 'react';

import type { CardFormProps } from '../../frontend/src/adapters/types';
import { Icon } from '../../frontend/src/components/ui/Icon';
import { Row } from '../../frontend/src/components/ui/Row';
import { Stack } from '../../frontend/src/components/ui/Stack';
import { TextField } from '../../frontend/src/components/ui/TextField';
import { tokenizeTestCard } from '../../test/fakes/testCards';
import {
  formatCardNumber,
  formatCvv,
  formatExpiry,
  validateCard,
  type CardDetails,
} from './cardDetails';

const EMPTY_CARD: CardDetails = { number: '', expiry: '', cvv: '', name: '' };

/** Stands in for a payment provider's card form: only a token leaves it. */
export function TestCardForm({ ref, isDisabled = false }: CardFormProps) {
  const form = useFormik({
    initialValues: EMPTY_CARD,
    validate: (card) => validateCard(card, Date.now()),
    onSubmit: async (card) => tokenizeTestCard(card.number),
  });

  // submitForm resolves to the result of onSubmit, or to undefined when validation fails.
  useImperativeHandle(ref, () => ({ tokenize: async () => (await form.submitForm()) ?? null }));

  function getFieldProps(name: keyof CardDetails, formatText = (text: string) => text) {
    return {
      value: form.values[name],
      error: form.touched[name] ? form.errors[name] : null,
      editable: !isDisabled,
      onChangeText: (text: string) => form.setFieldValue(name, formatText(text)),
      onBlur: () => form.setFieldTouched(name),
    };
  }

  return (
    <Stack>
      <TextField
        {...getFieldProps('number', formatCardNumber)}
        label="Card number"
        keyboardType="number-pad"
        trailing={<Icon name="card-outline" color="secondaryText" />}
      />
      <Row align="flex-start">
        <TextField
          {...getFieldProps('expiry', formatExpiry)}
          label="Expiry"
          placeholder="MM/YY"
          keyboardType="number-pad"
          isFlexible
        />
        <TextField
          {...getFieldProps('cvv', formatCvv)}
          label="CVV"
          keyboardType="number-pad"
          secureTextEntry
          isFlexible
        />
      </Row>
      <TextField
        {...getFieldProps('name')}
        label="Name on card"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </Stack>
  );
}
