import type { Role, Trip, User } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandContext } from '../context';
import { processTripDeadline } from '../deadlines/processTripDeadline';
import { assertFound, assertOwner, assertRole } from '../guards';
import { runUnitOfWork, type UnitOfWork } from '../unitOfWork';
import { getTimeoutRule } from './tripDeadlines';
import { getPartyId } from './tripNotifications';

/**
 * Runs `performWork` in a transaction for the trip's rider or operator. A timeout that has passed is
 * recorded first, so a command behaves the same whether or not `processDeadlines` has seen it.
 */
export async function runTripCommand<Result>(
  context: CommandContext,
  role: Role,
  tripId: string,
  performWork: (unit: UnitOfWork, trip: Trip, caller: User) => Promise<Result>,
): Promise<Result> {
  const { callerId, collections } = context;
  const outcome = await runUnitOfWork(context, async (unit) => {
    const [caller, trip] = await readDocuments(
      unit.transaction,
      collections.users.doc(callerId),
      collections.trips.doc(tripId),
    );
    assertRole(caller, role);
    assertFound(trip, `Trip ${tripId}`);
    assertOwner(getPartyId(trip, role), callerId, `Trip ${tripId}`);
    if (getTimeoutRule(trip, unit.now)) return 'timedOut';
    return { result: await performWork(unit, trip, caller) };
  });
  if (outcome !== 'timedOut') return outcome.result;

  await processTripDeadline(context, tripId);
  return runTripCommand(context, role, tripId, performWork);
}
