import {
  extraChargeKinds,
  extraChargeLabels,
  formatAmount,
  formatDistance,
  getMaxTotal,
  region,
  type RequestPreview,
} from '@farelane/domain';
import type { FormikProps } from 'formik';

import { FieldGroupTitle } from '../ui/FieldGroupTitle';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stack } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';
import { type QuoteValues, toQuoteInput } from './quoteValues';

const PRICING_OPTIONS = [
  { value: 'inclusive', label: 'All inclusive' },
  { value: 'extras', label: 'With extras' },
] as const;

interface TermsFieldsProps {
  form: FormikProps<QuoteValues>;
  request: RequestPreview;
}

export function TermsFields({ form, request }: TermsFieldsProps) {
  const { hasExtras, carStaysWithRider } = form.values;
  const { price, terms } = toQuoteInput(form.values, request);
  const hint = hasExtras
    ? `Paid on the road, up to your limits. The rider pays at most ${formatAmount(getMaxTotal(price, terms))} in all.`
    : 'Covers fuel, tolls, parking, permits and driver allowance.';

  return (
    <Stack>
      <FieldGroupTitle title="What’s included" />
      <SegmentedControl
        label="What’s included"
        options={PRICING_OPTIONS}
        value={hasExtras ? 'extras' : 'inclusive'}
        onChange={(pricing) => void form.setFieldValue('hasExtras', pricing === 'extras')}
      />
      {hasExtras &&
        extraChargeKinds.map((kind) => (
          <FormTextField
            key={kind}
            form={form}
            name={kind}
            label={`${extraChargeLabels[kind]}, up to (${region.currencySymbol})`}
            placeholder="Included"
            inputMode="decimal"
            returnKeyType="done"
          />
        ))}
      <FieldMessage error={form.submitCount > 0 ? form.errors.hasExtras : null} hint={hint} />
      {request.tripType === 'round' && (
        <>
          <FormTextField
            form={form}
            name="includedKm"
            label="Kilometres included"
            hint={`The route is ${formatDistance(request.distanceKm)}, there and back.`}
            inputMode="numeric"
            returnKeyType="done"
          />
          <SwitchRow
            title="Car stays with the rider"
            detail="From pickup until the return"
            value={carStaysWithRider}
            onChange={(value) => void form.setFieldValue('carStaysWithRider', value)}
          />
        </>
      )}
    </Stack>
  );
}
