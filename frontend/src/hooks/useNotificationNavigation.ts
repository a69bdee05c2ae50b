import { subjectByNotificationKind, type UserNotification } from '@farelane/domain';
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useMemo } from 'react';

import {
  getSubjectRoute,
  matchesSubjectRoute,
  type SubjectRoute,
} from '../navigation/subjectRoutes';
import { fetchLatestNotification, markNotificationRead } from '../services/notifications';
import { useBackend } from './useBackend';
import { useUser } from './useUser';

/** Works outside any screen too. The returned functions keep their identity between renders. */
export function useNotificationNavigation() {
  const navigation = use(NavigationContainerRefContext);
  const { client } = useBackend();
  const { id: userId, role } = useUser();

  return useMemo(() => {
    const getRoute = ({ kind, refId }: UserNotification) =>
      getSubjectRoute(role, subjectByNotificationKind[kind], refId);
    const isRouteFocused = (route: SubjectRoute) =>
      matchesSubjectRoute(navigation?.getCurrentRoute(), route);

    // `navigate` would reuse a focused screen of the same name, with another trip's state.
    function openRoute(route: SubjectRoute): void {
      if (!isRouteFocused(route)) navigation?.dispatch(StackActions.push(route.name, route.params));
    }

    function openNotification(notification: UserNotification): void {
      markNotificationRead(client, notification);
      openRoute(getRoute(notification));
    }

    /** A push carries only `refId`. The push of a new request is the one without a notification. */
    async function openPush(refId: string): Promise<void> {
      try {
        const notification = await fetchLatestNotification(client, userId, refId);
        if (notification) openNotification(notification);
        else openRoute(getSubjectRoute(role, 'request', refId));
      } catch {
        openRoute({ name: 'Notifications', params: {} });
      }
    }

    return {
      isSubjectFocused: (notification: UserNotification) => isRouteFocused(getRoute(notification)),
      openNotification,
      openPush,
    };
  }, [client, navigation, role, userId]);
}
