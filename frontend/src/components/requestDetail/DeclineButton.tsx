import { type DeclineReason, declineReasons } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCommand } from '../../hooks/useAction';
import { showToast } from '../../store/toastStore';
import { SendButton } from '../data/SendButton';
import { SendSheet } from '../data/SendSheet';
import { RadioList } from '../ui/RadioList';

const wordingByReason: Record<DeclineReason, { label: string; detail?: string }> = {
  priceTooLow: { label: 'The offer is too low', detail: 'You see it again if the rider raises it' },
  noCar: { label: 'No car is free' },
  tooFar: { label: 'It’s too far' },
  other: { label: 'Another reason' },
};
const REASON_OPTIONS = declineReasons.map((value) => ({ value, ...wordingByReason[value] }));

function DeclineSheet({ requestId, onClose }: { requestId: string; onClose: () => void }) {
  const navigation = useNavigation();
  const declineRequest = useCommand('declineRequest');
  const [reason, setReason] = useState<DeclineReason | null>(null);

  async function submitDecline() {
    if (!reason || !(await declineRequest.run({ requestId, reason })).isOk) return;
    showToast({ title: 'Request declined' });
    onClose();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <SendSheet
      isVisible
      onClose={onClose}
      title="Why not this one?"
      message="It leaves your list. The rider doesn’t see who declined."
      confirmLabel="Decline request"
      onConfirm={() => void submitDecline()}
      isDestructive
      isLoading={declineRequest.isPending}
      isDisabled={!reason}
      error={declineRequest.errorMessage}
    >
      <RadioList label="Reason" options={REASON_OPTIONS} value={reason} onChange={setReason} />
    </SendSheet>
  );
}

export function DeclineButton({ requestId }: { requestId: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SendButton label="Decline" variant="danger" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <DeclineSheet requestId={requestId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
