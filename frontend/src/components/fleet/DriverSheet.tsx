import {
  driverSchema,
  type FleetDriver,
  formatPhone,
  getFieldErrors,
  type Person,
} from '@farelane/domain';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useNewId } from '../../hooks/useNewId';
import { useUser } from '../../hooks/useUser';
import { deleteFleetDriver, writeFleetDriver } from '../../services/fleetWrites';
import { personDraftSchema } from '../account/personDraftSchema';
import { FormTextField } from '../ui/FormTextField';
import { FleetEntrySheet } from './FleetEntrySheet';

interface DriverSheetProps {
  /** Null adds a driver. */
  driver: FleetDriver | null;
  onClose: () => void;
}

export function DriverSheet({ driver, onClose }: DriverSheetProps) {
  const operatorId = useUser().id;
  const newId = useNewId();
  const phoneRef = useRef<TextInput>(null);
  const saveDriver = useAction((client, values: Person) =>
    writeFleetDriver(client, operatorId, {
      id: driver?.id ?? newId,
      ...driverSchema.parse(values),
    }),
  );
  const removeDriver = useAction((client, id: string) => deleteFleetDriver(client, operatorId, id));

  const form = useDraftForm({
    draftKey: `fleetDriver:${driver?.id ?? 'new'}`,
    draftSchema: personDraftSchema,
    initialValues: { name: driver?.name ?? '', phone: formatPhone(driver?.phone ?? '') },
    validate: (values) => getFieldErrors(driverSchema, values),
    onSubmit: async (values) => {
      const { isOk } = await saveDriver.run(values);
      if (isOk) onClose();
      return isOk;
    },
  });

  return (
    <FleetEntrySheet
      noun="driver"
      entry={driver}
      saveAction={saveDriver}
      removeAction={removeDriver}
      onSave={form.handleSubmit}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label="Driver’s name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      <FormTextField
        ref={phoneRef}
        form={form}
        name="phone"
        label="Driver’s mobile"
        hint="A rider gets this number after paying."
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
      />
    </FleetEntrySheet>
  );
}
