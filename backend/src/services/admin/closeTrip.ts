import { formatAmount, formatItinerary, isTripActive } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertFound } from '../guards';
import { payDueRefunds } from '../payments/payDueRefunds';
import { buildReport } from '../reports/fileReport';
import { findOpenReport } from '../reports/findOpenReport';
import { saveResolvedReport } from '../reports/saveResolvedReport';
import { finishTrip } from '../trips/finishTrip';
import { getTimeoutRule } from '../trips/tripDeadlines';
import { assertTripState } from '../trips/tripGuards';
import { notifyTripParty } from '../trips/tripNotifications';
import { runUnitOfWork } from '../unitOfWork';
import { assertAdmin } from './assertAdmin';

export const closeTrip: CommandHandler<'closeTrip'> = async (
  context,
  { tripId, outcome, refundAmount, note },
) => {
  await assertAdmin(context);
  const { collections, callerId } = context;
  // A trip is closed once, so the action's id tells a repeat from a trip that ended otherwise.
  const actionReference = collections.adminActions.doc(`closeTrip_${tripId}`);

  const closedTrip = await runUnitOfWork(context, async (unit) => {
    const { transaction, now } = unit;
    const [[trip, action], overdueReport] = await Promise.all([
      readDocuments(transaction, collections.trips.doc(tripId), actionReference),
      findOpenReport(unit, tripId, 'tripOverdue'),
    ]);
    assertFound(trip, `Trip ${tripId}`);
    if (action?.outcome === outcome && action.refundAmount === refundAmount) return trip;
    const isClosable = isTripActive(trip) && getTimeoutRule(trip, now) === null;
    assertTripState(trip, isClosable, 'an active trip that has not timed out');

    const cancellation = outcome === 'cancelled' ? ({ rule: 'adminClosed', note } as const) : null;
    const endedTrip = await finishTrip(unit, trip, { cancellation, refundAmount });
    if (outcome === 'completed') {
      const body = `${formatItinerary(trip)}. Refund to the rider: ${formatAmount(refundAmount)}.`;
      notifyTripParty(unit, trip, 'operator', 'Farelane support ended the trip', body);
    }
    // A completed trip has no field for the note, so it always goes on a report.
    if (overdueReport || outcome === 'completed') {
      const report = overdueReport ?? buildReport(unit, trip, { category: 'tripOverdue' });
      saveResolvedReport(unit, report, note, refundAmount);
    }
    transaction.create(actionReference, {
      adminId: callerId,
      commandName: 'closeTrip',
      subjectId: tripId,
      outcome,
      refundAmount,
      at: now,
      resumeAt: null,
    });
    return endedTrip;
  });
  await payDueRefunds(context, closedTrip);
  return null;
};
