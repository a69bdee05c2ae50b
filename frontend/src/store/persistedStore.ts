import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  name: string;
  /** Account data is erased on sign-out; device data stays. */
  scope: 'account' | 'device';
  /** Stored state that does not match it is replaced by the initial state. */
  schema: z.ZodType<State>;
  initialState: State;
}

interface RegisteredStore {
  scope: 'account' | 'device';
  hydrate: (storage: StateStorage) => Promise<void> | void;
  reset: () => void;
}

const STORAGE_FORMAT_VERSION = 1;
const registeredStores: RegisteredStore[] = [];

const discardingStorage: StateStorage = {
  getItem: () => null,
  setItem: () => {},
  removeItem: () => {},
};

/** A zustand store that survives a restart. Create it at module level, so that it hydrates at start. */
export function createPersistedStore<State extends object>({
  name,
  scope,
  schema,
  initialState,
}: PersistedStoreOptions<State>) {
  const useStore = create<State>()(
    persist(() => initialState, {
      name: `farelane.${name}`,
      version: STORAGE_FORMAT_VERSION,
      skipHydration: true,
      // The entry point's storage replaces this in `hydrateStores`.
      storage: createJSONStorage(() => discardingStorage),
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
    }),
  );
  registeredStores.push({
    scope,
    hydrate: (storage) => {
      useStore.persist.setOptions({ storage: createJSONStorage(() => storage) });
      return useStore.persist.rehydrate();
    },
    reset: () => useStore.setState(initialState, true),
  });
  return useStore;
}

export async function hydrateStores(storage: StateStorage): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.hydrate(storage)));
}

export function resetAccountStores(): void {
  registeredStores.filter((store) => store.scope === 'account').forEach((store) => store.reset());
}
