import type { Trip } from '@farelane/domain';

import { StackScreen } from '../data/StackScreen';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { ReturnToRequestButton } from '../riderTrip/ReturnToRequestButton';
import { cancellationTextByRule } from '../riderTrip/tripWording';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

/** An unpaid trip that is cancelled, or past its deadline and about to be. */
export function PaymentClosed({ trip }: { trip: Trip }) {
  const rule = trip.cancellation?.rule ?? 'paymentTimeout';
  const { title, detail } = cancellationTextByRule[rule];
  // A charge can still be in flight when the deadline passes.
  const mayBeCharged = rule === 'paymentTimeout' || trip.paymentFailure === 'timedOut';
  const chargeNote = mayBeCharged
    ? 'If your card was charged, it is refunded in full.'
    : 'You haven’t been charged.';
  useAnnouncement(title);
  return (
    <StackScreen
      title="Payment"
      footer={
        trip.status === 'cancelled' ? (
          <ReturnToRequestButton trip={trip} />
        ) : (
          <Text variant="detail" color="secondaryText" align="center">
            Releasing your booking. In a minute you can choose again.
          </Text>
        )
      }
    >
      <EmptyState
        illustration={
          <EmptyIllustration
            icon={rule === 'paymentTimeout' ? 'time-outline' : 'close-circle-outline'}
            tone="warning"
          />
        }
        title={title}
        detail={`${detail} ${chargeNote}`}
      />
    </StackScreen>
  );
}
