import {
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
import { RefundField } from './RefundField';
import { formatRefundClause, parseRefund, validateRefund } from './refundInput';

const draftSchema = z.object({ response: z.string(), refundText: z.string() });
const responseSchema = commandSchemas.resolveReport.pick({ response: true });

interface AnswerReportSheetProps {
  trip: Trip;
  reportId: string;
  onClose: () => void;
}

/** Open while it is mounted. */
export function AnswerReportSheet({ trip, reportId, onClose }: AnswerReportSheetProps) {
  const command = useCommand('resolveReport');
  const refundableAmount = getRefundableAmount(trip);
  const form = useDraftForm({
    draftKey: `reportAnswer:${reportId}`,
    draftSchema,
    initialValues: { response: '', refundText: '' },
    validate: ({ response, refundText }) => ({
      ...getFieldErrors(responseSchema, { response }),
      ...validateRefund(refundText, refundableAmount),
    }),
    onSubmit: async ({ response, refundText }) => {
      const refundAmount = parseRefund(refundText) ?? 0;
      if (!(await command.run({ reportId, response, refundAmount })).isOk) return false;
      onClose();
      showToast({ title: 'Your answer was sent', tone: 'success' });
      return true;
    },
  });

  return (
    <SendSheet
      isVisible
      title="Answer report"
      confirmLabel={`Send ${formatRefundClause(form.values.refundText)}`}
      isLoading={command.isPending}
      error={command.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="response"
        label="Answer to the rider"
        multiline
        characterLimit={limits.maxTextLength}
      />
      <RefundField form={form} refundableAmount={refundableAmount} />
    </SendSheet>
  );
}
