import type { Trip } from '@farelane/domain';

import { useHasPassed } from '../../hooks/useServerTime';
import { CountdownBadge } from '../trips/CountdownBadge';
import { StageHeading } from './StageHeading';

export function AwaitingPaymentView({ trip }: { trip: Trip }) {
  if (useHasPassed(trip.paymentDueAt)) {
    return (
      <StageHeading
        title="The rider didn’t pay"
        detail="The time to pay has run out, so this trip is being cancelled."
      />
    );
  }
  return (
    <StageHeading
      title="Waiting for payment"
      detail="The rider chose your quote. You get their name and address once they pay."
      trailing={
        <CountdownBadge endsAt={trip.paymentDueAt} formatLabel={(time) => `${time} left`} />
      }
    />
  );
}
