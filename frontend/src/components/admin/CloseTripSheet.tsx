import {
  canTransitionTrip,
  commandSchemas,
  getFieldErrors,
  getRefundableAmount,
  limits,
  type Trip,
} from '@farelane/domain';
import { z } from 'zod';

import { useCommand } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { showToast } from '../../store/toastStore';
import { SendSheet } from '../data/SendSheet';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { RefundField } from './RefundField';
import { formatRefundClause, parseRefund, validateRefund } from './refundInput';

const draftSchema = z.object({
  outcome: commandSchemas.closeTrip.shape.outcome,
  note: z.string(),
  refundText: z.string(),
});
const noteSchema = commandSchemas.closeTrip.pick({ note: true });

const outcomeOptions = [
  { value: 'completed', label: 'As completed' },
  { value: 'cancelled', label: 'As cancelled' },
] as const;

/** Open while it is mounted. */
export function CloseTripSheet({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const command = useCommand('closeTrip');
  const refundableAmount = getRefundableAmount(trip);
  const canComplete = canTransitionTrip(trip.status, 'completed');
  const form = useDraftForm<z.infer<typeof draftSchema>>({
    draftKey: `tripClosure:${trip.id}`,
    draftSchema,
    initialValues: { outcome: canComplete ? 'completed' : 'cancelled', note: '', refundText: '' },
    validate: ({ note, refundText }) => ({
      ...getFieldErrors(noteSchema, { note }),
      ...validateRefund(refundText, refundableAmount),
    }),
    onSubmit: async ({ outcome, note, refundText }) => {
      const refundAmount = parseRefund(refundText) ?? 0;
      if (!(await command.run({ tripId: trip.id, outcome, note, refundAmount })).isOk) return false;
      onClose();
      showToast({ title: `The trip is ${outcome}`, tone: 'success' });
      return true;
    },
  });
  const { outcome, refundText } = form.values;

  return (
    <SendSheet
      isVisible
      title="Close trip"
      message={`${canComplete ? '' : 'It hasn’t started, so it can only be cancelled. '}Both sides are told, and this can’t be undone.`}
      confirmLabel={`${outcome === 'completed' ? 'Complete' : 'Cancel'} ${formatRefundClause(refundText)}`}
      isDestructive={outcome === 'cancelled'}
      isLoading={command.isPending}
      error={command.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      {canComplete && (
        <SegmentedControl
          label="Outcome"
          options={outcomeOptions}
          value={outcome}
          onChange={(value) => void form.setFieldValue('outcome', value)}
        />
      )}
      <FormTextField
        form={form}
        name="note"
        label="Reason, which the rider sees"
        multiline
        characterLimit={limits.maxTextLength}
      />
      <RefundField form={form} refundableAmount={refundableAmount} />
    </SendSheet>
  );
}
