import {
  formatAmount,
  formatDateTime,
  formatDistance,
  getRefundableAmount,
  type Trip,
  tripTypeLabels,
} from '@farelane/domain';

import { QuoteTermsList } from '../quotes/QuoteTermsList';
import { RouteSummary } from '../trips/RouteSummary';
import { getPaymentCaption, getTripBadge } from '../trips/statusBadges';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { ListGroup } from '../ui/ListGroup';
import { NumberPlate } from '../ui/NumberPlate';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { PersonRow, UserRow } from './PersonRow';

export function TripOverviewCard({ trip }: { trip: Trip }) {
  const facts = [
    tripTypeLabels[trip.tripType],
    formatDistance(trip.distanceKm),
    trip.returnAt !== null && `Returns ${formatDateTime(trip.returnAt)}`,
    trip.vehicle.carModel,
  ];
  return (
    <Card>
      <Row gap="sm" justify="space-between" canWrap>
        <Badge {...getTripBadge(trip)} />
        <Text variant="detail" color="secondaryText">
          {formatDateTime(trip.pickupAt)}
        </Text>
      </Row>
      <RouteSummary
        route={trip.contact ?? trip}
        amount={trip.fare}
        amountCaption={getPaymentCaption(trip)}
      />
      <Text variant="detail" color="secondaryText">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {trip.vehicle.plate ? <NumberPlate plate={trip.vehicle.plate} /> : null}
    </Card>
  );
}

export function TripPartiesCard({ trip }: { trip: Trip }) {
  const { contact, operator, vehicle } = trip;
  return (
    <Card gap="xs">
      <SectionHeader title="People" />
      <ListGroup variant="plain">
        <UserRow userId={trip.riderId} caption="Rider" />
        {contact?.passenger && <PersonRow {...contact.passenger} caption="Passenger" />}
        <UserRow userId={trip.operatorId} caption={operator.companyName || 'Operator'} />
        {vehicle.driverName ? (
          <PersonRow name={vehicle.driverName} phone={contact?.driverPhone} caption="Driver" />
        ) : null}
      </ListGroup>
    </Card>
  );
}

export function TripMoneyCard({ trip }: { trip: Trip }) {
  return (
    <Card>
      <SectionHeader title="Money" />
      <DetailRow label="Charged" value={formatAmount(trip.paymentRef === null ? 0 : trip.fare)} />
      <DetailRow
        label={trip.refundStatus === 'due' ? 'Refund on its way' : 'Refunded'}
        value={formatAmount(trip.refundAmount)}
      />
      <DetailRow label="Refundable" value={formatAmount(getRefundableAmount(trip))} isTotal />
      <Divider />
      <QuoteTermsList terms={trip.terms} />
      {trip.paymentRef === null ? null : (
        <Text variant="detail" color="secondaryText" selectable>
          Payment reference {trip.paymentRef}
        </Text>
      )}
    </Card>
  );
}
