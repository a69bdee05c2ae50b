import { CommandError, errorCodeByReason } from '@farelane/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { getErrorStack } from '../services/getErrorStack';

const isContentionError = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED;

/** Logs only the operation and the reason of a refusal, since inputs hold codes and phone numbers. */
export function toHttpsError(error: unknown, operation: string): HttpsError {
  const refusal = isContentionError(error)
    ? new CommandError('contention', `${operation} conflicted with a concurrent transaction`)
    : error;
  if (refusal instanceof CommandError) {
    logger.info('Call refused', { operation, reason: refusal.reason });
    return new HttpsError(errorCodeByReason[refusal.reason], refusal.message, refusal.details);
  }
  logger.error('Call failed', {
    operation,
    stack: getErrorStack(error),
  });
  return new HttpsError('internal', `${operation} failed`, { reason: 'unexpected' });
}
