import { useNavigation } from '@react-navigation/native';

import { useLiveData } from '../../hooks/useLiveData';
import { useUser } from '../../hooks/useUser';
import {
  getUnreadNotificationsSource,
  MAX_UNREAD_COUNT,
} from '../../services/sources/notificationSources';
import { IconButton } from '../ui/IconButton';

function formatLabel(unreadCount: number): string {
  if (unreadCount === 0) return 'Notifications';
  return `Notifications, ${unreadCount}${unreadCount === MAX_UNREAD_COUNT ? ' or more' : ''} unread`;
}

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useLiveData(getUnreadNotificationsSource(useUser().id)).data?.length ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={formatLabel(unreadCount)}
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
