import {
  type CommandInput,
  commandSchemas,
  formatAmount,
  getCancellationRefund,
  getFieldErrors,
  getRefundableAmount,
  limits,
  type Trip,
} from '@farelane/domain';
import { z } from 'zod';

import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { sendCommand } from '../../services/callables';
import { waitForPingUpload } from '../../store/pingUploader';
import { SendSheet } from '../data/SendSheet';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Row';

const COMMON_REASONS = ['Car broke down', 'No driver', 'Road closed'];
const draftSchema = z.object({ note: z.string() });

interface CancelTripSheetProps {
  trip: Trip;
  cause: CommandInput<'cancelTripAsOperator'>['cause'];
  onClose: () => void;
}

export function CancelTripSheet({ trip, cause, onClose }: CancelTripSheetProps) {
  const isRiderAbsent = cause === 'riderAbsent';
  const cancelTrip = useAction(async (client, input: CommandInput<'cancelTripAsOperator'>) => {
    // The server takes the recent pings as proof that the driver waited.
    if (isRiderAbsent) await waitForPingUpload();
    return sendCommand(client, 'cancelTripAsOperator', input);
  });
  const form = useDraftForm({
    draftKey: `cancelTrip:${trip.id}:${cause}`,
    draftSchema,
    initialValues: { note: isRiderAbsent ? 'Nobody came to the pickup.' : '' },
    validate: ({ note }) =>
      getFieldErrors(commandSchemas.cancelTripAsOperator, { tripId: trip.id, cause, note }),
    onSubmit: async ({ note }) => (await cancelTrip.run({ tripId: trip.id, cause, note })).isOk,
  });
  const paidAmount = getRefundableAmount(trip);
  const refundAmount = getCancellationRefund(
    trip,
    isRiderAbsent ? 'riderAbsent' : 'operatorCancelled',
  );

  function getMessage(): string {
    if (isRiderAbsent) return 'Call once more first. The rider can dispute this.';
    return paidAmount > 0
      ? 'This counts in the cancellation rate that riders see on your quotes.'
      : 'The rider hasn’t paid, so there is nothing to refund.';
  }

  return (
    <SendSheet
      isVisible
      isDestructive
      onClose={onClose}
      title={isRiderAbsent ? 'Rider didn’t come?' : 'Cancel this trip?'}
      message={getMessage()}
      confirmLabel={
        refundAmount > 0 ? `Cancel and refund ${formatAmount(refundAmount)}` : 'Yes, cancel trip'
      }
      cancelLabel={isRiderAbsent ? 'Keep waiting' : 'Keep trip'}
      isLoading={cancelTrip.isPending}
      error={cancelTrip.errorMessage}
      onConfirm={() => void form.submitForm()}
    >
      <FormTextField
        form={form}
        name="note"
        label="Reason, shown to the rider"
        characterLimit={limits.maxTextLength}
        error={cancelTrip.failure?.fieldErrors?.note}
      />
      {!isRiderAbsent && (
        <Row gap="sm" canWrap>
          {COMMON_REASONS.map((note) => (
            <Chip key={note} label={note} onPress={() => void form.setValues({ note })} />
          ))}
        </Row>
      )}
      {paidAmount > 0 && (
        <Card variant="inset">
          <DetailRow label="Rider paid" value={formatAmount(paidAmount)} />
          <DetailRow label="Refund to the rider" value={formatAmount(-refundAmount)} />
          <Divider />
          <DetailRow label="You keep" value={formatAmount(paidAmount - refundAmount)} isTotal />
        </Card>
      )}
    </SendSheet>
  );
}
