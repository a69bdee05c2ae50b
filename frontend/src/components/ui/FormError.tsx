import { FieldMessage } from './FieldMessage';

interface FormErrorProps {
  form: { submitCount: number; isValid: boolean };
  /** Why the server refused the form. */
  message: string | undefined;
}

/** Sits above the pinned button of a long form, whose invalid fields can be out of view. */
export function FormError({ form, message }: FormErrorProps) {
  const hasFieldErrors = form.submitCount > 0 && !form.isValid;
  return (
    <FieldMessage error={hasFieldErrors ? 'Check the marked fields.' : message} align="center" />
  );
}
