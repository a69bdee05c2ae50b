import { formatAmount, type RequestPreview } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { useCommand } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { playErrorHaptic, playSuccessHaptic } from '../../services/haptics';
import { showToast } from '../../store/toastStore';
import { useRememberVehicle } from '../fleet/useRememberVehicle';
import {
  type QuoteValues,
  quoteValuesSchema,
  toQuoteFormErrors,
  toQuoteInput,
  validateQuoteValues,
} from './quoteValues';

export const getQuoteDraftKey = (requestId: string): string => `quote:${requestId}`;

/** Sends the quote and leaves the screen, so that the next request is one tap away. */
export function useQuoteForm(request: RequestPreview, initialValues: QuoteValues) {
  const navigation = useNavigation();
  const sendQuote = useCommand('sendQuote');
  const rememberVehicle = useRememberVehicle();

  const form = useDraftForm({
    draftKey: getQuoteDraftKey(request.id),
    draftSchema: quoteValuesSchema,
    initialValues,
    validate: (values) => validateQuoteValues(values, request),
    onSubmit: async (values, { setErrors }) => {
      const input = toQuoteInput(values, request);
      const result = await sendQuote.run({ ...input, requestId: request.id });
      if (!result.isOk) {
        playErrorHaptic();
        setErrors(toQuoteFormErrors(result.failure.fieldErrors ?? {}));
        return false;
      }
      playSuccessHaptic();
      showToast({
        tone: 'success',
        title: 'Quote sent',
        detail: `${formatAmount(input.price)} to ${request.dropoff.label}`,
      });
      void rememberVehicle(values);
      if (navigation.isFocused()) navigation.goBack();
      return true;
    },
  });
  return { form, sendQuote };
}
