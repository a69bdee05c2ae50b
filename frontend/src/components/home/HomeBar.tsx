import { type EpochMs, formatInRegion, getFirstName, MINUTE_MS } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import type { CurrentLocation } from '../../hooks/useCurrentLocation';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServerNow } from '../../hooks/useServerTime';
import { useUser } from '../../hooks/useUser';
import { NotificationBell } from '../notifications/NotificationBell';
import { formatPlaceName } from '../places/placeText';
import { Avatar } from '../ui/Avatar';
import { FloatingBar } from '../ui/FloatingBar';
import { Touchable } from '../ui/Touchable';

function getGreeting(now: EpochMs): string {
  const hour = Number(formatInRegion(now, 'H'));
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

function describeLocation({ place, isDenied, isLocating }: CurrentLocation): string | null {
  if (place) return formatPlaceName(place);
  if (isDenied) return 'Location is off';
  return isLocating ? 'Finding your location…' : null;
}

export function HomeBar({ location }: { location: CurrentLocation }) {
  const navigation = useNavigation();
  const { name } = useUser();
  const now = useServerNow(MINUTE_MS);
  const isCompact = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  const greeting = isCompact || isLargeText ? 'Hi' : getGreeting(now);
  return (
    <FloatingBar
      leading={
        <Touchable onPress={() => navigation.navigate('Profile')}>
          <Avatar name={name} label="Profile" />
        </Touchable>
      }
      title={`${greeting}, ${getFirstName(name)}`}
      subtitle={describeLocation(location)}
      trailing={<NotificationBell />}
    />
  );
}
