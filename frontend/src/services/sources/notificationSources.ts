import type { UserNotification } from '@farelane/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import { createListSource } from './source';

/** The bell shows any count from this one up as "9+". */
export const MAX_UNREAD_COUNT = 10;

/** Newest first. */
export const getNotificationsSource = (userId: string, maxCount: number) =>
  createListSource<UserNotification>({
    key: `notifications:${userId}:${maxCount}`,
    path: 'notifications',
    constraints: [where('userId', '==', userId), orderBy('at', 'desc'), limit(maxCount)],
  });

/** Newest first. */
export const getUnreadNotificationsSource = (userId: string) =>
  createListSource<UserNotification>({
    key: `unreadNotifications:${userId}`,
    path: 'notifications',
    constraints: [
      where('userId', '==', userId),
      where('read', '==', false),
      orderBy('at', 'desc'),
      limit(MAX_UNREAD_COUNT),
    ],
  });
