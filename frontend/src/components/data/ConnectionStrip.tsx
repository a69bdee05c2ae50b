import { formatTime } from '@farelane/domain';

import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { requestConnectionCheck, useConnectionStore } from '../../store/connectionStore';
import { OfflineStrip } from '../ui/OfflineStrip';
import { Touchable } from '../ui/Touchable';

/** Shown while offline; a tap checks the connection again. */
export function ConnectionStrip({ isFloating }: { isFloating?: boolean }) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const lastSyncedAt = useConnectionStore((state) => state.lastSyncedAt);
  const isCompact = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  if (!isOffline) return null;
  // Over a map, a second line would cover the route.
  const isTimeHidden = isFloating && (isCompact || isLargeText);
  const detail =
    lastSyncedAt === null || isTimeHidden ? 'Retry' : `Updated ${formatTime(lastSyncedAt)} · Retry`;
  return (
    <Touchable role="button" label={`You’re offline. ${detail}`} onPress={requestConnectionCheck}>
      <OfflineStrip isFloating={isFloating} detail={detail} />
    </Touchable>
  );
}
