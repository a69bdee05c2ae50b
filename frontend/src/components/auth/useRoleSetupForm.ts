import {
  type CommandInput,
  type FieldErrors,
  formatPhone,
  getFieldErrors,
  operatorDetailsSchema,
  personalDetailsSchema,
} from '@farelane/domain';
import { z } from 'zod';

import { useCommand } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSignInStore } from '../../store/signInStore';
import {
  businessValuesSchema,
  emptyBusinessValues,
  toBusinessValues,
} from '../account/businessValues';

const draftSchema = businessValuesSchema.extend({
  role: z.enum(['rider', 'operator']),
  name: z.string(),
  phone: z.string(),
});
type RoleSetupValues = z.infer<typeof draftSchema>;

function validateValues({ role, name, phone, ...business }: RoleSetupValues): FieldErrors {
  return {
    ...getFieldErrors(personalDetailsSchema, { name, phone }),
    ...(role === 'operator' && getFieldErrors(operatorDetailsSchema, business)),
  };
}

function toProfileInput(values: RoleSetupValues): CommandInput<'createProfile'> {
  const { role, name, phone } = values;
  if (role === 'rider') return { role, name, phone };
  return { role, name, phone, operator: operatorDetailsSchema.parse(toBusinessValues(values)) };
}

/** The command nests the operator's fields, and the form does not. */
const toFormErrors = (fieldErrors: FieldErrors = {}): FieldErrors =>
  Object.fromEntries(
    Object.entries(fieldErrors).map(([path, message]) => [path.replace('operator.', ''), message]),
  );

export function useRoleSetupForm() {
  const identifier = useSignInStore((state) => state.challenge?.identifier);
  const createProfile = useCommand('createProfile');
  const form = useDraftForm<RoleSetupValues>({
    draftKey: 'roleSetup',
    draftSchema,
    initialValues: {
      ...emptyBusinessValues,
      role: 'rider',
      name: '',
      phone: identifier?.channel === 'phone' ? formatPhone(identifier.value) : '',
    },
    validate: validateValues,
    onSubmit: async (values, { setErrors }) => {
      const result = await createProfile.run(toProfileInput(values));
      if (!result.isOk) setErrors(toFormErrors(result.failure.fieldErrors));
      return result.isOk;
    },
  });
  return { form, isSaving: createProfile.isPending, errorMessage: createProfile.errorMessage };
}
