import {
  CommandError,
  durations,
  formatRoute,
  getPickupCodeEntry,
  isAwaitingPickup,
  limits,
  type PickupCodeEntry,
  type Trip,
} from '@farelane/domain';

import type { CommandHandler } from '../context';
import type { UnitOfWork } from '../unitOfWork';
import { runTripCommand } from './runTripCommand';
import { saveTrip } from './saveTrip';
import { assertOperatorNotSuspended, assertTripState } from './tripGuards';
import { notifyTripParty } from './tripNotifications';
import { generatePickupCode, readTripSecrets } from './tripSecrets';

const UNLOCKED_ENTRY = { wrongCodeCount: 0, codeLockCount: 0, codeLockedUntil: null };

function createCodeError(tripId: string, entry: PickupCodeEntry): CommandError {
  switch (entry.state) {
    case 'open':
      return new CommandError('pickupCodeIncorrect', `Incorrect pickup code for trip ${tripId}`, {
        triesLeft: entry.triesLeft,
      });
    case 'locked':
      return new CommandError('pickupCodeLocked', `Code entry for trip ${tripId} is locked`, {
        retryAt: entry.until,
      });
    case 'replacementRequired':
      return new CommandError(
        'pickupCodeReplacementRequired',
        `Code entry for trip ${tripId} was locked ${limits.maxPickupCodeLocks} times`,
      );
  }
}

function recordWrongCode(unit: UnitOfWork, trip: Trip): Trip {
  const wrongCodeCount = trip.wrongCodeCount + 1;
  if (wrongCodeCount < limits.maxPickupCodeTries) return saveTrip(unit, trip, { wrongCodeCount });

  const lock = {
    wrongCodeCount: 0,
    codeLockCount: trip.codeLockCount + 1,
    codeLockedUntil: unit.now + durations.pickupCodeLock,
  };
  const lockedTrip = saveTrip(unit, trip, lock, 'pickupCodeLocked');
  const body =
    getPickupCodeEntry(lockedTrip, unit.now).state === 'replacementRequired'
      ? 'Code entry stays locked until you get a new code.'
      : 'Code entry is locked for a few minutes. Give your code only at the car.';
  notifyTripParty(unit, trip, 'rider', 'Wrong pickup code entered', body);
  return lockedTrip;
}

export const verifyPickupCode: CommandHandler<'verifyPickupCode'> = async (
  context,
  { tripId, code },
) => {
  // A wrong code is returned, not thrown, so that the transaction commits its count.
  const refusal = await runTripCommand(context, 'operator', tripId, async (unit, trip) => {
    const isCorrect = code === (await readTripSecrets(unit, trip)).pickupCode;
    if (isCorrect && trip.startedAt !== null && trip.status !== 'cancelled') return null;
    assertTripState(trip, trip.status === 'enRoute', 'enRoute');
    await assertOperatorNotSuspended(unit, trip);

    const entry = getPickupCodeEntry(trip, unit.now);
    if (entry.state !== 'open') throw createCodeError(tripId, entry);
    if (!isCorrect) {
      return createCodeError(tripId, getPickupCodeEntry(recordWrongCode(unit, trip), unit.now));
    }

    saveTrip(unit, trip, { status: 'inProgress', startedAt: unit.now }, 'tripStarted');
    const body = `${formatRoute(trip)}. Share the live trip with someone you trust.`;
    notifyTripParty(unit, trip, 'rider', 'Your trip has started', body);
    return null;
  });
  if (refusal) throw refusal;
  return null;
};

export const replacePickupCode: CommandHandler<'replacePickupCode'> = (context, { tripId }) =>
  runTripCommand(context, 'rider', tripId, async (unit, trip) => {
    assertTripState(trip, isAwaitingPickup(trip), 'confirmed or enRoute');
    const { pickupCode } = await readTripSecrets(unit, trip);

    unit.transaction.update(unit.collections.getTripSecrets(tripId), {
      pickupCode: generatePickupCode(pickupCode),
    });
    saveTrip(unit, trip, UNLOCKED_ENTRY, 'pickupCodeReplaced');
    if (getPickupCodeEntry(trip, unit.now).state !== 'open') {
      const body = 'Ask the rider for their new pickup code.';
      notifyTripParty(unit, trip, 'operator', 'Code entry is open again', body);
    }
    return null;
  });
