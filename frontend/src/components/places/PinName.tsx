import type { PlaceResult } from '@farelane/domain';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { Loadable } from '../../hooks/useLiveData';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { useAnnouncement } from '../ui/useAnnouncement';

interface PinNameProps {
  name: Pick<PlaceResult, 'label' | 'secondaryLabel'> | null;
  lookup: Loadable<PlaceResult | null>;
  isMoving: boolean;
}

const DRAG_HINT = 'Move the map to put the pin on the spot';

/** The name of the place under the pin, or the reason that it has none. */
export function PinName({ name, lookup, isMoving }: PinNameProps) {
  const isOffline = useIsOffline();
  useAnnouncement(name?.label);
  if (isMoving) return <ListRow icon="move-outline" title="Moving the pin…" detail={DRAG_HINT} />;
  if (name) {
    const detail = name.secondaryLabel || DRAG_HINT;
    return <ListRow icon="location-outline" tone="primary" title={name.label} detail={detail} />;
  }
  if (lookup.data === null) {
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="warning"
        title="No town near this spot"
        detail="Move the pin closer to a town"
      />
    );
  }
  if (isOffline || lookup.failure) {
    return (
      <ListRow
        icon="cloud-offline-outline"
        tone="warning"
        title="We couldn’t name this spot"
        detail="Check your connection"
        trailing={<Button label="Retry" variant="text" onPress={lookup.retry} />}
      />
    );
  }
  return <ListRow icon="location-outline" title="Finding the area…" detail={DRAG_HINT} />;
}
