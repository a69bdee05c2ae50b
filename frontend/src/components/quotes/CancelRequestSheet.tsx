import { useCommand } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface CancelRequestSheetProps {
  requestId: string;
  onClose: () => void;
}

export function CancelRequestSheet({ requestId, onClose }: CancelRequestSheetProps) {
  const isOffline = useIsOffline();
  const cancelRequest = useCommand('cancelRequest');

  async function sendCancellation() {
    if ((await cancelRequest.run({ requestId })).isOk) onClose();
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      onClose={onClose}
      title="Cancel this request?"
      message="Operators can no longer quote, and the quotes you have are lost. It costs nothing."
      confirmLabel="Yes, cancel request"
      cancelLabel="Keep request"
      onConfirm={() => void sendCancellation()}
      isLoading={cancelRequest.isPending}
      isDisabled={isOffline}
      error={cancelRequest.errorMessage}
    />
  );
}
