import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const MAX_SNAPSHOT_COUNT = 60;

const snapshotSchema = z.object({
  key: z.string(),
  data: z.union([z.looseObject({}), z.array(z.looseObject({}))]),
});

/** The last values of persisted sources, least recently received first. Firestore's own cache is in memory only. */
const useSnapshotCache = createPersistedStore<{ snapshots: { key: string; data: unknown }[] }>({
  name: 'snapshots',
  scope: 'account',
  schema: z.object({ snapshots: z.array(snapshotSchema) }),
  initialState: { snapshots: [] },
});

export const readCachedSnapshot = (key: string): unknown =>
  useSnapshotCache.getState().snapshots.find((snapshot) => snapshot.key === key)?.data;

/** Null, a document that does not exist, only removes the earlier value. */
export function cacheSnapshot(key: string, data: unknown): void {
  const snapshots = useSnapshotCache
    .getState()
    .snapshots.filter((snapshot) => snapshot.key !== key);
  if (data !== null) snapshots.push({ key, data });
  useSnapshotCache.setState({ snapshots: snapshots.slice(-MAX_SNAPSHOT_COUNT) });
}

export function clearSnapshotCache(): void {
  useSnapshotCache.setState({ snapshots: [] });
}
