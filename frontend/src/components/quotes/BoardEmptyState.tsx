import type { RequestStatus, TripRequest } from '@farelane/domain';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { WaitingIllustration } from '../illustrations/WaitingIllustration';
import { EmptyState } from '../ui/EmptyState';

/** A board without quotes. */
export function BoardEmptyState({
  request,
  status,
}: {
  request: TripRequest;
  status: RequestStatus;
}) {
  const isOffline = useIsOffline();
  if (status === 'booked') return null;
  const arrivalNote = isOffline
    ? 'New quotes appear when you’re back online.'
    : 'We’ll tell you when one arrives.';
  return (
    <View style={styles.container}>
      {status === 'open' && (
        <EmptyState
          illustration={<WaitingIllustration carType={request.carType} />}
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

const styles = StyleSheet.create({ container: { paddingTop: spacing.xxl } });
