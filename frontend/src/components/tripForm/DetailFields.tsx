import { limits } from '@farelane/domain';

import {
  type PlannedRoute,
  type RouteEnd,
  routeEndLabels,
  updateTripDraft,
} from '../../store/tripDraftStore';
import { getAddressError } from '../places/getAddressError';
import { FormTextField } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { FormSection } from './FormSection';
import type { TripFormState } from './useTripForm';

/** The counter appears once a note is this long. */
const COUNTER_THRESHOLD = 0.8 * limits.maxTextLength;

interface DetailFieldsProps {
  tripForm: TripFormState;
  route: PlannedRoute;
  onEditPin: (end: RouteEnd) => void;
}

/** The optional part of the form: note, door addresses and another passenger. */
export function DetailFields({ tripForm, route, onEditPin }: DetailFieldsProps) {
  const { form, changeValues } = tripForm;
  return (
    <>
      <FormSection tripForm={tripForm} fields={['note']}>
        <FormTextField
          form={form}
          name="note"
          label="Note for the operator (optional)"
          placeholder="Luggage, a child seat, a stop on the way"
          multiline
          characterLimit={
            form.values.note.length > COUNTER_THRESHOLD ? limits.maxTextLength : undefined
          }
        />
      </FormSection>
      <FormSection tripForm={tripForm} fields={['pickupAddress', 'dropoffAddress']}>
        {(['pickup', 'dropoff'] as const).map((end) => (
          <TextField
            key={end}
            label={`${routeEndLabels[end]} address (optional)`}
            placeholder="Building and street"
            value={route[end].address}
            onChangeText={(address) => updateTripDraft({ [end]: { ...route[end], address } })}
            error={getAddressError(route[end].address)}
            autoComplete="street-address"
            returnKeyType="done"
            trailing={
              <IconButton
                icon="map-outline"
                label={`Move the ${routeEndLabels[end].toLowerCase()} pin`}
                variant="plain"
                color="primary"
                onPress={() => onEditPin(end)}
              />
            }
          />
        ))}
        <Text variant="detail" color="secondaryText">
          Only the operator you book sees these addresses and your exact pins.
        </Text>
      </FormSection>
      <SwitchRow
        title="Book for someone else"
        detail="The driver will call them instead of you"
        icon="person-add-outline"
        value={form.values.isForSomeoneElse}
        onChange={(isForSomeoneElse) => changeValues({ isForSomeoneElse })}
      />
      {form.values.isForSomeoneElse && (
        <FormSection tripForm={tripForm} fields={['passengerName', 'passengerPhone']}>
          <FormTextField
            form={form}
            name="passengerName"
            label="Passenger’s name"
            autoCapitalize="words"
            autoComplete="off"
            returnKeyType="done"
          />
          <FormTextField
            form={form}
            name="passengerPhone"
            label="Passenger’s mobile number"
            inputMode="tel"
            autoComplete="off"
            returnKeyType="done"
          />
        </FormSection>
      )}
    </>
  );
}
