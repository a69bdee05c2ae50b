import {
  formatCount,
  formatDateTime,
  formatDistance,
  type Trip,
  tripTypeLabels,
} from '@farelane/domain';
import type { ComponentProps } from 'react';

import { QuoteTermsList } from '../quotes/QuoteTermsList';
import { RouteSummary } from '../trips/RouteSummary';
import { getPaymentCaption } from '../trips/statusBadges';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { InfoRow } from '../ui/InfoRow';

interface TripDetailsProps {
  trip: Trip;
  variant: ComponentProps<typeof Card>['variant'];
  hasFare?: boolean;
}

/** What was agreed: doors, note, times and terms. */
export function TripDetails({ trip, variant, hasFare = false }: TripDetailsProps) {
  const { contact, returnAt } = trip;
  const facts = [
    tripTypeLabels[trip.tripType],
    formatDistance(trip.distanceKm),
    formatCount(trip.passengers, 'passenger'),
  ];
  return (
    <Card variant={variant}>
      <RouteSummary
        route={contact ?? trip}
        amount={hasFare ? trip.fare : undefined}
        amountCaption={getPaymentCaption(trip)}
      />
      <Divider />
      {trip.note ? <InfoRow icon="chatbox-outline" title={`“${trip.note}”`} /> : null}
      <InfoRow
        icon="calendar-outline"
        title={formatDateTime(trip.pickupAt)}
        detail={facts.join(' · ')}
      />
      {returnAt !== null && (
        <InfoRow icon="arrow-undo-outline" title={formatDateTime(returnAt)} detail="Return" />
      )}
      {contact?.passenger && (
        <InfoRow
          icon="people-outline"
          title={`Booked by ${contact.rider.name}`}
          detail={`For ${contact.passenger.name}`}
        />
      )}
      <QuoteTermsList terms={trip.terms} />
    </Card>
  );
}
