import {
  exactPlaceSchema,
  type FieldErrors,
  getFieldErrors,
  type SavedPlace,
  savedPlaceSchema,
} from '@farelane/domain';
import { useState } from 'react';
import { z } from 'zod';

import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useUser } from '../../hooks/useUser';
import { writeSavedPlace } from '../../services/savedPlaceWrites';
import { SendButton } from '../data/SendButton';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FormTextField } from '../ui/FormTextField';
import { PressableField } from '../ui/PressableField';
import { Sheet } from '../ui/Sheet';
import { getAddressError } from './getAddressError';
import { PlacePickerModal } from './PlacePickerModal';

/** A saved place to edit, or the free slot and kind of a new one. */
export type SavedPlaceTarget = Omit<SavedPlace, 'place'> & { place: SavedPlace['place'] | null };

const draftSchema = z.object({
  name: z.string(),
  address: z.string(),
  spot: z.object(exactPlaceSchema.omit({ address: true }).shape).nullable(),
});
type Values = z.infer<typeof draftSchema>;

function validateValues({ name, address, spot }: Values): FieldErrors {
  const addressError = getAddressError(address);
  return {
    ...getFieldErrors(savedPlaceSchema.pick({ name: true }), { name }),
    ...(!spot && { spot: 'Choose a place' }),
    ...(addressError && { address: addressError }),
  };
}

interface SavedPlaceSheetProps {
  target: SavedPlaceTarget;
  onClose: () => void;
}

export function SavedPlaceSheet({ target, onClose }: SavedPlaceSheetProps) {
  const { id, kind, place } = target;
  const riderId = useUser().id;
  const [isPicking, setIsPicking] = useState(false);
  const savePlace = useAction((client, savedPlace: SavedPlace) =>
    writeSavedPlace(client, riderId, savedPlace),
  );
  const form = useDraftForm<Values>({
    // A slot is reused after a removal, so an edit's draft is tied to the place that it started from.
    draftKey: `savedPlace:${kind}:${place ? `${id}:${place.lat},${place.lng}` : 'new'}`,
    draftSchema,
    initialValues: { name: target.name, address: place?.address ?? '', spot: place },
    validate: validateValues,
    onSubmit: async ({ name, address, spot }) => {
      const savedPlace = savedPlaceSchema.parse({ kind, name, place: { ...spot, address } });
      const { isOk } = await savePlace.run({ id, ...savedPlace });
      if (isOk) onClose();
      return isOk;
    },
  });

  const subject = kind === 'other' ? 'place' : kind;
  return (
    <Sheet
      isVisible
      title={`${place ? 'Edit' : 'Add'} ${subject}`}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={savePlace.errorMessage} />
          <SendButton
            label={`Save ${subject}`}
            isLoading={savePlace.isPending}
            onPress={() => void form.submitForm()}
          />
        </>
      }
    >
      {kind === 'other' && (
        <FormTextField
          form={form}
          name="name"
          label="Name"
          placeholder="Parents, gym, airport"
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      <PressableField
        label="Place"
        icon="search-outline"
        placeholder="Search or choose on the map"
        value={form.values.spot?.label ?? null}
        error={form.submitCount > 0 ? form.errors.spot : null}
        onPress={() => setIsPicking(true)}
      />
      <FormTextField
        form={form}
        name="address"
        label="Building and street (optional)"
        placeholder="Helps the driver find the door"
        autoComplete="street-address"
        returnKeyType="done"
      />
      <PlacePickerModal
        isVisible={isPicking}
        title={`Find ${kind === 'other' ? 'a place' : `your ${kind}`}`}
        onClose={() => setIsPicking(false)}
        onSelect={({ address, ...spot }) =>
          void form.setValues((values) => ({ ...values, spot, address: address ?? values.address }))
        }
      />
    </Sheet>
  );
}
