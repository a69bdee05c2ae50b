import {
  type CarType,
  type FleetCar,
  formatCount,
  isSameOrLargerCarType,
  type Trip,
} from '@farelane/domain';
import { useState } from 'react';

import { FieldMessage } from '../ui/FieldMessage';
import { RadioList } from '../ui/RadioList';
import { CarFields } from './CarFields';
import { appendBookedNote, formatCarDetails } from './fleetWording';
import { findFleetCar, type VehicleForm, type VehicleValues } from './vehicleValues';

const TYPED_OPTION = { value: 'typed', label: 'Another car' };

interface CarChoiceProps<Values> {
  form: VehicleForm<Values>;
  cars: FleetCar[];
  minimumCarType: CarType;
  overlappingTrips: Trip[];
}

export function CarChoice<Values extends VehicleValues>({
  form,
  cars,
  minimumCarType,
  overlappingTrips,
}: CarChoiceProps<Values>) {
  // Keeps the fields open when the typed text comes to equal a saved car.
  const [isTyping, setIsTyping] = useState(false);
  const fittingCars = cars.filter((car) => isSameOrLargerCarType(car.carType, minimumCarType));
  const smallCarCount = cars.length - fittingCars.length;
  const selectedCar = isTyping ? undefined : findFleetCar(fittingCars, form.values);

  function selectCar(carId: string) {
    const car = fittingCars.find(({ id }) => id === carId);
    if (!car && !selectedCar) return;
    const { carType = minimumCarType, carModel = '', plate = '' } = car ?? {};
    setIsTyping(false);
    void form.setValues({ ...form.values, carType, carModel, plate });
  }

  const options = fittingCars.map((car) => ({
    value: car.id,
    label: car.carModel,
    detail: appendBookedNote(
      formatCarDetails(car),
      overlappingTrips.some(({ vehicle }) => vehicle.plate === car.plate),
    ),
  }));

  return (
    <>
      {options.length > 0 && (
        <RadioList
          label="Car"
          options={[...options, TYPED_OPTION]}
          value={selectedCar?.id ?? TYPED_OPTION.value}
          onChange={selectCar}
        />
      )}
      {smallCarCount > 0 && (
        <FieldMessage
          hint={`Too small for this trip: ${formatCount(smallCarCount, 'saved car')}`}
        />
      )}
      {!selectedCar && (
        <CarFields form={form} minimumCarType={minimumCarType} onFocus={() => setIsTyping(true)} />
      )}
    </>
  );
}
