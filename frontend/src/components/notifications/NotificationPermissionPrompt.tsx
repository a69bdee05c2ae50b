import type { Role } from '@farelane/domain';

import { useAdapters } from '../../adapters/AdaptersContext';
import { usePermission } from '../../hooks/usePermission';
import { useUser } from '../../hooks/useUser';
import { Banner } from '../ui/Banner';

const benefitByRole: Record<Role, string> = {
  rider: 'hear when quotes and your driver arrive',
  operator: 'hear about new requests and bookings',
};

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionPrompt({ onDismiss }: { onDismiss?: () => void }) {
  const { system } = useAdapters();
  const { status, request } = usePermission('notifications');
  const benefit = benefitByRole[useUser().role];

  if (status === undefined || status === 'granted') return null;
  return status === 'undetermined' ? (
    <Banner
      icon="notifications-outline"
      title="Turn on notifications"
      detail={`Allow them to ${benefit}.`}
      action={{ label: 'Allow notifications', onPress: () => void request() }}
      onDismiss={onDismiss}
    />
  ) : (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off"
      detail={`Enable them to ${benefit}.`}
      action={{ label: 'Open settings', onPress: () => void system.openSettings() }}
      onDismiss={onDismiss}
    />
  );
}
