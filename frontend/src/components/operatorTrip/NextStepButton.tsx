import { getTripStage, type Trip } from '@farelane/domain';

import type { PickupCodeForm } from '../../hooks/usePickupCodeForm';
import { SendButton } from '../data/SendButton';
import { ArrivalActions } from './ArrivalActions';
import { FinishLegButton } from './FinishLegButton';
import { StartLegButton } from './StartLegButton';

export function NextStepButton({ trip, codeForm }: { trip: Trip; codeForm: PickupCodeForm }) {
  if (codeForm.isVisible) {
    return (
      <SendButton
        label="Start trip"
        isLoading={codeForm.isPending}
        isDisabled={codeForm.entry.state !== 'open'}
        onPress={() => void codeForm.submitCode()}
      />
    );
  }
  switch (getTripStage(trip)) {
    case 'scheduled':
      return <StartLegButton trip={trip} commandName="startPickup" />;
    case 'driverOnTheWay':
      return <ArrivalActions trip={trip} onEnterCode={codeForm.show} />;
    case 'outbound':
      return (
        <FinishLegButton
          trip={trip}
          commandName={trip.tripType === 'round' ? 'reachDestination' : 'endTrip'}
        />
      );
    case 'stay':
      return <StartLegButton trip={trip} commandName="startReturn" />;
    case 'return':
      return <FinishLegButton trip={trip} commandName="endTrip" />;
    default:
      return null;
  }
}
