import * as logger from 'firebase-functions/logger';

import { getErrorStack } from '../getErrorStack';

/** Logs the failure of work that a later run of `processDeadlines` retries. */
export function logFailure(operation: string, error: unknown, documentId?: string): void {
  logger.error('Deferred work failed', {
    operation,
    documentId,
    stack: getErrorStack(error),
  });
}
