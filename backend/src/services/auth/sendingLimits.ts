import {
  CommandError,
  DAY_MS,
  durations,
  type EpochMs,
  HOUR_MS,
  type SignInIdentifier,
} from '@farelane/domain';

import { getSignInCounters } from '../../repositories/signInRecords';
import { readDocuments } from '../../repositories/typedReferences';
import type { Settings } from '../../settings';
import type { ServiceContext } from '../context';
import { runUnitOfWork } from '../unitOfWork';
import { hashIdentifier, hashOrigin } from './signInHashes';

interface SendingLimit {
  name: string;
  /** The hash of whatever is counted. */
  subject: string;
  maxCount: number;
  windowMs: number;
}

/** One code counted in one window. */
interface Reservation {
  counterId: string;
  windowEndsAt: EpochMs;
}

const RESEND_LIMIT_NAME = 'resend';

const getCounterId = (name: string, subject: string): string => `${name}_${subject}`;

export const getResendCounterId = (identifierHash: string): string =>
  getCounterId(RESEND_LIMIT_NAME, identifierHash);

export function listSendingLimits(
  settings: Settings,
  identifier: SignInIdentifier,
  origin: string,
): SendingLimit[] {
  const identifierHash = hashIdentifier(settings.SIGN_IN_SECRET, identifier.value);
  const originHash = hashOrigin(settings.SIGN_IN_SECRET, origin);
  const rows: [name: string, subject: string, maxCount: number, windowMs: number][] = [
    [RESEND_LIMIT_NAME, identifierHash, 1, durations.signInResendDelay],
    ['identifierHourly', identifierHash, settings.CODES_PER_IDENTIFIER_HOURLY, HOUR_MS],
    ['identifierDaily', identifierHash, settings.CODES_PER_IDENTIFIER_DAILY, DAY_MS],
    ['originHourly', originHash, settings.CODES_PER_ORIGIN_HOURLY, HOUR_MS],
    ['originDaily', originHash, settings.CODES_PER_ORIGIN_DAILY, DAY_MS],
  ];
  if (identifier.channel === 'phone') {
    rows.push(['smsDaily', 'all', settings.SMS_DAILY_BUDGET, DAY_MS]);
  }
  return rows.map(([name, subject, maxCount, windowMs]) => ({ name, subject, maxCount, windowMs }));
}

/** Counts one code against every limit, or refuses with the reached limit that lasts longest. */
export function reserveCode(
  context: ServiceContext,
  sendingLimits: SendingLimit[],
): Promise<Reservation[]> {
  const counters = getSignInCounters(context.firestore);
  return runUnitOfWork(context, async ({ transaction, now }) => {
    const storedCounters = await readDocuments(
      transaction,
      ...sendingLimits.map(({ name, subject }) => counters.doc(getCounterId(name, subject))),
    );
    const windows = sendingLimits.map((limit, index) => {
      const stored = storedCounters[index];
      const { count, windowEndsAt } =
        stored && now < stored.windowEndsAt
          ? stored
          : { count: 0, windowEndsAt: now + limit.windowMs };
      return { ...limit, count, windowEndsAt };
    });

    const [fullWindow] = windows
      .filter(({ count, maxCount }) => count >= maxCount)
      .sort((first, second) => second.windowEndsAt - first.windowEndsAt);
    if (fullWindow) {
      throw new CommandError(
        fullWindow.name === RESEND_LIMIT_NAME ? 'resendTooSoon' : 'tooManyCodeRequests',
        `Limit ${fullWindow.name} of ${fullWindow.maxCount} codes is reached`,
        { retryAt: fullWindow.windowEndsAt },
      );
    }

    return windows.map(({ name, subject, count, windowEndsAt }) => {
      const counterId = getCounterId(name, subject);
      const deleteAt = new Date(windowEndsAt);
      transaction.set(counters.doc(counterId), { count: count + 1, windowEndsAt, deleteAt });
      return { counterId, windowEndsAt };
    });
  });
}

/** Undoes `reserveCode` for a code that was not sent. */
export function releaseCode(context: ServiceContext, reservations: Reservation[]): Promise<void> {
  const counters = getSignInCounters(context.firestore);
  return runUnitOfWork(context, async ({ transaction }) => {
    const storedCounters = await readDocuments(
      transaction,
      ...reservations.map(({ counterId }) => counters.doc(counterId)),
    );
    reservations.forEach(({ counterId, windowEndsAt }, index) => {
      const stored = storedCounters[index];
      if (stored?.windowEndsAt !== windowEndsAt) return;
      if (stored.count === 1) transaction.delete(counters.doc(counterId));
      else transaction.update(counters.doc(counterId), { count: stored.count - 1 });
    });
  });
}
