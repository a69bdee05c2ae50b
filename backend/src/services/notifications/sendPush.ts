import { SECOND_MS, type UserNotification } from '@farelane/domain';
import * as logger from 'firebase-functions/logger';

import { callWithTimeout } from '../callWithTimeout';
import type { ServiceContext } from '../context';

/** Short, because a command replies only after its pushes. */
export const PUSH_TIMEOUT_MS = 2 * SECOND_MS;

type PushMessage = Pick<UserNotification, 'userId' | 'title' | 'body' | 'refId'>;

/** Never rejects: the event that a push announces has already been committed. */
export async function sendPush(
  { gateways: { push } }: ServiceContext,
  messages: PushMessage[],
): Promise<void> {
  if (!push) return;
  const results = await Promise.allSettled(
    messages.map(({ userId, title, body, refId }) =>
      callWithTimeout(() => push.send(userId, title, body, refId), PUSH_TIMEOUT_MS),
    ),
  );
  const failureCount = results.filter((result) => result.status === 'rejected').length;
  if (failureCount > 0) logger.warn('Push delivery failed', { failureCount });
}
