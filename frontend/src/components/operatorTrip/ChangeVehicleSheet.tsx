import type { Trip } from '@farelane/domain';

import { useCommand } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showToast } from '../../store/toastStore';
import { useRememberVehicle } from '../fleet/useRememberVehicle';
import { VehicleFields } from '../fleet/VehicleFields';
import {
  toVehicleInput,
  toVehicleValues,
  validateVehicleValues,
  vehicleValuesSchema,
} from '../fleet/vehicleValues';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function ChangeVehicleSheet({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const isOffline = useIsOffline();
  const changeVehicle = useCommand('changeVehicle');
  const rememberVehicle = useRememberVehicle();
  const minimumCarType = trip.vehicle.carType;
  const form = useDraftForm({
    draftKey: `changeVehicle:${trip.id}`,
    draftSchema: vehicleValuesSchema,
    initialValues: toVehicleValues(trip.vehicle, trip.contact?.driverPhone),
    validate: (values) => validateVehicleValues(values, minimumCarType),
    onSubmit: async (values, { setErrors }) => {
      const result = await changeVehicle.run({ tripId: trip.id, ...toVehicleInput(values) });
      if (!result.isOk) {
        setErrors(result.failure.fieldErrors ?? {});
        return false;
      }
      void rememberVehicle(values);
      showToast({ tone: 'success', title: 'Car and driver saved' });
      onClose();
      return true;
    },
  });

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      title="Change car or driver"
      message="The rider is told, and may then cancel with a full refund."
      confirmLabel="Save and tell the rider"
      isLoading={changeVehicle.isPending}
      isDisabled={isOffline}
      error={changeVehicle.errorMessage}
      onConfirm={() => void form.submitForm()}
    >
      <VehicleFields form={form} itinerary={trip} minimumCarType={minimumCarType} />
    </ConfirmSheet>
  );
}
