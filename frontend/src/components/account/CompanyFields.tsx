import type { FormikProps } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormTextField } from '../ui/FormTextField';
import type { BusinessValues } from './businessValues';

interface CompanyFieldsProps<Values> {
  form: Pick<FormikProps<Values>, 'values' | 'getFieldMeta' | 'getFieldHelpers'>;
}

export function CompanyFields<Values extends BusinessValues>({ form }: CompanyFieldsProps<Values>) {
  const licenceInput = useRef<TextInput>(null);
  return (
    <>
      <FormTextField
        form={form}
        name="companyName"
        label="Company name"
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => licenceInput.current?.focus()}
      />
      <FormTextField
        ref={licenceInput}
        form={form}
        name="licenceNo"
        label="Licence number"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
