import type { ReactNode } from 'react';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Adds a second button that closes the sheet, such as "Keep trip". */
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive,
  isLoading,
  isDisabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      isDismissible={!isLoading}
      footer={
        <>
          <ErrorBanner message={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            isDisabled={isDisabled}
            onPress={onConfirm}
          />
          {cancelLabel ? (
            <Button
              label={cancelLabel}
              variant="neutral"
              isDisabled={isLoading}
              onPress={sheetProps.onClose}
            />
          ) : null}
        </>
      }
    >
      {message ? <Text color="secondaryText">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
