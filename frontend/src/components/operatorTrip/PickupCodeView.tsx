import { durations, formatCount, formatTime, limits, MINUTE_MS, type Trip } from '@farelane/domain';

import type { PickupCodeForm } from '../../hooks/usePickupCodeForm';
import { CountdownBadge } from '../trips/CountdownBadge';
import { CodeInput } from '../ui/CodeInput';
import { StageHeading } from './StageHeading';
import { getTravellerName } from './tripWording';

const LOCK_DURATION = formatCount(durations.pickupCodeLock / MINUTE_MS, 'minute');

function formatTriesLeft(triesLeft: number, { codeLockCount }: Trip): string {
  const isLastLock = codeLockCount + 1 >= limits.maxPickupCodeLocks;
  const consequence = isLastLock ? 'you need a new code' : `entry locks for ${LOCK_DURATION}`;
  return `${formatCount(triesLeft, 'try', 'tries')} left. Then ${consequence}.`;
}

export function PickupCodeView({ trip, form }: { trip: Trip; form: PickupCodeForm }) {
  const { entry } = form;
  const isOpen = entry.state === 'open';
  return (
    <>
      {entry.state === 'open' && (
        <StageHeading
          title="Enter the pickup code"
          detail={`Ask ${getTravellerName(trip)} for the ${limits.pickupCodeLength} digits${trip.contact?.passenger ? '' : ' in the app'}.`}
        />
      )}
      {entry.state === 'locked' && (
        <StageHeading
          title="Code entry is locked"
          detail={`Too many wrong codes. Try again at ${formatTime(entry.until)}, or ask the rider to get a new code.`}
          trailing={<CountdownBadge endsAt={entry.until} formatLabel={(time) => `${time} left`} />}
        />
      )}
      {entry.state === 'replacementRequired' && (
        <StageHeading
          title="You need a new code"
          detail="Too many wrong codes. Ask the rider to get a new code in their app."
        />
      )}
      <CodeInput
        label="Pickup code"
        length={limits.pickupCodeLength}
        value={form.code}
        onChange={form.changeCode}
        isDisabled={!isOpen}
        error={isOpen ? form.error : null}
        hint={isOpen ? formatTriesLeft(entry.triesLeft, trip) : undefined}
      />
    </>
  );
}
