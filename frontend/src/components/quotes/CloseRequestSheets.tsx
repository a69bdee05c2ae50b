import { useCommand } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { showToast } from '../../store/toastStore';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface RequestSheetProps {
  requestId: string;
  onClose: () => void;
}

export function CancelRequestSheet({ requestId, onClose }: RequestSheetProps) {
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

export function DeleteRequestSheet({ requestId, onClose }: RequestSheetProps) {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const deleteRequest = useCommand('deleteRequest');

  async function sendDeletion() {
    if (!(await deleteRequest.run({ requestId })).isOk) return;
    showToast({ tone: 'success', title: 'Request deleted' });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      onClose={onClose}
      title="Delete this request?"
      message="It leaves your history, with its quotes. This can’t be undone."
      confirmLabel="Yes, delete request"
      cancelLabel="Keep request"
      onConfirm={() => void sendDeletion()}
      isLoading={deleteRequest.isPending}
      isDisabled={isOffline}
      error={deleteRequest.errorMessage}
    />
  );
}
