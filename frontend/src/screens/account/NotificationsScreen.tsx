import type { Role } from '@farelane/domain';

import { PagedCardList } from '../../components/data/PagedCardList';
import { StackScreen } from '../../components/data/StackScreen';
import { EmptyIllustration } from '../../components/illustrations/EmptyIllustration';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { NotificationPermissionPrompt } from '../../components/notifications/NotificationPermissionPrompt';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { IconButton } from '../../components/ui/IconButton';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLiveData, usePagedLiveData } from '../../hooks/useLiveData';
import { useNotificationNavigation } from '../../hooks/useNotificationNavigation';
import { useUser } from '../../hooks/useUser';
import { markAllNotificationsRead } from '../../services/notifications';
import {
  getNotificationsSource,
  getUnreadNotificationsSource,
} from '../../services/sources/notificationSources';

const emptyDetailByRole: Record<Role, string> = {
  rider: 'Quotes and trip updates appear here.',
  operator: 'Bookings and trip updates appear here.',
};

export function NotificationsScreen() {
  const user = useUser();
  const isOffline = useIsOffline();
  const notifications = usePagedLiveData((maxCount) => getNotificationsSource(user.id, maxCount));
  const hasUnread = Boolean(useLiveData(getUnreadNotificationsSource(user.id)).data?.length);
  const markAllRead = useAction(markAllNotificationsRead);
  const { openNotification } = useNotificationNavigation();

  return (
    <StackScreen
      title="Notifications"
      isScrollable={false}
      trailing={
        hasUnread ? (
          <IconButton
            icon="checkmark-done-outline"
            label="Mark all as read"
            color="primary"
            isDisabled={isOffline || markAllRead.isPending}
            onPress={() => void markAllRead.run(user.id)}
          />
        ) : null
      }
    >
      <NotificationPermissionPrompt />
      <ErrorBanner message={markAllRead.errorMessage} />
      <PagedCardList
        list={notifications}
        getKey={({ id }) => id}
        renderCard={(notification) => (
          <NotificationCard notification={notification} onOpen={openNotification} />
        )}
        emptyState={
          <EmptyState
            illustration={<EmptyIllustration icon="notifications-outline" />}
            title="No notifications yet"
            detail={emptyDetailByRole[user.role]}
          />
        }
      />
    </StackScreen>
  );
}
