import { usePermissionBannerStore } from '../../store/permissionBannerStore';
import { NotificationPermissionPrompt } from './NotificationPermissionPrompt';

/** The prompt as Home shows it: once dismissed, it stays only on the notification list. */
export function NotificationPermissionBanner() {
  const isDismissed = usePermissionBannerStore((state) => state.isDismissed);
  if (isDismissed) return null;
  return (
    <NotificationPermissionPrompt
      onDismiss={() => usePermissionBannerStore.setState({ isDismissed: true })}
    />
  );
}
