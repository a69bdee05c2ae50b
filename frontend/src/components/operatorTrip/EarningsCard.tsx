import { formatAmount, getRefundableAmount, type Trip } from '@farelane/domain';

import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The fare less its refunds, for a trip that was paid. */
export function EarningsCard({ trip }: { trip: Trip }) {
  const earnings = getRefundableAmount(trip);
  return (
    <Card>
      <Stack gap="none" align="center" accessible>
        <Text variant="label" color="secondaryText">
          {trip.status === 'completed' ? 'You earned' : 'You keep'}
        </Text>
        <Text variant="amount" isTabular>
          {formatAmount(earnings)}
        </Text>
      </Stack>
      {trip.refundAmount > 0 && (
        <>
          <Divider />
          <DetailRow label="Fare" value={formatAmount(trip.fare)} />
          <DetailRow label="Refund to the rider" value={formatAmount(-trip.refundAmount)} />
        </>
      )}
    </Card>
  );
}
