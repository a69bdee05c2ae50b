import { formatAmount, formatAmountDigits, type MinorUnits, region } from '@farelane/domain';
import type { FormikProps } from 'formik';

import { Chip } from '../ui/Chip';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Row';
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
  const choices = [
    { label: 'No refund', amount: 0 },
    { label: 'Half', amount: Math.floor(refundableAmount / 2) },
    { label: 'Full', amount: refundableAmount },
  ];
  return (
    <>
      <Row gap="sm" role="radiogroup" aria-label="Common refunds">
        {choices.map(({ label, amount }) => (
          <Chip
            key={label}
            label={label}
            isSelected={parseRefund(form.values.refundText) === amount}
            isFlexible
            onPress={() => void setValue(amount === 0 ? '' : formatAmountDigits(amount))}
          />
        ))}
      </Row>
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
