import { commandSchemas, getFieldErrors, getPickupCodeEntry, type Trip } from '@farelane/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { playErrorHaptic, playSuccessHaptic } from '../services/haptics';
import { getServerNow } from '../store/clockStore';
import { useCommand } from './useAction';
import { useHasPassed } from './useServerTime';

export type PickupCodeForm = ReturnType<typeof usePickupCodeForm>;

/** The driver's entry of the rider's code. The code is never stored. */
export function usePickupCodeForm(trip: Trip) {
  const verifyCode = useCommand('verifyPickupCode');
  const [isShownBeforeArrival, setIsShownBeforeArrival] = useState(false);
  const [code, setCode] = useState('');
  const [validationError, setValidationError] = useState<string>();
  // Renders the form again when the lock ends.
  useHasPassed(trip.codeLockedUntil);
  const entry = getPickupCodeEntry(trip, getServerNow());

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setValidationError(undefined);
    verifyCode.reset();
  }

  async function submitCode(): Promise<void> {
    const input = { tripId: trip.id, code };
    const codeError = getFieldErrors(commandSchemas.verifyPickupCode, input).code;
    if (codeError) return setValidationError(codeError);

    const result = await verifyCode.run(input);
    if (result.isOk) {
      Keyboard.dismiss();
      return playSuccessHaptic();
    }
    playErrorHaptic();
    const { reason } = result.failure;
    // The trip's own state tells of a lock, and unlike a message it ends with the lock.
    if (reason === 'pickupCodeLocked' || reason === 'pickupCodeReplacementRequired') changeCode('');
    if (reason === 'pickupCodeIncorrect') setCode('');
  }

  return {
    isVisible: trip.status === 'enRoute' && (trip.arrivedAt !== null || isShownBeforeArrival),
    show: () => setIsShownBeforeArrival(true),
    code,
    entry,
    error: validationError ?? verifyCode.errorMessage,
    isPending: verifyCode.isPending,
    changeCode,
    submitCode,
  };
}
