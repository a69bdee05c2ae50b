import type { TrustedContact } from '@farelane/domain';

import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { deleteTrustedContact } from '../../services/profileWrites';
import { clearDraft } from '../../store/draftStore';
import { SendSheet } from '../data/SendSheet';
import { getContactDraftKey } from './ContactSheet';

interface RemoveContactSheetProps {
  contact: TrustedContact;
  onClose: () => void;
}

/** Open while it is mounted. */
export function RemoveContactSheet({ contact, onClose }: RemoveContactSheetProps) {
  const isOffline = useIsOffline();
  const removal = useAction(deleteTrustedContact);

  async function removeContact(): Promise<void> {
    if (!(await removal.run(contact.id)).isOk) return;
    // The next contact in this slot must not inherit an unsaved edit.
    clearDraft(getContactDraftKey({ id: contact.id, savedContact: contact }));
    onClose();
  }

  return (
    <SendSheet
      isVisible
      title="Remove this contact?"
      message={`${contact.name} won’t be offered when you share a trip. Links you already sent keep working.`}
      confirmLabel="Remove contact"
      cancelLabel="Keep contact"
      isDestructive
      isLoading={removal.isPending && !isOffline}
      error={removal.errorMessage}
      onConfirm={removeContact}
      onClose={onClose}
    />
  );
}
