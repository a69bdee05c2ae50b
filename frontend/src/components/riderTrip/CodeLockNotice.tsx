import {
  formatTime,
  getPickupCodeEntry,
  type PickupCodeEntry,
  SECOND_MS,
  type Trip,
} from '@farelane/domain';

import { useCommand } from '../../hooks/useAction';
import { useServerNow } from '../../hooks/useServerTime';
import { showToast } from '../../store/toastStore';
import { SendButton } from '../data/SendButton';
import { Banner } from '../ui/Banner';
import { ErrorBanner } from '../ui/ErrorBanner';

function describeLock(entry: PickupCodeEntry): string {
  switch (entry.state) {
    case 'locked':
      return `The driver can try again at ${formatTime(entry.until)}, or at once with a new code.`;
    case 'replacementRequired':
      return 'The trip can’t start until you get a new code.';
    case 'open':
      return 'The driver can try again now. Give your code only at the car.';
  }
}

export function CodeLockNotice({ trip }: { trip: Trip }) {
  const entry = getPickupCodeEntry(trip, useServerNow(SECOND_MS));
  const replacePickupCode = useCommand('replacePickupCode');

  async function replaceCode() {
    const { isOk } = await replacePickupCode.run({ tripId: trip.id });
    if (isOk) showToast({ tone: 'success', title: 'You have a new pickup code' });
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="lock-closed-outline"
        title={entry.state === 'open' ? 'A wrong code was entered' : 'Code entry is locked'}
        detail={describeLock(entry)}
      />
      <ErrorBanner message={replacePickupCode.errorMessage} />
      <SendButton
        label="Get a new code"
        icon="refresh"
        variant="secondary"
        isCompact
        isLoading={replacePickupCode.isPending}
        onPress={() => void replaceCode()}
      />
    </>
  );
}
