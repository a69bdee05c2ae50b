import { CommandError, type Trip } from '@farelane/domain';

import type { UnitOfWork } from '../unitOfWork';

/** `expectation` completes the sentence "expected ...". */
export const createTripStatusError = (trip: Trip, expectation: string): CommandError =>
  new CommandError(
    'tripStatusChanged',
    `Trip ${trip.id} has status ${trip.status} and leg ${trip.leg}, expected ${expectation}`,
  );

export function assertTripState(trip: Trip, isExpected: boolean, expectation: string): void {
  if (!isExpected) throw createTripStatusError(trip, expectation);
}

/** An operator who is pending again after a profile change still serves trips that are paid for. */
export async function assertOperatorNotSuspended(unit: UnitOfWork, trip: Trip): Promise<void> {
  const profile = await unit.transaction.get(
    unit.collections.operatorProfiles.doc(trip.operatorId),
  );
  if (profile.data()?.status === 'suspended') {
    throw new CommandError('operatorNotApproved', `Operator ${trip.operatorId} is suspended`);
  }
}
