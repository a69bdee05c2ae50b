import * as z from 'zod';

import { type FieldErrors, toFieldErrors } from './fields';

/** The closed set of refusals, each with the callable status that carries it. */
export const errorCodeByReason = {
  invalidInput: 'invalid-argument',
  unknownCommand: 'invalid-argument',
  signedOut: 'unauthenticated',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  contention: 'aborted',
  unexpected: 'internal',

  resendTooSoon: 'resource-exhausted',
  tooManyCodeRequests: 'resource-exhausted',
  phoneCountryUnsupported: 'failed-precondition',
  codeDeliveryFailed: 'unavailable',
  signInCodeIncorrect: 'permission-denied',
  signInCodeExpired: 'failed-precondition',
  signInTriesExhausted: 'resource-exhausted',

  profileRequired: 'permission-denied',
  roleAlreadySet: 'already-exists',
  accountDeleted: 'permission-denied',
  operatorNotApproved: 'permission-denied',
  deletionBlockedByTrip: 'failed-precondition',
  deletionBlockedByPayment: 'failed-precondition',

  noRoadConnection: 'failed-precondition',
  tooManyOpenRequests: 'resource-exhausted',
  requestNotOpen: 'failed-precondition',
  requestStillActive: 'failed-precondition',
  requestHasTrip: 'failed-precondition',
  outsideServiceArea: 'permission-denied',
  tooManyQuotes: 'resource-exhausted',
  quoteChanged: 'failed-precondition',
  quoteUnavailable: 'failed-precondition',

  paymentsUnavailable: 'failed-precondition',
  paymentWindowClosed: 'failed-precondition',
  paymentDeclined: 'failed-precondition',
  paymentTimedOut: 'unavailable',
  refundChanged: 'failed-precondition',
  refundExceedsCharge: 'failed-precondition',

  tripStatusChanged: 'failed-precondition',
  cancellationNotAllowed: 'failed-precondition',
  riderAbsenceUnproven: 'failed-precondition',
  deviceTracksAnotherTrip: 'failed-precondition',
  pickupCodeIncorrect: 'permission-denied',
  pickupCodeLocked: 'resource-exhausted',
  pickupCodeReplacementRequired: 'resource-exhausted',
  ratingWindowClosed: 'failed-precondition',
  alreadyRated: 'already-exists',
  reportAlreadyOpen: 'already-exists',
} as const;

export type ErrorReason = keyof typeof errorCodeByReason;

const errorReasonSchema = z.custom<ErrorReason>(
  (value) => typeof value === 'string' && Object.keys(errorCodeByReason).includes(value),
);

/** The `details` of a callable error. */
export const errorDetailsSchema = z.object({
  reason: errorReasonSchema,
  fieldErrors: z.record(z.string(), z.string()).optional(),
  triesLeft: z.number().optional(),
  /** When a lock or rate limit ends. */
  retryAt: z.number().optional(),
  /** The current refund, with `refundChanged`. */
  refundAmount: z.number().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** A deliberate refusal. `message` is technical; the phone chooses its own words by `reason`. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
  readonly reason: ErrorReason;
  readonly details: ErrorDetails;

  constructor(reason: ErrorReason, message: string, details: Omit<ErrorDetails, 'reason'> = {}) {
    super(message);
    this.reason = reason;
    this.details = { reason, ...details };
  }
}

function createInvalidInputError(fieldErrors: FieldErrors): CommandError {
  const paths = Object.keys(fieldErrors).map((path) => path || '(root)');
  return new CommandError('invalidInput', `Invalid input fields: ${paths.join(', ')}`, {
    fieldErrors,
  });
}

export function assertNoFieldErrors(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) throw createInvalidInputError(fieldErrors);
}

/** Returns the parsed input, or throws `invalidInput` with a message for each field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createInvalidInputError(toFieldErrors(result.error));
  return result.data;
}
