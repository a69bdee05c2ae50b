import {
  clampNumber,
  type FieldErrors,
  formatAmount,
  formatAmountDigits,
  getAmountError,
  getPriceStep,
  limits,
  type MinorUnits,
  parseAmount,
  region,
  type TripRequest,
} from '@farelane/domain';
import { z } from 'zod';

import { useCommand } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { showToast } from '../../store/toastStore';
import { SendSheet } from '../data/SendSheet';
import { AmountInput } from '../ui/AmountInput';

const draftSchema = z.object({ priceText: z.string() });

function validateRaise(priceText: string, currentOffer: MinorUnits): FieldErrors {
  const amountError = getAmountError(priceText);
  if (amountError) return { priceText: amountError };
  const isHigher = (parseAmount(priceText) ?? 0) > currentOffer;
  return isHigher ? {} : { priceText: `Offer more than ${formatAmount(currentOffer)}` };
}

export function RaiseOfferSheet({
  request,
  onClose,
}: {
  request: TripRequest;
  onClose: () => void;
}) {
  const raiseOffer = useCommand('raiseOffer');
  const currentOffer = request.proposedPrice;
  const step = getPriceStep(currentOffer);
  const formatStepped = (amount: MinorUnits): string =>
    formatAmountDigits(clampNumber(amount, currentOffer + step, limits.maxAmount));

  const form = useDraftForm({
    draftKey: `raiseOffer:${request.id}`,
    draftSchema,
    initialValues: { priceText: formatStepped(currentOffer) },
    validate: ({ priceText }) => validateRaise(priceText, currentOffer),
    onSubmit: async ({ priceText }) => {
      const proposedPrice = parseAmount(priceText) ?? currentOffer;
      const { isOk } = await raiseOffer.run({ requestId: request.id, proposedPrice });
      if (isOk) {
        showToast({ tone: 'success', title: `Offer raised to ${formatAmount(proposedPrice)}` });
        onClose();
      }
      return isOk;
    },
  });
  const amount = parseAmount(form.values.priceText);
  const setPriceText = (text: string) => void form.setFieldValue('priceText', text);

  return (
    <SendSheet
      isVisible
      onClose={onClose}
      title="Raise your offer"
      message="Operators who found it too low see your request again. The quotes you have stay valid."
      confirmLabel={amount === null ? 'Send offer' : `Offer ${formatAmount(amount)}`}
      onConfirm={form.handleSubmit}
      isLoading={raiseOffer.isPending}
      error={raiseOffer.errorMessage}
    >
      <AmountInput
        label="New offer"
        currencySymbol={region.currencySymbol}
        value={form.values.priceText}
        onChangeText={setPriceText}
        onDecrease={() => setPriceText(formatStepped((amount ?? currentOffer) - step))}
        onIncrease={() => setPriceText(formatStepped((amount ?? currentOffer) + step))}
        caption={`You’re offering ${formatAmount(currentOffer)} now`}
        error={form.submitCount > 0 ? form.errors.priceText : null}
      />
    </SendSheet>
  );
}
