import {
  formatAmount,
  getCancellationTerms,
  getRefundableAmount,
  SECOND_MS,
  type Trip,
} from '@farelane/domain';

import { useServerNow } from '../../hooks/useServerTime';
import { Banner } from '../ui/Banner';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** The reasons for which a rider who is waiting for pickup may cancel without a fee. */
export function PickupNotices({ trip, onCancel }: { trip: Trip; onCancel: () => void }) {
  const terms = getCancellationTerms(trip, 'changeOfPlans', useServerNow(REFRESH_INTERVAL_MS));
  const action = {
    label: `Cancel and get ${formatAmount(getRefundableAmount(trip))} back`,
    onPress: onCancel,
  };

  if (terms?.rule === 'driverLate') {
    return (
      <Banner
        tone="warning"
        icon="time-outline"
        title="Your driver is late"
        detail="Call them, or cancel for a full refund."
        action={action}
      />
    );
  }
  if (trip.vehicleChangedAt !== null && trip.vehicleConfirmedAt === null) {
    return (
      <Banner
        tone="warning"
        icon="swap-horizontal-outline"
        title="Your car or driver has changed"
        detail="The new details are below. If they don’t suit you, cancel for a full refund."
        action={action}
      />
    );
  }
  return null;
}
