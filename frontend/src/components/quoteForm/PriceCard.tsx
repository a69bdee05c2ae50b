import {
  clampNumber,
  formatAmount,
  formatAmountDigits,
  getPriceStep,
  getQuotePriceRange,
  type MinorUnits,
  parseAmount,
  region,
} from '@farelane/domain';
import type { FormikProps } from 'formik';
import { useWindowDimensions } from 'react-native';

import { AmountInput } from '../ui/AmountInput';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import type { QuoteValues } from './quoteValues';

/** Price steps above the rider's offer. */
const QUICK_STEP_COUNTS = [0, 1, 2, 4];
/** A narrower screen has room for three quick prices. */
const MIN_WIDE_SCREEN_WIDTH = 375;

export function PriceCard({ form, offer }: { form: FormikProps<QuoteValues>; offer: MinorUnits }) {
  const { min, max } = getQuotePriceRange(offer);
  const price = parseAmount(form.values.price);
  const stepOrigin = price ?? offer;
  const isWide = useWindowDimensions().width >= MIN_WIDE_SCREEN_WIDTH;
  const stepCounts = isWide ? QUICK_STEP_COUNTS : QUICK_STEP_COUNTS.slice(0, 3);
  const quickPrices = stepCounts
    .map((count) => offer + count * getPriceStep(offer))
    .filter((quickPrice) => quickPrice <= max);
  const setPriceText = (text: string) => void form.setFieldValue('price', text);
  const setPrice = (amount: MinorUnits) =>
    setPriceText(formatAmountDigits(clampNumber(amount, min, max)));

  return (
    <Card>
      <AmountInput
        label="Your quote"
        currencySymbol={region.currencySymbol}
        value={form.values.price}
        onChangeText={setPriceText}
        onBlur={() => void form.setFieldTouched('price')}
        onDecrease={() => setPrice(stepOrigin - getPriceStep(stepOrigin - 1))}
        onIncrease={() => setPrice(stepOrigin + getPriceStep(stepOrigin))}
        caption={`Allowed ${formatAmount(min)} to ${formatAmount(max)}`}
        error={form.touched.price ? form.errors.price : null}
      />
      <ChipGroup
        label="Quick prices"
        options={quickPrices.map((value) => ({ value, label: formatAmount(value) }))}
        value={price}
        onChange={setPrice}
        canWrap
      />
    </Card>
  );
}
