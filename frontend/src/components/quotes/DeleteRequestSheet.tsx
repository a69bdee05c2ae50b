import { useCommand } from '../../hooks/useAction';
import { showToast } from '../../store/toastStore';
import { SendSheet } from '../data/SendSheet';

interface DeleteRequestSheetProps {
  requestId: string;
  /** Names the request where the screen shows several. */
  requestName?: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteRequestSheet({
  requestId,
  requestName = 'It',
  onClose,
  onDeleted = onClose,
}: DeleteRequestSheetProps) {
  const deleteRequest = useCommand('deleteRequest');

  async function sendDeletion(): Promise<void> {
    if (!(await deleteRequest.run({ requestId })).isOk) return;
    onDeleted();
    showToast({ tone: 'success', title: 'Request deleted' });
  }

  return (
    <SendSheet
      isVisible
      isDestructive
      title="Delete this request?"
      message={`${requestName} leaves your history, with its quotes. This can’t be undone.`}
      confirmLabel="Yes, delete request"
      cancelLabel="Keep request"
      isLoading={deleteRequest.isPending}
      error={deleteRequest.errorMessage}
      onConfirm={() => void sendDeletion()}
      onClose={onClose}
    />
  );
}
