import { Banner } from '../ui/Banner';

export function PendingBanner() {
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title="Waiting for approval"
      detail="You can send quotes once we’ve checked your licence. We’ll tell you when that’s done."
    />
  );
}
