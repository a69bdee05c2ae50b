import type { UserNotification } from '@farelane/domain';
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  where,
  writeBatch,
} from 'firebase/firestore';

import type { FirebaseClient } from './firebase';

const BATCH_SIZE = 200;

async function fetchNotifications(
  { firestore }: FirebaseClient,
  userId: string,
  ...constraints: QueryConstraint[]
): Promise<UserNotification[]> {
  const notifications = collection(firestore, 'notifications');
  const snapshot = await getDocsFromServer(
    query(notifications, where('userId', '==', userId), ...constraints),
  );
  return snapshot.docs.map((document) => document.data() as UserNotification);
}

export async function fetchLatestNotification(
  client: FirebaseClient,
  userId: string,
  refId: string,
): Promise<UserNotification | undefined> {
  const constraints = [where('refId', '==', refId), orderBy('at', 'desc'), limit(1)];
  const [notification] = await fetchNotifications(client, userId, ...constraints);
  return notification;
}

function writeReadFlags({ firestore }: FirebaseClient, notifications: UserNotification[]) {
  const batch = writeBatch(firestore);
  notifications.forEach(({ id }) =>
    batch.update(doc(firestore, 'notifications', id), { read: true }),
  );
  return batch.commit();
}

/** Does not report failure: a refused write is rolled back, so the notification shows as unread again. */
export function markNotificationRead(client: FirebaseClient, notification: UserNotification): void {
  if (!notification.read) writeReadFlags(client, [notification]).catch(() => {});
}

export async function markAllNotificationsRead(
  client: FirebaseClient,
  userId: string,
): Promise<void> {
  const constraints = [where('read', '==', false), limit(BATCH_SIZE)];
  const notifications = await fetchNotifications(client, userId, ...constraints);
  await writeReadFlags(client, notifications);
  if (notifications.length === BATCH_SIZE) await markAllNotificationsRead(client, userId);
}
