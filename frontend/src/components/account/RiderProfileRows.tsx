import { limits } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function RiderProfileRows() {
  const navigation = useNavigation();
  return (
    <ListGroup title="Your trips">
      <ListRow
        icon="people-outline"
        tone="primary"
        title="Trusted contacts"
        detail={`Up to ${limits.maxTrustedContacts} people to share trips with`}
        onPress={() => navigation.navigate('TrustedContacts')}
      />
      <ListRow
        icon="bookmark-outline"
        tone="primary"
        title="Saved places"
        detail="Home, work and others"
        onPress={() => navigation.navigate('SavedPlaces')}
      />
      <ListRow
        icon="time-outline"
        tone="primary"
        title="History"
        detail="Past trips and receipts"
        onPress={() => navigation.navigate('History')}
      />
    </ListGroup>
  );
}
