import type { SavedPlace } from '@farelane/domain';

import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUser } from '../../hooks/useUser';
import { deleteSavedPlace } from '../../services/savedPlaceWrites';
import { SendSheet } from '../data/SendSheet';

interface RemoveSavedPlaceSheetProps {
  savedPlace: SavedPlace;
  onClose: () => void;
}

export function RemoveSavedPlaceSheet({ savedPlace, onClose }: RemoveSavedPlaceSheetProps) {
  const riderId = useUser().id;
  const isOffline = useIsOffline();
  const removePlace = useAction((client, id: string) => deleteSavedPlace(client, riderId, id));

  async function sendRemoval(): Promise<void> {
    if ((await removePlace.run(savedPlace.id)).isOk) onClose();
  }

  return (
    <SendSheet
      isVisible
      isDestructive
      title="Remove this place?"
      message={`${savedPlace.name} (${savedPlace.place.label}) will no longer be offered when you plan a trip.`}
      confirmLabel="Yes, remove place"
      cancelLabel="Keep place"
      // A direct write stays pending while offline, and a loading sheet cannot be closed.
      isLoading={removePlace.isPending && !isOffline}
      error={removePlace.errorMessage}
      onConfirm={() => void sendRemoval()}
      onClose={onClose}
    />
  );
}
