import { useCommand } from '../../hooks/useAction';
import { SendSheet } from '../data/SendSheet';

interface CancelRequestSheetProps {
  requestId: string;
  onClose: () => void;
}

export function CancelRequestSheet({ requestId, onClose }: CancelRequestSheetProps) {
  const cancelRequest = useCommand('cancelRequest');

  async function sendCancellation() {
    if ((await cancelRequest.run({ requestId })).isOk) onClose();
  }

  return (
    <SendSheet
      isVisible
      isDestructive
      onClose={onClose}
      title="Cancel this request?"
      message="Operators can no longer quote, and the quotes you have are lost. It costs nothing."
      confirmLabel="Yes, cancel request"
      cancelLabel="Keep request"
      onConfirm={() => void sendCancellation()}
      isLoading={cancelRequest.isPending}
      error={cancelRequest.errorMessage}
    />
  );
}
