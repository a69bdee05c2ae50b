import type { Person } from '@farelane/domain';
import type { FormikProps } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormTextField } from '../ui/FormTextField';

interface NameAndPhoneFieldsProps<Values> {
  form: Pick<FormikProps<Values>, 'values' | 'getFieldMeta' | 'getFieldHelpers'>;
  /** Autofill offers the user's own details, so it is off for another person's. */
  isOwnDetails: boolean;
  phoneHint?: string;
}

export function NameAndPhoneFields<Values extends Person>({
  form,
  isOwnDetails,
  phoneHint,
}: NameAndPhoneFieldsProps<Values>) {
  const phoneInput = useRef<TextInput>(null);
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={isOwnDetails ? 'Full name' : 'Name'}
        autoCapitalize="words"
        autoComplete={isOwnDetails ? 'name' : 'off'}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneInput.current?.focus()}
      />
      <FormTextField
        ref={phoneInput}
        form={form}
        name="phone"
        label="Mobile number"
        hint={phoneHint}
        inputMode="tel"
        autoComplete={isOwnDetails ? 'tel' : 'off'}
        returnKeyType="done"
      />
    </>
  );
}
