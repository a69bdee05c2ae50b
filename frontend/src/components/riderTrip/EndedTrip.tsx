import type { CancellationRule, Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { useCanRateTrip } from '../../hooks/useCanRateTrip';
import { ReplaceDraftSheet } from '../tripForm/ReplaceDraftSheet';
import { useBookAgain } from '../tripForm/useBookAgain';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Row } from '../ui/Row';
import { StarRating } from '../ui/StarRating';
import { Text } from '../ui/Text';
import { DriverCard } from './DriverCard';
import { ReportStatusList } from './ReportStatusList';
import { ReturnToRequestButton } from './ReturnToRequestButton';
import { TripFacts } from './TripFacts';
import { TripMapLayout } from './TripMapLayout';
import { describeRefund } from './tripWording';

/** After these the rider's plans may have changed, so they get the form in place of a one-tap repost. */
const BOOK_AGAIN_RULES: CancellationRule[] = ['early', 'late', 'adminClosed'];

const QUICK_ACTION = { variant: 'neutral', isCompact: true, isFlexible: true } as const;

export function EndedTrip({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const refund = describeRefund(trip);
  const { cancellation, ratingStars } = trip;
  const hasReportedSinceEnd = trip.timeline.some(
    ({ kind, at }) => kind === 'problemReported' && at >= (trip.endedAt ?? 0),
  );
  return (
    <TripMapLayout trip={trip} footer={<EndedTripActions trip={trip} />}>
      {cancellation?.note ? (
        <Card variant="inset">
          <InfoRow icon="chatbox-outline" title="Reason" detail={cancellation.note} />
        </Card>
      ) : null}
      {refund && (
        <Banner
          tone={trip.refundStatus === 'paid' ? 'success' : 'primary'}
          icon="card-outline"
          {...refund}
        />
      )}
      {cancellation?.rule === 'riderAbsent' && !hasReportedSinceEnd && (
        <Banner
          tone="warning"
          title="Were you at the pickup?"
          detail="Tell us what happened. If the driver was wrong, we can refund the rest."
          action={{
            label: 'Dispute this',
            onPress: () =>
              navigation.navigate('ReportProblem', { tripId: trip.id, category: 'absenceDispute' }),
          }}
        />
      )}
      {ratingStars !== null && (
        <Card variant="inset">
          <Row justify="space-between" canWrap>
            <Text variant="label">Your rating</Text>
            <StarRating stars={ratingStars} size={20} />
          </Row>
        </Card>
      )}
      <ReportStatusList trip={trip} />
      {trip.status === 'completed' && <DriverCard trip={trip} />}
      {trip.paymentRef !== null && (
        <Button
          label="Report a problem"
          icon="flag-outline"
          variant="text"
          onPress={() => navigation.navigate('ReportProblem', { tripId: trip.id })}
        />
      )}
      <TripFacts trip={trip} />
    </TripMapLayout>
  );
}

function EndedTripActions({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const { bookAgain, sheetProps } = useBookAgain();
  const canRate = useCanRateTrip(trip);
  const { id: tripId, cancellation } = trip;

  const canRepost = cancellation !== null && !BOOK_AGAIN_RULES.includes(cancellation.rule);

  function renderPrimaryButton() {
    if (canRate)
      return (
        <Button
          label="Rate trip"
          icon="star-outline"
          onPress={() => navigation.navigate('RateTrip', { tripId })}
        />
      );
    if (canRepost) return <ReturnToRequestButton trip={trip} />;
    return <Button label="Book again" icon="repeat-outline" onPress={() => bookAgain(trip)} />;
  }

  return (
    <>
      {trip.paymentRef !== null && (
        <Row gap="sm" canWrap>
          <Button
            {...QUICK_ACTION}
            label="Receipt"
            icon="receipt-outline"
            onPress={() => navigation.navigate('Receipt', { tripId })}
          />
          {canRate && (
            <Button
              {...QUICK_ACTION}
              label="Book again"
              icon="repeat-outline"
              onPress={() => bookAgain(trip)}
            />
          )}
        </Row>
      )}
      {renderPrimaryButton()}
      <ReplaceDraftSheet {...sheetProps} />
    </>
  );
}
