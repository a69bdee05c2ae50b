import {
  clampNumber,
  formatAmount,
  formatAmountDigits,
  getPriceStep,
  limits,
  parseAmount,
  region,
} from '@farelane/domain';

import { AmountInput } from '../ui/AmountInput';
import { Button } from '../ui/Button';
import { FormSection } from './FormSection';
import type { TripFormState } from './useTripForm';

function getCaption({ guide, estimate, priceText, routeError }: TripFormState): string | null {
  if (routeError) return null;
  if (!guide) {
    return estimate.failure
      ? 'The fare guide didn’t load. Name your own price.'
      : 'Working out the fare guide…';
  }
  const range = `Fare guide ${formatAmount(guide.low)} to ${formatAmount(guide.high)}`;
  const isLow = (parseAmount(priceText) ?? guide.low) < guide.low;
  return isLow ? `${range}. A lower offer may get no quotes.` : range;
}

export function PriceField({ tripForm }: { tripForm: TripFormState }) {
  const { form, guide, estimate, priceText, routeError, changePrice } = tripForm;
  const price = parseAmount(priceText);

  function stepPrice(direction: 1 | -1): void {
    const currentPrice = price ?? guide?.suggested ?? 0;
    const step = getPriceStep(currentPrice);
    const newPrice = clampNumber(currentPrice + direction * step, step, limits.maxAmount);
    changePrice(formatAmountDigits(newPrice));
  }

  return (
    <FormSection tripForm={tripForm} fields={['priceText']}>
      <AmountInput
        label="Your offer"
        currencySymbol={region.currencySymbol}
        value={priceText}
        onChangeText={changePrice}
        onDecrease={() => stepPrice(-1)}
        onIncrease={() => stepPrice(1)}
        onBlur={() => void form.setFieldTouched('priceText')}
        caption={getCaption(tripForm)}
        error={form.touched.priceText ? form.errors.priceText : null}
      />
      {estimate.failure && !routeError && (
        <Button
          label="Load the fare guide"
          icon="refresh"
          variant="text"
          onPress={estimate.retry}
        />
      )}
    </FormSection>
  );
}
