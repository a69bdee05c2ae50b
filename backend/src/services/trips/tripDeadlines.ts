import {
  durations,
  type EpochMs,
  getExpectedEndAt,
  isAwaitingPickup,
  type Trip,
} from '@farelane/domain';

/** Cancels the trip if it is still in the same status at `at`. */
interface TripTimeout {
  rule: 'paymentTimeout' | 'pickupTimeout';
  at: EpochMs;
}

/** Raised once, and changes no status. */
export interface TripAlert {
  kind: 'pickupReminder' | 'departureWarning' | 'tripOverdue';
  at: EpochMs;
}

function getTimeout(trip: Trip): TripTimeout | null {
  if (trip.status === 'awaitingPayment') return { rule: 'paymentTimeout', at: trip.paymentDueAt };
  return isAwaitingPickup(trip)
    ? { rule: 'pickupTimeout', at: trip.pickupAt + durations.pickupTimeout }
    : null;
}

/** The rule under which `trip` has timed out, whether or not that has been recorded yet. */
export function getTimeoutRule(trip: Trip, now: EpochMs): TripTimeout['rule'] | null {
  const timeout = getTimeout(trip);
  return timeout !== null && now >= timeout.at ? timeout.rule : null;
}

function listAlerts(trip: Trip): TripAlert[] {
  switch (trip.status) {
    case 'confirmed':
      return [
        { kind: 'pickupReminder', at: trip.pickupAt - durations.pickupReminderLead },
        { kind: 'departureWarning', at: trip.pickupAt - durations.departureWarningLead },
      ];
    case 'inProgress':
      return [{ kind: 'tripOverdue', at: getExpectedEndAt(trip) + durations.overdueTrip }];
    default:
      return [];
  }
}

/** `nextDeadlineAt` is also a cursor: a past alert is pending only if it is not before the cursor. */
const listPendingAlerts = (trip: Trip, now: EpochMs): TripAlert[] =>
  listAlerts(trip).filter(({ at }) => at > now || at >= (trip.nextDeadlineAt ?? Infinity));

/** The latest alert that is due. It supersedes any earlier one that was not raised in time. */
export const getDueAlert = (trip: Trip, now: EpochMs): TripAlert | undefined =>
  listPendingAlerts(trip, now).findLast(({ at }) => at <= now);

/** Alerts precede the timeout of the same status. */
export const getNextDeadlineAt = (trip: Trip, now: EpochMs): EpochMs | null =>
  (listPendingAlerts(trip, now)[0] ?? getTimeout(trip))?.at ?? null;
