import type { SavedPlace } from '@farelane/domain';

import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useUser';
import { deleteSavedPlace } from '../../services/savedPlaceWrites';
import { SendSheet } from '../data/SendSheet';

interface RemoveSavedPlaceSheetProps {
  savedPlace: SavedPlace;
  onClose: () => void;
}

export function RemoveSavedPlaceSheet({ savedPlace, onClose }: RemoveSavedPlaceSheetProps) {
  const riderId = useUser().id;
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
      isLoading={removePlace.isPending}
      error={removePlace.errorMessage}
      onConfirm={() => void sendRemoval()}
      onClose={onClose}
    />
  );
}
