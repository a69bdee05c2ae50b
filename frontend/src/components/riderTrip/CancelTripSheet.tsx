import {
  type CommandInput,
  type FixedRefundRule,
  formatAmount,
  getCancellationTerms,
  getRefundableAmount,
  type Trip,
} from '@farelane/domain';
import { useState } from 'react';

import { useCommand } from '../../hooks/useAction';
import { getServerNow } from '../../store/clockStore';
import { SendSheet } from '../data/SendSheet';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';

const messageByRule: Partial<Record<FixedRefundRule, string>> = {
  beforePayment: 'It costs nothing. Your quotes come back if the request hasn’t expired.',
  early: 'You’re cancelling early, so it costs nothing.',
  late: 'Pickup is close, so the operator’s late cancellation terms apply.',
  driverLate: 'Your driver is late, so it costs nothing.',
  vehicleChanged: 'The car or driver changed, so it costs nothing.',
  wrongVehicle:
    'Don’t get in or give your code. You get this refund now, and our team reviews the rest.',
};

interface CancelTripSheetProps {
  trip: Trip;
  cause: CommandInput<'cancelTripAsRider'>['cause'];
  onClose: () => void;
  onCancelled?: () => void;
}

export function CancelTripSheet({
  trip,
  cause,
  onClose,
  onCancelled = onClose,
}: CancelTripSheetProps) {
  const cancelTrip = useCommand('cancelTripAsRider');
  // Fixed while the sheet is open: the amount never changes under the rider's finger.
  const [openingTerms] = useState(() => getCancellationTerms(trip, cause, getServerNow()));
  const [refundAmount, setRefundAmount] = useState(openingTerms?.refundAmount ?? 0);
  const paidAmount = getRefundableAmount(trip);

  async function sendCancellation() {
    const result = await cancelTrip.run({
      tripId: trip.id,
      cause,
      expectedRefundAmount: refundAmount,
    });
    if (result.isOk) onCancelled();
    else if (result.failure.refundAmount !== undefined)
      setRefundAmount(result.failure.refundAmount);
  }

  return (
    <SendSheet
      isVisible
      isDestructive
      onClose={onClose}
      title={cause === 'wrongVehicle' ? 'Report and cancel?' : 'Cancel this trip?'}
      message={
        openingTerms?.refundAmount === refundAmount ? messageByRule[openingTerms.rule] : undefined
      }
      confirmLabel={
        refundAmount > 0 ? `Cancel and get ${formatAmount(refundAmount)} back` : 'Yes, cancel trip'
      }
      cancelLabel="Keep trip"
      onConfirm={() => void sendCancellation()}
      isLoading={cancelTrip.isPending}
      error={cancelTrip.errorMessage}
    >
      {paidAmount > 0 && (
        <Card variant="inset">
          <DetailRow label="You paid" value={formatAmount(paidAmount)} />
          <DetailRow label="Cancellation fee" value={formatAmount(refundAmount - paidAmount)} />
          <Divider />
          <DetailRow
            label="Your refund"
            value={formatAmount(refundAmount)}
            valueColor="success"
            isTotal
          />
        </Card>
      )}
    </SendSheet>
  );
}
