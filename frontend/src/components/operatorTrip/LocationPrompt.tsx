import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../ui/Banner';

export function LocationPrompt({ detail }: { detail: string }) {
  const { system } = useAdapters();
  return (
    <Banner
      tone="warning"
      icon="location-outline"
      title="Location is off"
      detail={detail}
      action={{ label: 'Open settings', onPress: () => void system.openSettings() }}
    />
  );
}
