import { type EpochMs, formatCountdown, SECOND_MS } from '@farelane/domain';

import { sizes } from '../../constants/theme';
import { useHasPassed, useServerNow } from '../../hooks/useServerTime';
import { SendButton } from '../data/SendButton';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ResendButtonProps {
  resendAt: EpochMs;
  isPrimary: boolean;
  isLoading: boolean;
  onPress: () => void;
}

/** A countdown until `resendAt`, then the button. */
export function ResendButton({ resendAt, isPrimary, isLoading, onPress }: ResendButtonProps) {
  if (!useHasPassed(resendAt)) return <ResendCountdown resendAt={resendAt} />;
  return (
    <SendButton
      label="Send a new code"
      variant={isPrimary ? 'primary' : 'text'}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

function ResendCountdown({ resendAt }: { resendAt: EpochMs }) {
  // The clock is rounded down, which would start a 30-second wait at 0:31.
  const remainingMs = resendAt - useServerNow(SECOND_MS) - SECOND_MS;
  return (
    <Stack justify="center" style={{ minHeight: sizes.touchTarget }}>
      <Text variant="label" color="secondaryText" align="center" isTabular>
        New code available in {formatCountdown(remainingMs)}
      </Text>
    </Stack>
  );
}
