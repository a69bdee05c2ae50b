import { type Car, type CarType, carTypeLabels, carTypes } from '@farelane/domain';
import type { FormikProps } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Chip } from '../ui/Chip';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Row';

interface CarFieldsProps<Values> {
  form: Pick<FormikProps<Values>, 'values' | 'getFieldMeta' | 'getFieldHelpers'>;
  /** Smaller types are not offered. */
  minimumCarType?: CarType;
  onFocus?: () => void;
}

export function CarFields<Values extends Car>({
  form,
  minimumCarType = 'hatchback',
  onFocus,
}: CarFieldsProps<Values>) {
  const plateRef = useRef<TextInput>(null);
  return (
    <>
      <Row gap="sm" canWrap role="radiogroup" aria-label="Car type">
        {carTypes.slice(carTypes.indexOf(minimumCarType)).map((carType) => (
          <Chip
            key={carType}
            label={carTypeLabels[carType]}
            isSelected={carType === form.values.carType}
            isFlexible
            onPress={() => void form.getFieldHelpers('carType').setValue(carType)}
          />
        ))}
      </Row>
      <FieldMessage error={form.getFieldMeta('carType').error} />
      <FormTextField
        form={form}
        name="carModel"
        label="Car model"
        placeholder="Make and model"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => plateRef.current?.focus()}
        onFocus={onFocus}
      />
      <FormTextField
        ref={plateRef}
        form={form}
        name="plate"
        label="Number plate"
        placeholder="As on the car"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onFocus={onFocus}
      />
    </>
  );
}
