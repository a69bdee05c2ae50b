import * as Notifications from 'expo-notifications';

import { toPermissionStatus } from './toPermissionStatus';
import type { NotificationsAdapter } from './types';

export const deviceNotifications: NotificationsAdapter = {
  async getPermission() {
    const status = toPermissionStatus(await Notifications.getPermissionsAsync());
    // Android 13 reports `denied` before the first prompt too, and can still show one.
    return status === 'denied' ? 'undetermined' : status;
  },

  async requestPermission() {
    // Android 13 shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Quotes and trips',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse) {
      // Otherwise the next subscriber would receive the same tap.
      Notifications.clearLastNotificationResponse();
      const refId = response.notification.request.content.data?.refId;
      if (typeof refId === 'string') {
        onTap(refId);
      }
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
