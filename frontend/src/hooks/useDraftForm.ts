import type { FieldErrors } from '@farelane/domain';
import { type FormikErrors, type FormikHelpers, type FormikValues, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import type { z } from 'zod';

import { clearDraft, readDraft, saveDraft } from '../store/draftStore';

interface DraftFormOptions<Values> {
  /** Read once, when the form mounts. */
  draftKey: string;
  /** The shape of the typed values, valid or not. A stored draft of another shape is ignored. */
  draftSchema: z.ZodType<Values>;
  initialValues: Values;
  validate: (values: Values) => FieldErrors;
  /** Resolves to true when the values were saved, which discards the draft. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => Promise<boolean>;
}

/** A formik form whose typed values survive leaving the screen and restarting the app. */
export function useDraftForm<Values extends FormikValues>({
  draftKey,
  draftSchema,
  initialValues,
  validate,
  onSubmit,
}: DraftFormOptions<Values>) {
  const [restoredValues] = useState(() => readDraft(draftKey, draftSchema) ?? initialValues);
  const form = useFormik<Values>({
    initialValues: restoredValues,
    validate: (values) => validate(values) as FormikErrors<Values>,
    onSubmit: async (values, helpers) => {
      if (await onSubmit(values, helpers)) clearDraft(draftKey);
    },
  });

  const { values, dirty: isEdited } = form;
  const [hasBeenEdited, setHasBeenEdited] = useState(false);
  if (isEdited && !hasBeenEdited) setHasBeenEdited(true);
  useEffect(() => {
    if (hasBeenEdited) saveDraft(draftKey, values);
  }, [draftKey, hasBeenEdited, values]);

  return form;
}
