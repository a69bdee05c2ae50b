import { formatPhone, limits } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { useLiveData } from '../../hooks/useLiveData';
import { useUser } from '../../hooks/useUser';
import { getTrustedContactsSource } from '../../services/sources/contactSources';

import { composeTextMessage } from '../ui/links';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface ContactShareListProps {
  message: string;
  /** Closes the sheet around the list before another screen opens. */
  onLeave: () => void;
}

/** One tap opens a text message to a trusted contact. */
export function ContactShareList({ message, onLeave }: ContactShareListProps) {
  const navigation = useNavigation();
  const { data: contacts = [] } = useLiveData(getTrustedContactsSource(useUser().id));

  function openTrustedContacts() {
    onLeave();
    navigation.navigate('TrustedContacts');
  }

  return (
    <ListGroup variant="plain" title="Send the live link">
      {contacts.map(({ id, name, phone }) => (
        <ListRow
          key={id}
          icon="chatbubble-outline"
          tone="primary"
          title={`Text ${name}`}
          detail={formatPhone(phone)}
          onPress={() => void composeTextMessage(phone, message)}
        />
      ))}
      {contacts.length < limits.maxTrustedContacts && (
        <ListRow
          icon="person-add-outline"
          title="Add a trusted contact"
          detail="Then sharing takes one tap"
          onPress={openTrustedContacts}
        />
      )}
    </ListGroup>
  );
}
