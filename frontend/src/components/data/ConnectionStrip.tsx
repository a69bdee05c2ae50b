import { formatTime } from '@farelane/domain';

import { requestConnectionCheck, useConnectionStore } from '../../store/connectionStore';
import { OfflineStrip } from '../ui/OfflineStrip';
import { Touchable } from '../ui/Touchable';

/** Shown while offline; a tap checks the connection again. */
export function ConnectionStrip({ isFloating }: { isFloating?: boolean }) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const lastSyncedAt = useConnectionStore((state) => state.lastSyncedAt);
  if (!isOffline) return null;
  const detail = lastSyncedAt === null ? 'Retry' : `Updated ${formatTime(lastSyncedAt)} · Retry`;
  return (
    <Touchable role="button" label={`You’re offline. ${detail}`} onPress={requestConnectionCheck}>
      <OfflineStrip isFloating={isFloating} detail={detail} />
    </Touchable>
  );
}
