import { randomUUID } from 'node:crypto';

import type { UserNotification } from '@farelane/domain';

import { writeDocument } from './database';

/** Stores an unread notification as the server would. */
export async function writeNotification(
  userId: string,
  overrides: Partial<UserNotification> = {},
): Promise<UserNotification> {
  const notification: UserNotification = {
    id: randomUUID(),
    userId,
    kind: 'tripUpdate',
    refId: randomUUID(),
    title: 'Your driver is on the way',
    body: 'Koramangala to Mysore Palace.',
    read: false,
    at: Date.now(),
    ...overrides,
  };
  await writeDocument(`notifications/${notification.id}`, notification);
  return notification;
}
