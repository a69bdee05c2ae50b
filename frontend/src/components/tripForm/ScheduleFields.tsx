import {
  durations,
  type EpochMs,
  HOUR_MS,
  type TripType,
  tripTypeLabels,
  tripTypes,
} from '@farelane/domain';

import { getServerNow } from '../../store/clockStore';
import { Banner } from '../ui/Banner';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DateTimeFields } from './DateTimeFields';
import { FormSection } from './FormSection';
import { QuoteWindowNote } from './QuoteWindowNote';
import { getReturnAt, movePickup } from './tripFormValues';
import type { TripFormState } from './useTripForm';

const DEFAULT_STAY_HOURS = 4;
const tripTypeOptions = tripTypes.map((value) => ({ value, label: tripTypeLabels[value] }));

export function ScheduleFields({ tripForm }: { tripForm: TripFormState }) {
  const { form, estimate, changeValues } = tripForm;
  const { values, errors } = form;
  const returnAt = getReturnAt(values);
  const now = getServerNow();

  function changeTripType(tripType: TripType): void {
    const drivingHours = Math.ceil((estimate.data?.durationMinutes ?? 0) / 60);
    const defaultReturnAt = values.pickupAt + (drivingHours + DEFAULT_STAY_HOURS) * HOUR_MS;
    changeValues({ tripType, returnAt: values.returnAt ?? defaultReturnAt });
  }

  const changePickupAt = (pickupAt: EpochMs) => changeValues(movePickup(values, pickupAt));

  return (
    <>
      <SegmentedControl
        label="Trip type"
        options={tripTypeOptions}
        value={values.tripType}
        onChange={changeTripType}
      />
      <FormSection tripForm={tripForm} fields={['pickupAt', 'returnAt']}>
        {values.isPickupMoved && (
          <Banner
            tone="warning"
            icon="time-outline"
            title="We moved your pickup time"
            detail="The time in your draft is too soon now. Check the new one."
          />
        )}
        <DateTimeFields
          name="Pickup"
          value={values.pickupAt}
          minimum={now + durations.minPickupLead}
          maximum={now + durations.maxPickupLead}
          isLabelHidden={returnAt === null}
          error={errors.pickupAt}
          onChange={changePickupAt}
        />
        {returnAt !== null && (
          <DateTimeFields
            name="Return"
            value={returnAt}
            minimum={values.pickupAt}
            maximum={values.pickupAt + durations.maxRoundTrip}
            error={errors.returnAt}
            onChange={(newReturnAt) => changeValues({ returnAt: newReturnAt })}
          />
        )}
        <QuoteWindowNote pickupAt={values.pickupAt} onMovePickup={changePickupAt} />
      </FormSection>
    </>
  );
}
