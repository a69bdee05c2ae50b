import { type ReactNode, useState } from 'react';

import type { Action } from '../../hooks/useAction';
import { SendButton } from '../data/SendButton';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface FleetEntrySheetProps {
  noun: 'car' | 'driver';
  /** Null for an entry that is being added. */
  entry: { id: string; name: string } | null;
  saveAction: Pick<Action<never, void>, 'isPending' | 'errorMessage'>;
  removeAction: Action<string, void>;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The sheet around the fields of a car or a driver. It asks before it removes the entry. */
export function FleetEntrySheet({
  noun,
  entry,
  saveAction,
  removeAction,
  onSave,
  onClose,
  children,
}: FleetEntrySheetProps) {
  const [isRemoving, setIsRemoving] = useState(false);
  const { errorMessage } = isRemoving ? removeAction : saveAction;

  async function removeEntry(id: string) {
    if ((await removeAction.run(id)).isOk) onClose();
  }

  if (entry && isRemoving) {
    const footer = (
      <>
        <ErrorBanner message={errorMessage} />
        <SendButton
          label="Remove"
          variant="danger"
          isLoading={removeAction.isPending}
          onPress={() => void removeEntry(entry.id)}
        />
        <Button label={`Keep ${noun}`} variant="neutral" onPress={() => setIsRemoving(false)} />
      </>
    );
    return (
      <Sheet isVisible title={`Remove this ${noun}?`} onClose={onClose} footer={footer}>
        <Text color="secondaryText">
          {entry.name} leaves your fleet. Quotes and trips that you already have stay as they are.
        </Text>
      </Sheet>
    );
  }

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <SendButton label={`Save ${noun}`} isLoading={saveAction.isPending} onPress={onSave} />
    </>
  );
  return (
    <Sheet isVisible title={`${entry ? 'Edit' : 'Add'} ${noun}`} onClose={onClose} footer={footer}>
      {children}
      {entry && (
        <SendButton
          label={`Remove ${noun}`}
          variant="dangerText"
          onPress={() => setIsRemoving(true)}
        />
      )}
    </Sheet>
  );
}
