import {
  CommandError,
  type ErrorDetails,
  errorDetailsSchema,
  type ErrorReason,
} from '@farelane/domain';
import { FirebaseError } from 'firebase/app';

export type FailureReason = ErrorReason | 'unreachable';

/** Why a call, write or listener failed, in the closed set that the screens can word. */
export interface Failure extends Omit<ErrorDetails, 'reason'> {
  reason: FailureReason;
}

const reasonByFirebaseCode: Record<string, FailureReason> = {
  // The SDK reports a failed fetch as `internal`; the server's own errors always have details.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unauthenticated': 'signedOut',
  'auth/network-request-failed': 'unreachable',
  unavailable: 'unreachable',
  'permission-denied': 'forbidden',
};

export function toFailure(error: unknown): Failure {
  if (error instanceof CommandError) return error.details;
  if (!(error instanceof FirebaseError)) return { reason: 'unexpected' };
  const details = errorDetailsSchema.safeParse('details' in error ? error.details : undefined);
  return details.success
    ? details.data
    : { reason: reasonByFirebaseCode[error.code] ?? 'unexpected' };
}

/** For a wait on the server that the phone gives up. */
export const createUnreachableError = (message: string): Error =>
  new FirebaseError('unavailable', message);
