import { activeTripStatuses, type TripStatus } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { ServiceContext } from '../context';
import { processInPages } from '../deadlines/processInPages';
import { assertFound } from '../guards';
import { payDueRefunds } from '../payments/payDueRefunds';
import { withdrawOperatorQuotes } from '../quotes/withdrawOperatorQuotes';
import { cancelTrip } from '../trips/finishTrip';
import { getTimeoutRule } from '../trips/tripDeadlines';
import { runUnitOfWork } from '../unitOfWork';

const unstartedStatuses: TripStatus[] = activeTripStatuses.filter(
  (status) => status !== 'inProgress',
);

async function cancelUnstartedTrip(context: ServiceContext, tripId: string): Promise<void> {
  const savedTrip = await runUnitOfWork(context, async (unit) => {
    const [trip] = await readDocuments(unit.transaction, unit.collections.trips.doc(tripId));
    assertFound(trip, `Trip ${tripId}`);
    if (!unstartedStatuses.includes(trip.status)) return trip;
    return cancelTrip(unit, trip, getTimeoutRule(trip, unit.now) ?? 'operatorSuspended');
  });
  await payDueRefunds(context, savedTrip);
}

/**
 * Withdraws a suspended operator's quotes and cancels their trips that have not started. Safe to
 * repeat. Returns whether nothing is left to do.
 */
export async function enforceSuspension(
  context: ServiceContext,
  operatorId: string,
): Promise<boolean> {
  const { operatorProfiles, trips } = context.collections;
  const profile = (await operatorProfiles.doc(operatorId).get()).data();
  if (profile?.status !== 'suspended') return true;

  await withdrawOperatorQuotes(context, operatorId);
  const failureCount = await processInPages(
    'enforceSuspension',
    trips.where('operatorId', '==', operatorId).where('status', 'in', unstartedStatuses),
    ({ id }) => cancelUnstartedTrip(context, id),
  );
  return failureCount === 0;
}
