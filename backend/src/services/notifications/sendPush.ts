import type { UserNotification } from '@farelane/domain';
import * as logger from 'firebase-functions/logger';

import type { ServiceContext } from '../context';

export type PushMessage = Pick<UserNotification, 'userId' | 'title' | 'body' | 'refId'>;

/** Never rejects: the event that a push announces has already been committed. */
export async function sendPush(
  { gateways: { push } }: ServiceContext,
  messages: PushMessage[],
): Promise<void> {
  if (!push) return;
  const results = await Promise.allSettled(
    messages.map(async ({ userId, title, body, refId }) => push.send(userId, title, body, refId)),
  );
  const failureCount = results.filter((result) => result.status === 'rejected').length;
  if (failureCount > 0) logger.warn('Push delivery failed', { failureCount });
}
