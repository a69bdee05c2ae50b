import { formatAmount, formatCount, formatTime, limits } from '@farelane/domain';

import type { Failure, FailureReason } from '../services/failures';

const formatTriesLeft = ({ triesLeft }: Failure): string =>
  triesLeft === undefined
    ? 'Check it and try again.'
    : `${formatCount(triesLeft, 'try', 'tries')} left.`;

const formatRetryTime = ({ retryAt }: Failure): string =>
  retryAt === undefined ? 'Try again later.' : `Try again at ${formatTime(retryAt)}.`;

/** The user's words for every failure. Each says what to do next. */
const messageByReason: Record<FailureReason, string | ((failure: Failure) => string)> = {
  unreachable: 'We couldn’t reach Farelane. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Please try again.',
  contention: 'Something changed at the same moment. Please try again.',
  invalidInput: ({ fieldErrors = {} }) =>
    Object.values(fieldErrors)[0] ?? 'Check the details and try again.',
  unknownCommand: 'Update Farelane to do this.',
  signedOut: 'Your sign-in has ended. Sign in again.',
  forbidden: 'This isn’t available to your account. Go back and refresh.',
  notFound: 'This no longer exists. Go back to see what’s current.',

  resendTooSoon: 'We just sent you a code. Wait half a minute before asking for another.',
  tooManyCodeRequests: (failure) => `Too many codes were requested. ${formatRetryTime(failure)}`,
  phoneCountryUnsupported: 'We can’t text this number. Use your email address instead.',
  codeDeliveryFailed: 'We couldn’t send your code. Please try again.',
  signInCodeIncorrect: (failure) => `That code isn’t right. ${formatTriesLeft(failure)}`,
  signInCodeExpired: 'That code has expired. Ask for a new one.',
  signInTriesExhausted: 'Too many wrong tries. Ask for a new code.',

  profileRequired: 'Finish setting up your account first.',
  roleAlreadySet: 'This account is already set up. Reopen the app to continue.',
  accountDeleted: 'This account was deleted. Sign in again to start a new one.',
  operatorNotApproved: 'You can do this once your account is approved.',
  deletionBlockedByTrip: 'You have an unfinished trip. Finish or cancel it first.',
  deletionBlockedByPayment:
    'A payment or refund is still being settled. Try again once it is done.',

  noRoadConnection: 'No road connects these two places. Choose another pickup or drop-off.',
  tooManyOpenRequests: `You have ${formatCount(limits.maxOpenRequests, 'open request')}. Cancel one to post another.`,
  requestNotOpen: 'This request is no longer open.',
  requestStillActive: 'This request is still active. Cancel it first.',
  requestHasTrip: 'This request became a trip, so it stays in your history.',
  outsideServiceArea:
    'This pickup is outside your service area. You can change the area in Profile.',
  tooManyQuotes: 'This request has all the quotes it can take. Try another request.',
  quoteChanged: 'The operator changed this quote. Check the new terms before you accept.',
  quoteUnavailable: 'This quote is no longer available. Choose another one.',

  paymentsUnavailable:
    'Payments are unavailable right now, so nothing was booked. Try again later.',
  paymentWindowClosed: 'The time to pay has run out. Go back to your quotes.',
  paymentDeclined: 'You haven’t been charged. Check the details or use another card.',
  paymentTimedOut: 'The bank didn’t answer in time. Retry: you won’t be charged twice.',
  refundChanged: ({ refundAmount = 0 }) =>
    `Your refund is now ${formatAmount(refundAmount)}. Confirm again to cancel.`,
  refundExceedsCharge: 'That is more than the rider has paid. Enter a smaller refund.',

  tripStatusChanged: 'This trip has moved on. Check its latest status.',
  cancellationNotAllowed: 'This trip can’t be cancelled that way now. Check its latest status.',
  riderAbsenceUnproven:
    'Your recent location isn’t near the pickup. Wait there with location on, then try again.',
  deviceTracksAnotherTrip:
    'This phone is running another trip. End that one, or use another phone.',
  pickupCodeIncorrect: (failure) => `That code isn’t right. ${formatTriesLeft(failure)}`,
  pickupCodeLocked: (failure) => `Too many wrong codes. ${formatRetryTime(failure)}`,
  pickupCodeReplacementRequired:
    'Too many wrong codes. Ask the rider to get a new code in their app.',
  ratingWindowClosed: 'Trips can be rated for 7 days after they end.',
  alreadyRated: 'You have already rated this trip.',
  reportAlreadyOpen: 'We are already looking into your report on this trip, and will answer here.',
};

export function getFailureMessage(failure: Failure): string {
  const message = messageByReason[failure.reason];
  return typeof message === 'string' ? message : message(failure);
}
