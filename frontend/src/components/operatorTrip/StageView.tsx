import { getTripStage, type Trip } from '@farelane/domain';

import type { PickupCodeForm } from '../../hooks/usePickupCodeForm';
import { ArrivalNotice } from './ArrivalNotice';
import { AwaitingPaymentView } from './AwaitingPaymentView';
import { DrivingView } from './DrivingView';
import { PickupCodeView } from './PickupCodeView';
import { RiderAbsentNotice } from './RiderAbsentNotice';
import { ScheduledView } from './ScheduledView';
import { StayView } from './StayView';

interface StageViewProps {
  trip: Trip;
  codeForm: PickupCodeForm;
  onReportAbsence: () => void;
}

/** What the driver has to know or do at the trip's current stage. */
export function StageView({ trip, codeForm, onReportAbsence }: StageViewProps) {
  if (codeForm.isVisible) {
    return (
      <>
        {/* The answer to a reported arrival comes first, where a small screen shows it. */}
        {trip.arrivedAt !== null && <ArrivalNotice trip={trip} />}
        <PickupCodeView trip={trip} form={codeForm} />
        {trip.arrivedAt === null && <ArrivalNotice trip={trip} />}
        <RiderAbsentNotice trip={trip} onReport={onReportAbsence} />
      </>
    );
  }
  switch (getTripStage(trip)) {
    case 'awaitingPayment':
      return <AwaitingPaymentView trip={trip} />;
    case 'scheduled':
      return <ScheduledView trip={trip} />;
    case 'driverOnTheWay':
      return <DrivingView trip={trip} title="Drive to the pickup" />;
    case 'outbound':
      return <DrivingView trip={trip} title="On the trip" />;
    case 'stay':
      return <StayView trip={trip} />;
    case 'return':
      return <DrivingView trip={trip} title="Driving back" />;
    default:
      return null;
  }
}
