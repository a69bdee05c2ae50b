import { formatRoute, formatTime, type Trip } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { ServiceContext } from '../context';
import { assertFound } from '../guards';
import { payDueRefunds } from '../payments/payDueRefunds';
import { fileReport } from '../reports/fileReport';
import { cancelTrip } from '../trips/finishTrip';
import { saveTrip } from '../trips/saveTrip';
import { getDueAlert, getTimeoutRule, type TripAlert } from '../trips/tripDeadlines';
import { notifyTripParty } from '../trips/tripNotifications';
import { runUnitOfWork, type UnitOfWork } from '../unitOfWork';

function raiseAlert(unit: UnitOfWork, trip: Trip, kind: TripAlert['kind']): void {
  const pickup = `${formatRoute(trip)} at ${formatTime(trip.pickupAt)}.`;
  switch (kind) {
    case 'pickupReminder':
      notifyTripParty(unit, trip, 'operator', 'Pickup within the hour', pickup);
      return;
    case 'departureWarning':
      notifyTripParty(unit, trip, 'operator', 'Time to start the pickup', pickup);
      notifyTripParty(
        unit,
        trip,
        'rider',
        'Your driver has not set off yet',
        `${pickup} We have reminded the operator, and you can call the driver.`,
      );
      return;
    case 'tripOverdue':
      fileReport(unit, trip, { category: 'tripOverdue' });
  }
}

/** Applies the trip's timeout, or raises its alert, if one is due. Safe to repeat. */
export async function processTripDeadline(context: ServiceContext, tripId: string): Promise<void> {
  const cancelledTrip = await runUnitOfWork(context, async (unit) => {
    const [trip] = await readDocuments(unit.transaction, unit.collections.trips.doc(tripId));
    assertFound(trip, `Trip ${tripId}`);
    const timeoutRule = getTimeoutRule(trip, unit.now);
    if (timeoutRule) return cancelTrip(unit, trip, timeoutRule);
    if (trip.nextDeadlineAt === null || trip.nextDeadlineAt > unit.now) return null;

    const alert = getDueAlert(trip, unit.now);
    // Without its cursor, the trip is scheduled for its first deadline after now.
    const rescheduledTrip = saveTrip(unit, trip, { nextDeadlineAt: null });
    if (alert) raiseAlert(unit, rescheduledTrip, alert.kind);
    return null;
  });
  if (cancelledTrip) await payDueRefunds(context, cancelledTrip);
}
