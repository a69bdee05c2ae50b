import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { EmptyState } from '../ui/EmptyState';

export function SuspendedState() {
  return (
    <EmptyState
      illustration={<EmptyIllustration icon="lock-closed-outline" tone="danger" />}
      title="Account suspended"
      detail="You can’t see or quote requests until Farelane approves your account again. You can still finish a trip that has started."
    />
  );
}
