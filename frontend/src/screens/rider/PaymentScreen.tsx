import type { Trip } from '@farelane/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { PaymentClosed } from '../../components/payment/PaymentClosed';
import { PaymentForm } from '../../components/payment/PaymentForm';
import { TripDocumentScreen } from '../../components/trips/TripDocumentScreen';
import { useHasPassed } from '../../hooks/useServerTime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ScreenProps } from '../../navigation/routes';
import { playSuccessHaptic } from '../../services/haptics';

export function PaymentScreen({ route }: ScreenProps<'Payment'>) {
  return (
    <TripDocumentScreen tripId={route.params.tripId} title="Payment">
      {(trip) => <Payment trip={trip} />}
    </TripDocumentScreen>
  );
}

function Payment({ trip }: { trip: Trip }) {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const hasDeadlinePassed = useHasPassed(trip.paymentDueAt);
  const tripId = trip.id;
  const isPaid = trip.paymentRef !== null;

  // The trip decides, not the reply: a charge that timed out can settle later.
  useEffect(() => {
    if (!isPaid || !isFocused) return;
    playSuccessHaptic();
    // Home keeps its key, and so stays mounted.
    const homeKey = navigation.getState().routes[0]?.key;
    navigation.reset({
      index: 1,
      routes: [
        { name: 'RiderHome', key: homeKey },
        { name: 'TripDetail', params: { tripId } },
      ],
    });
  }, [isFocused, isPaid, navigation, tripId]);

  const isClosed = !isPaid && (trip.status === 'cancelled' || hasDeadlinePassed);
  return isClosed ? <PaymentClosed trip={trip} /> : <PaymentForm trip={trip} />;
}
