import type { RequestStatus, TripRequest } from '@farelane/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CarIllustration } from '../illustrations/CarIllustration';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { WaitingIllustration } from '../illustrations/WaitingIllustration';
import { EmptyState } from '../ui/EmptyState';

/** On a shorter window the pulse would push the text off the screen. */
const MIN_HEIGHT_FOR_PULSE = 700;

/** A board without quotes. */
export function BoardEmptyState({
  request,
  status,
}: {
  request: TripRequest;
  status: RequestStatus;
}) {
  const isOffline = useIsOffline();
  const hasSpace = useWindowDimensions().height >= MIN_HEIGHT_FOR_PULSE;
  if (status === 'booked') return null;
  const arrivalNote = isOffline ? 'Reconnect to see new ones.' : 'We’ll tell you when one arrives.';
  return (
    <View style={hasSpace && styles.container}>
      {status === 'open' && (
        <EmptyState
          illustration={
            hasSpace ? (
              <WaitingIllustration carType={request.carType} />
            ) : (
              <CarIllustration carType={request.carType} width={168} />
            )
          }
          title="Waiting for quotes"
          detail={`${arrivalNote} Nothing is booked until you accept a quote.`}
        />
      )}
      {status === 'expired' && (
        <EmptyState
          illustration={<EmptyIllustration icon="time-outline" tone="warning" />}
          title="This request expired"
          detail="No quote came in time, so nothing is booked. Post it again to ask operators once more."
        />
      )}
      {status === 'cancelled' && (
        <EmptyState
          illustration={<EmptyIllustration icon="close-circle-outline" />}
          title="You cancelled this request"
          detail="Nothing is booked, and you weren’t charged."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.xxxl } });
