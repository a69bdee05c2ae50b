import {
  durations,
  type EpochMs,
  formatCount,
  formatTime,
  getDefaultPickupAt,
  getRequestExpiresAt,
  MINUTE_MS,
} from '@farelane/domain';

import { useServerNow } from '../../hooks/useServerTime';
import { getServerNow } from '../../store/clockStore';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

interface QuoteWindowNoteProps {
  pickupAt: EpochMs;
  onMovePickup: (pickupAt: EpochMs) => void;
}

/** Says until when operators can quote, and offers a later pickup where that is too short. */
export function QuoteWindowNote({ pickupAt, onMovePickup }: QuoteWindowNoteProps) {
  const now = useServerNow(MINUTE_MS);
  const expiresAt = getRequestExpiresAt(now, pickupAt);
  if (expiresAt - now >= durations.minUsefulQuoteWindow) {
    return (
      <Text variant="detail" color="secondaryText">
        Operators can quote until {formatTime(expiresAt)}
      </Text>
    );
  }

  const minuteCount = Math.floor((expiresAt - now) / MINUTE_MS);
  const laterPickupAt = getDefaultPickupAt(getServerNow());
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={
        minuteCount > 0
          ? `Operators have only ${formatCount(minuteCount, 'minute')} to quote`
          : 'Operators need time to quote'
      }
      action={{
        label: `Move pickup to ${formatTime(laterPickupAt)}`,
        onPress: () => onMovePickup(laterPickupAt),
      }}
    />
  );
}
