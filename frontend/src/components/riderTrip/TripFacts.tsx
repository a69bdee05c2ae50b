import {
  formatCount,
  formatDateTime,
  formatDistance,
  isAwaitingPickup,
  type Trip,
} from '@farelane/domain';

import { CancellationTermsList } from '../quotes/CancellationTermsList';
import { QuoteTermsList } from '../quotes/QuoteTermsList';
import { RouteSummary } from '../trips/RouteSummary';
import { getPaymentCaption } from '../trips/statusBadges';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { InfoRow } from '../ui/InfoRow';

/** The route, times and terms that were booked. */
export function TripFacts({ trip }: { trip: Trip }) {
  const passenger = trip.contact?.passenger;
  return (
    <Card variant="outlined">
      <RouteSummary
        route={trip.contact ?? trip}
        amount={trip.fare}
        amountCaption={getPaymentCaption(trip)}
      />
      <Divider />
      <InfoRow
        icon="calendar-outline"
        title={formatDateTime(trip.pickupAt)}
        detail={`${formatDistance(trip.distanceKm)} · ${formatCount(trip.passengers, 'passenger')}`}
      />
      {trip.returnAt !== null && (
        <InfoRow
          icon="return-down-back-outline"
          title={`Return ${formatDateTime(trip.returnAt)}`}
        />
      )}
      {passenger && <InfoRow icon="person-outline" title={`Booked for ${passenger.name}`} />}
      {trip.note ? <InfoRow icon="chatbox-outline" title="Your note" detail={trip.note} /> : null}
      {trip.status !== 'cancelled' && <QuoteTermsList terms={trip.terms} />}
      {isAwaitingPickup(trip) && (
        <CancellationTermsList
          fare={trip.fare}
          lateRefundPercent={trip.lateRefundPercent}
          pickupAt={trip.pickupAt}
        />
      )}
    </Card>
  );
}
