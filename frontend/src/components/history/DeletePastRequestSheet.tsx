import { formatRoute, type TripRequest } from '@farelane/domain';

import { useCommand } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showToast } from '../../store/toastStore';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DeletePastRequestSheetProps {
  request: TripRequest;
  onClose: () => void;
}

export function DeletePastRequestSheet({ request, onClose }: DeletePastRequestSheetProps) {
  const isOffline = useIsOffline();
  const deleteRequest = useCommand('deleteRequest');

  async function sendDeletion(): Promise<void> {
    if (!(await deleteRequest.run({ requestId: request.id })).isOk) return;
    onClose();
    showToast({ tone: 'success', title: 'Request deleted' });
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title="Delete this request?"
      message={`${formatRoute(request)} leaves your history, with its quotes. This can’t be undone.`}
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
