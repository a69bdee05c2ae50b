import { useCommand } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showToast } from '../../store/toastStore';
import { ConfirmSheet } from '../ui/ConfirmSheet';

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
  const isOffline = useIsOffline();
  const deleteRequest = useCommand('deleteRequest');

  async function sendDeletion(): Promise<void> {
    if (!(await deleteRequest.run({ requestId })).isOk) return;
    onDeleted();
    showToast({ tone: 'success', title: 'Request deleted' });
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title="Delete this request?"
      message={`${requestName} leaves your history, with its quotes. This can’t be undone.`}
      confirmLabel="Yes, delete request"
      cancelLabel="Keep request"
      isLoading={deleteRequest.isPending}
      isDisabled={isOffline}
      error={deleteRequest.errorMessage}
      onConfirm={() => void sendDeletion()}
      onClose={onClose}
    />
  );
}
