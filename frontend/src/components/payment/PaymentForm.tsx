import { formatAmount, formatTime, type Trip } from '@farelane/domain';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAdapters } from '../../adapters/AdaptersContext';
import type { CardFormHandle } from '../../adapters/types';
import { getFailureMessage } from '../../constants/failureMessages';
import { useAction } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { sendCommand } from '../../services/callables';
import type { Failure, FailureReason } from '../../services/failures';
import { playErrorHaptic } from '../../services/haptics';
import { SendButton } from '../data/SendButton';
import { StackScreen } from '../data/StackScreen';
import { CancelTripSheet } from '../riderTrip/CancelTripSheet';
import { CountdownBadge } from '../trips/CountdownBadge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { FareCard } from './FareCard';

const titleByReason: Partial<Record<FailureReason, string>> = {
  paymentDeclined: 'Your card was declined',
  paymentTimedOut: 'The payment timed out',
};

/** The last attempt's failure as the server stored it, which outlasts this screen. */
function getStoredFailure({ paymentFailure }: Trip): Failure | null {
  if (paymentFailure === null) return null;
  return { reason: paymentFailure === 'declined' ? 'paymentDeclined' : 'paymentTimedOut' };
}

export function PaymentForm({ trip }: { trip: Trip }) {
  const navigation = useStackNavigation();
  const { CardForm } = useAdapters();
  const cardForm = useRef<CardFormHandle>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  // One action covers the tokenisation too, so a double tap makes one token and one charge.
  const payment = useAction(async (client, form: CardFormHandle | null) => {
    const cardToken = await form?.tokenize();
    if (cardToken) await sendCommand(client, 'payTrip', { tripId: trip.id, cardToken });
  });
  const failure = payment.failure ?? getStoredFailure(trip);

  async function sendPayment() {
    Keyboard.dismiss();
    if (!(await payment.run(cardForm.current)).isOk) playErrorHaptic();
  }

  return (
    <StackScreen
      title="Payment"
      trailing={
        <CountdownBadge endsAt={trip.paymentDueAt} formatLabel={(time) => `${time} left to pay`} />
      }
      footer={
        CardForm && (
          <>
            <Text variant="detail" color="secondaryText" align="center">
              Your quote is held until {formatTime(trip.paymentDueAt)}.
            </Text>
            <SendButton
              label={failure ? 'Retry payment' : `Pay ${formatAmount(trip.fare)}`}
              icon={failure ? 'refresh' : 'lock-closed-outline'}
              isLoading={payment.isPending}
              onPress={() => void sendPayment()}
            />
          </>
        )
      }
    >
      <FareCard trip={trip} />
      {CardForm ? (
        <Card>
          <Text variant="bodyStrong" role="heading">
            Pay by card
          </Text>
          {failure && !payment.isPending && (
            <Banner
              tone="danger"
              title={titleByReason[failure.reason] ?? 'We couldn’t confirm your payment'}
              detail={getFailureMessage(failure)}
            />
          )}
          <CardForm ref={cardForm} isDisabled={payment.isPending} />
        </Card>
      ) : (
        <Banner
          tone="warning"
          icon="card-outline"
          title="Payments are unavailable"
          detail="You haven’t been charged, and the trip isn’t confirmed. Cancel it and try again later."
        />
      )}
      <SendButton
        label="Cancel trip"
        variant="dangerText"
        isDisabled={payment.isPending}
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && (
        <CancelTripSheet
          trip={trip}
          cause="changeOfPlans"
          onClose={() => setIsCancelling(false)}
          onCancelled={() => navigation.popTo('QuoteBoard', { requestId: trip.requestId })}
        />
      )}
    </StackScreen>
  );
}
