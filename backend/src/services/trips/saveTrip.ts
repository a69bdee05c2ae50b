import { canTransitionTrip, type Trip, type TripEvent, type TripEventKind } from '@farelane/domain';

import type { UnitOfWork } from '../unitOfWork';
import { recordEarnings } from './recordEarnings';
import { getNextDeadlineAt } from './tripDeadlines';
import { createTripStatusError } from './tripGuards';

export const MAX_TIMELINE_LENGTH = 50;

/** A full timeline drops the oldest repetition of an event, so that every milestone stays. */
export function appendEvent(timeline: TripEvent[], event: TripEvent): TripEvent[] {
  const events = [...timeline, event];
  if (events.length <= MAX_TIMELINE_LENGTH) return events;
  const repetitionIndex = events.findIndex(({ kind }, index) =>
    events.slice(0, index).some((earlierEvent) => earlierEvent.kind === kind),
  );
  return events.toSpliced(repetitionIndex, 1);
}

/**
 * The one write of a trip. `trip` is the version that this transaction last read or saved. Returns
 * the new version.
 */
export function saveTrip(
  unit: UnitOfWork,
  trip: Trip,
  changes: Partial<Trip>,
  eventKind?: TripEventKind,
): Trip {
  if (changes.status !== undefined && !canTransitionTrip(trip.status, changes.status)) {
    throw createTripStatusError(trip, `a status that can become ${changes.status}`);
  }
  const changedTrip = { ...trip, ...changes };
  const savedTrip: Trip = {
    ...changedTrip,
    timeline: eventKind
      ? appendEvent(trip.timeline, { kind: eventKind, at: unit.now })
      : trip.timeline,
    nextDeadlineAt: getNextDeadlineAt(changedTrip, unit.now),
  };
  unit.transaction.set(unit.collections.trips.doc(trip.id), savedTrip);
  recordEarnings(unit, trip, savedTrip);
  return savedTrip;
}
