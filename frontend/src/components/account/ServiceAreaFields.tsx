import { type ExactPlace, limits, toCoordinates } from '@farelane/domain';
import type { FormikProps } from 'formik';
import { useState } from 'react';

import { PlacePickerModal } from '../places/PlacePickerModal';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldMessage } from '../ui/FieldMessage';
import { PressableField } from '../ui/PressableField';
import { SectionHeader } from '../ui/SectionHeader';
import { Stepper } from '../ui/Stepper';
import type { BusinessValues } from './businessValues';
import { ServiceAreaMap } from './ServiceAreaMap';

const RADIUS_STEP_KM = 5;
const RADIUS_OPTIONS = [25, 50, 100, 200].map((value) => ({ value, label: `${value} km` }));

interface ServiceAreaFieldsProps<Values> {
  form: Pick<FormikProps<Values>, 'values' | 'setValues' | 'getFieldMeta'>;
}

export function ServiceAreaFields<Values extends BusinessValues>({
  form,
}: ServiceAreaFieldsProps<Values>) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { serviceCentre, serviceCentreLabel, serviceRadiusKm } = form.values;
  const centreMeta = form.getFieldMeta('serviceCentreLabel');

  function changeValues(changes: Partial<BusinessValues>): void {
    void form.setValues({ ...form.values, ...changes });
  }

  function selectCentre(place: ExactPlace): void {
    changeValues({ serviceCentre: toCoordinates(place), serviceCentreLabel: place.label });
  }

  return (
    <>
      <SectionHeader title="Service area" />
      <PressableField
        label="Based in"
        icon="location-outline"
        placeholder="Choose a town or locality"
        value={serviceCentreLabel}
        error={centreMeta.touched ? centreMeta.error : null}
        onPress={() => setIsPickerVisible(true)}
      />
      {serviceCentre && (
        <ServiceAreaMap serviceCentre={serviceCentre} serviceRadiusKm={serviceRadiusKm} />
      )}
      <Stepper
        label="Radius"
        value={serviceRadiusKm}
        valueText={`${serviceRadiusKm} km`}
        min={limits.minServiceRadiusKm}
        max={limits.maxServiceRadiusKm}
        step={RADIUS_STEP_KM}
        onChange={(radiusKm) => changeValues({ serviceRadiusKm: radiusKm })}
      />
      <ChipGroup
        label="Common radii"
        options={RADIUS_OPTIONS}
        value={serviceRadiusKm}
        onChange={(radiusKm) => changeValues({ serviceRadiusKm: radiusKm })}
        canWrap
      />
      <FieldMessage hint="You see requests whose pickup is inside this area." />
      <PlacePickerModal
        isVisible={isPickerVisible}
        title="Where are you based?"
        onSelect={selectCentre}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
