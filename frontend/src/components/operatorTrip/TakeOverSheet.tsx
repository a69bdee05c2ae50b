import type { Trip } from '@farelane/domain';

import { useCommand } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { getDeviceId } from '../../store/deviceStore';
import { SendSheet } from '../data/SendSheet';
import { LocationPrompt } from './LocationPrompt';

export function TakeOverSheet({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const permission = usePermission('location');
  const takeOver = useCommand('takeOverTracking');

  async function sendTakeOver(): Promise<void> {
    if ((await permission.request()) !== 'granted') return;
    const result = await takeOver.run({ tripId: trip.id, deviceId: getDeviceId() });
    if (result.isOk) onClose();
  }

  return (
    <SendSheet
      isVisible
      onClose={onClose}
      title="Is this phone in the car?"
      message="The rider will follow this phone, and the other one stops sharing its location."
      confirmLabel="Yes, take over"
      cancelLabel="Keep the other phone"
      isLoading={takeOver.isPending}
      isDisabled={permission.status === 'blocked'}
      error={takeOver.errorMessage}
      onConfirm={() => void sendTakeOver()}
    >
      {(permission.status === 'denied' || permission.status === 'blocked') && (
        <LocationPrompt detail="You can’t take over until Farelane may use your location." />
      )}
    </SendSheet>
  );
}
