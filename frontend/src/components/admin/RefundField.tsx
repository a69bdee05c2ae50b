import { formatAmount, formatAmountDigits, type MinorUnits, region } from '@farelane/domain';
import type { FormikProps } from 'formik';

import { ChipGroup } from '../ui/ChipGroup';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';
import { parseRefund } from './refundInput';

interface RefundFieldProps<Values> {
  form: Pick<FormikProps<Values>, 'values' | 'getFieldMeta' | 'getFieldHelpers'>;
  refundableAmount: MinorUnits;
}

export function RefundField<Values extends { refundText: string }>({
  form,
  refundableAmount,
}: RefundFieldProps<Values>) {
  if (refundableAmount === 0)
    return <FieldMessage hint="Nothing is left to refund on this trip." />;

  const { setValue } = form.getFieldHelpers<string>('refundText');
  const options = [
    { label: 'No refund', value: 0 },
    { label: 'Half', value: Math.floor(refundableAmount / 2) },
    { label: 'Full', value: refundableAmount },
  ];
  return (
    <>
      <ChipGroup
        label="Common refunds"
        options={options}
        value={parseRefund(form.values.refundText)}
        onChange={(amount) => void setValue(amount === 0 ? '' : formatAmountDigits(amount))}
      />
      <FormTextField
        form={form}
        name="refundText"
        label={`Refund in ${region.currencySymbol}`}
        placeholder="0"
        hint={`Up to ${formatAmount(refundableAmount)}. It comes off the operator’s earnings.`}
        inputMode="decimal"
        returnKeyType="done"
      />
    </>
  );
}
