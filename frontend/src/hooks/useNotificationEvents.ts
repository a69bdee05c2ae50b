import { type EpochMs, MINUTE_MS } from '@farelane/domain';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../adapters/AdaptersContext';
import { sendCommand } from '../services/callables';
import { markNotificationRead } from '../services/notifications';
import { getUnreadNotificationsSource } from '../services/sources/notificationSources';
import { getServerNow } from '../store/clockStore';
import { showToast } from '../store/toastStore';
import { useBackend } from './useBackend';
import { useLiveData } from './useLiveData';
import { useNotificationNavigation } from './useNotificationNavigation';
import { usePermission } from './usePermission';
import { useServerQuery } from './useServerQuery';
import { useUser } from './useUser';

/** A notification that a reconnect delivers later than this gets no toast. */
const MAX_TOAST_AGE_MS = MINUTE_MS;

function useNotificationToasts(): void {
  const { client } = useBackend();
  const { data: unread } = useLiveData(getUnreadNotificationsSource(useUser().id));
  const { isSubjectFocused, openNotification } = useNotificationNavigation();
  // Null until the first snapshot, whose notifications all predate this session.
  const latestSeenAt = useRef<EpochMs | null>(null);

  useEffect(() => {
    if (!unread) return;
    const previousSeenAt = latestSeenAt.current;
    latestSeenAt.current = Math.max(previousSeenAt ?? 0, unread[0]?.at ?? 0);
    if (previousSeenAt === null || AppState.currentState === 'background') return;

    const cutoffAt = Math.max(previousSeenAt, getServerNow() - MAX_TOAST_AGE_MS);
    for (const notification of unread.filter(({ at }) => at > cutoffAt).reverse()) {
      if (isSubjectFocused(notification)) {
        markNotificationRead(client, notification);
      } else {
        const { title, body } = notification;
        showToast({ title, detail: body, onPress: () => openNotification(notification) });
      }
    }
  }, [client, isSubjectFocused, openNotification, unread]);
}

function usePush(): void {
  const { notifications } = useAdapters();
  const { openPush } = useNotificationNavigation();
  const isGranted = usePermission('notifications').status === 'granted';

  // The command is idempotent. As a query it runs once, and again after a lost connection.
  useServerQuery({
    queryKey: ['registerPush'],
    fetchData: isGranted ? (client) => sendCommand(client, 'registerPush', {}) : null,
    staleTime: Infinity,
  });

  useEffect(
    () => notifications.subscribeToTaps((refId) => void openPush(refId)),
    [notifications, openPush],
  );
}

/** Call it once, in the component that renders the role's navigator. */
export function useNotificationEvents(): void {
  useNotificationToasts();
  usePush();
}
