import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { EmptyState } from './EmptyState';
import { Stack } from './Stack';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ message, onRetry, title = 'This didn’t load' }: ErrorStateProps) {
  useAnnouncement(message);
  return (
    <Stack role="alert" aria-live="polite" style={{ flexGrow: 1 }}>
      <EmptyState
        illustration={<EmptyIllustration icon="alert-circle-outline" tone="danger" />}
        title={title}
        detail={message}
        action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      />
    </Stack>
  );
}
