import {
  type FieldErrors,
  formatPhone,
  getFieldErrors,
  parsePhone,
  type Person,
  personSchema,
  type TrustedContact,
} from '@farelane/domain';

import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useUser } from '../../hooks/useUser';
import { saveTrustedContact } from '../../services/profileWrites';
import { SendButton } from '../data/SendButton';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Sheet } from '../ui/Sheet';
import { NameAndPhoneFields } from './NameAndPhoneFields';
import { personDraftSchema } from './personDraftSchema';

/** The slot to write, with the contact that it held when the sheet opened. */
export interface ContactTarget {
  id: string;
  savedContact?: TrustedContact;
}

export const getContactDraftKey = ({ id, savedContact }: ContactTarget): string =>
  `contact:${savedContact ? id : 'new'}`;

interface ContactSheetProps {
  target: ContactTarget;
  contacts: TrustedContact[];
  onClose: () => void;
}

/** Open while it is mounted. */
export function ContactSheet({ target, contacts, onClose }: ContactSheetProps) {
  const { id, savedContact } = target;
  const riderId = useUser().id;
  const save = useAction(saveTrustedContact);

  function validateContact(values: Person): FieldErrors {
    const phone = parsePhone(values.phone);
    const duplicate = contacts.find((contact) => contact.id !== id && contact.phone === phone);
    return {
      ...getFieldErrors(personSchema, values),
      ...(duplicate && { phone: `${duplicate.name} already has this number` }),
    };
  }

  const form = useDraftForm({
    draftKey: getContactDraftKey(target),
    draftSchema: personDraftSchema,
    initialValues: {
      name: savedContact?.name ?? '',
      phone: formatPhone(savedContact?.phone ?? ''),
    },
    validate: validateContact,
    onSubmit: async (values) => {
      const { isOk } = await save.run({ id, riderId, ...personSchema.parse(values) });
      if (isOk) onClose();
      return isOk;
    },
  });

  return (
    <Sheet
      isVisible
      title={savedContact ? 'Edit contact' : 'New contact'}
      onClose={onClose}
      footer={
        <SendButton label="Save contact" isLoading={save.isPending} onPress={form.submitForm} />
      }
    >
      <NameAndPhoneFields form={form} isOwnDetails={false} />
      <ErrorBanner message={save.errorMessage} />
    </Sheet>
  );
}
