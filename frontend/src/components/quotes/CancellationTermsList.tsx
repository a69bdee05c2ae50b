import {
  type EpochMs,
  formatAmount,
  formatDate,
  formatTime,
  getFreeCancellationEndsAt,
  getLateRefundAmount,
  type MinorUnits,
} from '@farelane/domain';

import { useHasPassed } from '../../hooks/useServerTime';
import { InfoRow } from '../ui/InfoRow';
import { Stack } from '../ui/Stack';

interface CancellationTermsListProps {
  fare: MinorUnits;
  lateRefundPercent: number;
  pickupAt: EpochMs;
}

/** The refund policy in rupees and clock time. */
export function CancellationTermsList({
  fare,
  lateRefundPercent,
  pickupAt,
}: CancellationTermsListProps) {
  const freeUntil = getFreeCancellationEndsAt(pickupAt);
  const isLate = useHasPassed(freeUntil);
  const lateRefund = getLateRefundAmount(fare, lateRefundPercent);
  const hasLateFee = lateRefund < fare;
  const lateFee = formatAmount(fare - lateRefund);
  return (
    <Stack>
      {!(hasLateFee && isLate) && (
        <InfoRow
          icon="refresh-circle-outline"
          iconColor="success"
          title={
            hasLateFee
              ? `Cancel free before ${formatTime(freeUntil)}, ${formatDate(freeUntil)}`
              : 'Cancel free until the trip starts'
          }
          detail={`You get the full ${formatAmount(fare)} back`}
        />
      )}
      {hasLateFee && (
        <InfoRow
          icon="alert-circle-outline"
          iconColor="warning"
          title={
            isLate
              ? `Cancelling costs ${lateFee}`
              : `From ${formatTime(freeUntil)}, cancelling costs ${lateFee}`
          }
          detail={`You get ${formatAmount(lateRefund)} back`}
        />
      )}
    </Stack>
  );
}
