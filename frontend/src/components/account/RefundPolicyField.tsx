import { durations, formatAmount, getLateRefundAmount, HOUR_MS, limits } from '@farelane/domain';

import { FieldMessage } from '../ui/FieldMessage';
import { SectionHeader } from '../ui/SectionHeader';
import { Stepper } from '../ui/Stepper';

const PERCENT_STEP = 5;
const EXAMPLE_FARE = 2000_00;

interface RefundPolicyFieldProps {
  percent: number;
  onChange: (percent: number) => void;
}

export function RefundPolicyField({ percent, onChange }: RefundPolicyFieldProps) {
  const leadHours = durations.freeCancellationLead / HOUR_MS;
  const exampleRefund = formatAmount(getLateRefundAmount(EXAMPLE_FARE, percent));
  return (
    <>
      <SectionHeader title="Late cancellations" />
      <Stepper
        label="Refund"
        value={percent}
        valueText={`${percent}%`}
        min={limits.minLateRefundPercent}
        max={100}
        step={PERCENT_STEP}
        onChange={onChange}
      />
      <FieldMessage
        hint={`A rider who cancels within ${leadHours} hours of pickup gets ${exampleRefund} of a ${formatAmount(EXAMPLE_FARE)} fare back. Booked trips keep their terms.`}
      />
    </>
  );
}
