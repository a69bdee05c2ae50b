import { formatPhone, getTrustedContactId, limits, type TrustedContact } from '@farelane/domain';
import { useState } from 'react';

import { ContactSheet, type ContactTarget } from '../../components/account/ContactSheet';
import { RemoveContactSheet } from '../../components/account/RemoveContactSheet';
import { LoadingState } from '../../components/data/LoadingState';
import { StackScreen } from '../../components/data/StackScreen';
import { EmptyIllustration } from '../../components/illustrations/EmptyIllustration';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useLiveData } from '../../hooks/useLiveData';
import { useUser } from '../../hooks/useUser';
import { getTrustedContactsSource } from '../../services/sources/contactSources';

const PURPOSE = 'Send them your live trip with one tap. They don’t need the app.';

function findFreeContactId(riderId: string, contacts: TrustedContact[]): string | undefined {
  return Array.from({ length: limits.maxTrustedContacts }, (_, slot) =>
    getTrustedContactId(riderId, slot),
  ).find((id) => !contacts.some((contact) => contact.id === id));
}

export function TrustedContactsScreen() {
  const riderId = useUser().id;
  const loadable = useLiveData(getTrustedContactsSource(riderId));
  const [editTarget, setEditTarget] = useState<ContactTarget | null>(null);
  const [contactToRemove, setContactToRemove] = useState<TrustedContact | null>(null);

  const contacts = loadable.data;
  if (!contacts) {
    return (
      <StackScreen title="Trusted contacts">
        <LoadingState loadable={loadable} />
      </StackScreen>
    );
  }

  const freeId = findFreeContactId(riderId, contacts);
  return (
    <StackScreen
      title="Trusted contacts"
      footer={
        freeId && (
          <Button label="Add contact" icon="add" onPress={() => setEditTarget({ id: freeId })} />
        )
      }
    >
      {contacts.length === 0 ? (
        <EmptyState
          illustration={<EmptyIllustration icon="people-outline" />}
          title="No trusted contacts yet"
          detail={PURPOSE}
        />
      ) : (
        <ListGroup
          title={`${contacts.length} of ${limits.maxTrustedContacts} contacts`}
          footnote={freeId ? PURPOSE : 'Your list is full. Remove a contact to add another.'}
        >
          {contacts.map((contact) => (
            <ListRow
              key={contact.id}
              leading={<Avatar name={contact.name} />}
              title={contact.name}
              detail={formatPhone(contact.phone)}
              onPress={() => setEditTarget({ id: contact.id, savedContact: contact })}
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={`Remove ${contact.name}`}
                  variant="plain"
                  color="secondaryText"
                  onPress={() => setContactToRemove(contact)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {editTarget && (
        <ContactSheet target={editTarget} contacts={contacts} onClose={() => setEditTarget(null)} />
      )}
      {contactToRemove && (
        <RemoveContactSheet contact={contactToRemove} onClose={() => setContactToRemove(null)} />
      )}
    </StackScreen>
  );
}
