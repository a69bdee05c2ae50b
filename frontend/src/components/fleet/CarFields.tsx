import { type Car, type CarType, carTypeLabels, carTypes } from '@farelane/domain';
import type { FormikProps } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { ChipGroup } from '../ui/ChipGroup';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';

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
      <ChipGroup
        label="Car type"
        options={carTypes
          .slice(carTypes.indexOf(minimumCarType))
          .map((value) => ({ value, label: carTypeLabels[value] }))}
        value={form.values.carType}
        onChange={(carType) => void form.getFieldHelpers('carType').setValue(carType)}
        canWrap
      />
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
