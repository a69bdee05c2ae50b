import type { FormikProps } from 'formik';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values> extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** The result of `useFormik`. */
  form: Pick<FormikProps<Values>, 'values' | 'getFieldMeta' | 'getFieldHelpers'>;
  name: keyof Values & string;
}

/** Shows the field's error after its first blur or a submit, and from then on as it changes. */
export function FormTextField<Values>({
  form,
  name,
  error,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const meta = form.getFieldMeta<string>(name);
  const helpers = form.getFieldHelpers<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={meta.value}
      error={(meta.touched && meta.error) || error}
      onChangeText={(text) => void helpers.setValue(text)}
      onBlur={(event) => {
        void helpers.setTouched(true);
        onBlur?.(event);
      }}
    />
  );
}
