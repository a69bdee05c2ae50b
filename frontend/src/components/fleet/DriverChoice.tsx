import { type FleetDriver, formatPhone, type Trip } from '@farelane/domain';
import { useState } from 'react';

import { FormTextField } from '../ui/FormTextField';
import { RadioList } from '../ui/RadioList';
import { appendBookedNote } from './fleetWording';
import { findFleetDriver, type VehicleForm, type VehicleValues } from './vehicleValues';

const TYPED_OPTION = { value: 'typed', label: 'Another driver' };

interface DriverChoiceProps<Values> {
  form: VehicleForm<Values>;
  drivers: FleetDriver[];
  overlappingTrips: Trip[];
}

export function DriverChoice<Values extends VehicleValues>({
  form,
  drivers,
  overlappingTrips,
}: DriverChoiceProps<Values>) {
  // Keeps the fields open when the typed text comes to equal a saved driver.
  const [isTyping, setIsTyping] = useState(false);
  const selectedDriver = isTyping ? undefined : findFleetDriver(drivers, form.values);

  function selectDriver(driverId: string) {
    const driver = drivers.find(({ id }) => id === driverId);
    if (!driver && !selectedDriver) return;
    const { name = '', phone = '' } = driver ?? {};
    setIsTyping(false);
    void form.setValues({ ...form.values, driverName: name, driverPhone: formatPhone(phone) });
  }

  const options = drivers.map(({ id, name, phone }) => ({
    value: id,
    label: name,
    detail: appendBookedNote(
      formatPhone(phone),
      overlappingTrips.some(({ vehicle }) => vehicle.driverName === name),
    ),
  }));

  return (
    <>
      {options.length > 0 && (
        <RadioList
          label="Driver"
          options={[...options, TYPED_OPTION]}
          value={selectedDriver?.id ?? TYPED_OPTION.value}
          onChange={selectDriver}
        />
      )}
      {!selectedDriver && (
        <>
          <FormTextField
            form={form}
            name="driverName"
            label="Driver’s name"
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
            onFocus={() => setIsTyping(true)}
          />
          <FormTextField
            form={form}
            name="driverPhone"
            label="Driver’s mobile (optional)"
            hint="The rider gets it after paying. Leave it blank to give your own number."
            inputMode="tel"
            autoComplete="off"
            returnKeyType="done"
            onFocus={() => setIsTyping(true)}
          />
        </>
      )}
    </>
  );
}
