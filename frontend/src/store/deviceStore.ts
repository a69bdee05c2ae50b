import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const useDeviceStore = createPersistedStore<{ deviceId: string | null }>({
  name: 'device',
  scope: 'device',
  schema: z.object({ deviceId: z.string() }),
  initialState: { deviceId: null },
});

/** Tells this phone from the operator's other phones. Created on first use. */
export function getDeviceId(): string {
  const storedId = useDeviceStore.getState().deviceId;
  if (storedId !== null) return storedId;
  const deviceId = randomUUID();
  useDeviceStore.setState({ deviceId });
  return deviceId;
}
