import { durations, formatDateTime, type Trip } from '@farelane/domain';
import { useState } from 'react';

import { useCommand } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { playSuccessHaptic } from '../../services/haptics';
import { getServerNow } from '../../store/clockStore';
import { getDeviceId } from '../../store/deviceStore';
import { SendButton } from '../data/SendButton';
import { SendSheet } from '../data/SendSheet';
import { ErrorBanner } from '../ui/ErrorBanner';

const legNameByCommand = { startPickup: 'pickup', startReturn: 'return' } as const;

interface StartLegButtonProps {
  trip: Trip;
  commandName: keyof typeof legNameByCommand;
}

/** Sets off with this phone as the one that shares its location. */
export function StartLegButton({ trip, commandName }: StartLegButtonProps) {
  const permission = usePermission('location');
  const startLeg = useCommand(commandName);
  const [isConfirming, setIsConfirming] = useState(false);
  const legName = legNameByCommand[commandName];
  const dueAt = (commandName === 'startReturn' ? trip.returnAt : null) ?? trip.pickupAt;

  async function sendStart(): Promise<void> {
    const result = await startLeg.run({ tripId: trip.id, deviceId: getDeviceId() });
    setIsConfirming(false);
    if (result.isOk) playSuccessHaptic();
  }

  async function requestStart(): Promise<void> {
    if ((await permission.request()) !== 'granted') return;
    if (dueAt - getServerNow() > durations.earlyPickupConfirmationLead) setIsConfirming(true);
    else await sendStart();
  }

  return (
    <>
      <ErrorBanner message={startLeg.errorMessage} />
      <SendButton
        label={`Start ${legName}`}
        isLoading={startLeg.isPending}
        isDisabled={permission.status === 'blocked'}
        onPress={() => void requestStart()}
      />
      <SendSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Set off this early?"
        message={`The ${legName} is on ${formatDateTime(dueAt)}. If you start now, the rider is told and sees your location.`}
        confirmLabel="Yes, start now"
        cancelLabel="Not yet"
        isLoading={startLeg.isPending}
        onConfirm={() => void sendStart()}
      />
    </>
  );
}
