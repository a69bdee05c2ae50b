import { ConfirmSheet } from '../ui/ConfirmSheet';

interface ReplaceDraftSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function ReplaceDraftSheet(props: ReplaceDraftSheetProps) {
  return (
    <ConfirmSheet
      {...props}
      isDestructive
      title="Replace your draft?"
      message="You have a trip that you haven’t sent. This one replaces details that you typed for it."
      confirmLabel="Yes, replace draft"
      cancelLabel="Keep draft"
    />
  );
}
