import { formatPhone } from '@farelane/domain';

import { useLiveData } from '../../hooks/useLiveData';
import { getAnyUserSource } from '../../services/sources/adminSources';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { callPhone } from '../ui/links';
import { ListRow } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';

interface PersonRowProps {
  name: string;
  phone?: string | null;
  /** Their part in the trip or company, such as "Rider". */
  caption: string;
}

export function PersonRow({ name, phone, caption }: PersonRowProps) {
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name || 'Deleted account'}
      detail={phone ? `${caption}\n${formatPhone(phone)}` : caption}
      trailing={
        phone ? (
          <IconButton
            icon="call-outline"
            label={`Call ${name}`}
            color="primary"
            onPress={() => void callPhone(phone)}
          />
        ) : null
      }
    />
  );
}

/** A `PersonRow` with the account's current name and phone number. */
export function UserRow({ userId, caption }: { userId: string; caption: string }) {
  const { data: user } = useLiveData(getAnyUserSource(userId));
  if (user === undefined) {
    return (
      <ListRow
        leading={<Avatar name={null} />}
        title={caption}
        titleContent={<Skeleton width="60%" />}
        detail={caption}
      />
    );
  }
  return <PersonRow name={user?.name ?? ''} phone={user?.phone} caption={caption} />;
}
