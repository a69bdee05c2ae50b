import type { Trip } from '@farelane/domain';

import { useCommand } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { showToast } from '../../store/toastStore';
import { SendSheet } from '../data/SendSheet';
import { useRememberVehicle } from '../fleet/useRememberVehicle';
import { VehicleFields } from '../fleet/VehicleFields';
import {
  toVehicleInput,
  toVehicleValues,
  validateVehicleValues,
  vehicleValuesSchema,
} from '../fleet/vehicleValues';

export function ChangeVehicleSheet({ trip, onClose }: { trip: Trip; onClose: () => void }) {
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
    <SendSheet
      isVisible
      onClose={onClose}
      title="Change car or driver"
      message="The rider is told, and may then cancel with a full refund."
      confirmLabel="Save and tell the rider"
      isLoading={changeVehicle.isPending}
      error={changeVehicle.errorMessage}
      onConfirm={() => void form.submitForm()}
    >
      <VehicleFields form={form} itinerary={trip} minimumCarType={minimumCarType} />
    </SendSheet>
  );
}
