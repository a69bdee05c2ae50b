import type { QueryClient } from '@tanstack/react-query';
import type { StateStorage } from 'zustand/middleware';

import { readAdminClaim, subscribeToUserId } from '../services/auth';
import type { FirebaseClient } from '../services/firebase';
import { useAccountStore } from './accountStore';
import { startConnectionMonitor } from './connectionMonitor';
import { requestConnectionCheck, useConnectionStore } from './connectionStore';
import type { ListenerRegistry } from './listenerRegistry';
import { hydrateStores, resetAccountStores } from './persistedStore';
import { hideToast } from './toastStore';

interface SessionOptions {
  client: FirebaseClient;
  listeners: ListenerRegistry;
  queryClient: QueryClient;
  storage: StateStorage;
  /** Called once the stored state is loaded and the account is known. */
  onReady: () => void;
}

/** Ties the phone's data to the signed-in account. Returns the function that stops it. */
export function startSession({
  client,
  listeners,
  queryClient,
  storage,
  onReady,
}: SessionOptions): () => void {
  const hydration = hydrateStores(storage);
  let currentUserId: string | null | undefined;

  function clearServerData(): void {
    listeners.stopAll();
    queryClient.clear();
    hideToast();
  }

  async function handleUserChange(userId: string | null): Promise<void> {
    currentUserId = userId;
    await hydration;
    const { account } = useAccountStore.getState();
    if (account && account.userId !== userId) {
      resetAccountStores();
      clearServerData();
    }
    if (userId === null) return onReady();

    const isAdmin = await readAdminClaim(client).catch(
      () => account?.userId === userId && account.isAdmin,
    );
    if (currentUserId !== userId) return;
    useAccountStore.setState({ account: { userId, isAdmin } });
    onReady();
    if (account?.userId !== userId) requestConnectionCheck();
  }

  // A stored account opens at once. Firebase Auth reloads the user over the network before it
  // reports one, which takes up to a minute on a weak signal.
  void hydration.then(() => {
    if (useAccountStore.getState().account) onReady();
  });

  const unsubscribeFromUser = subscribeToUserId(client, (userId) => void handleUserChange(userId));
  const stopConnectionMonitor = startConnectionMonitor(client);
  const unsubscribeFromConnection = useConnectionStore.subscribe((state, previousState) => {
    if (previousState.isOffline && !state.isOffline) void queryClient.invalidateQueries();
  });

  return () => {
    currentUserId = undefined;
    unsubscribeFromUser();
    unsubscribeFromConnection();
    stopConnectionMonitor();
    clearServerData();
  };
}
