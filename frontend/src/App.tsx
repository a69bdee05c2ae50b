import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersProvider } from './adapters/AdaptersContext';
import type { Adapters } from './adapters/types';
import { ErrorBoundary } from './components/data/ErrorBoundary';
import { ToastHost } from './components/ui/ToastHost';
import { fonts } from './constants/fonts';
import { BackendContext } from './hooks/useBackend';
import { RootNavigator } from './navigation/RootNavigator';
import type { FirebaseClient } from './services/firebase';
import { createListenerRegistry } from './store/listenerRegistry';
import { createQueryClient } from './store/queryClient';
import { startSession } from './store/session';
import { clearSnapshotCache } from './store/snapshotCache';

// The splash stays until the first real screen is known, so that no other one flashes.
void preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
  firebase: FirebaseClient;
  shareBaseUrl: string;
}

export function App({ adapters, firebase: client, shareBaseUrl }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [backend] = useState(() => ({
    client,
    shareBaseUrl,
    listeners: createListenerRegistry(client),
  }));
  const [isSessionReady, setIsSessionReady] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fonts);

  useEffect(
    () =>
      startSession({
        ...backend,
        queryClient,
        storage: adapters.storage,
        onReady: () => setIsSessionReady(true),
      }),
    [adapters.storage, backend, queryClient],
  );

  // A corrupt cached document would fail the same render again.
  function discardCachedData(): void {
    clearSnapshotCache();
    backend.listeners.stopAll();
  }

  if (!isSessionReady || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersProvider adapters={adapters}>
            <BackendContext value={backend}>
              <QueryClientProvider client={queryClient}>
                <ErrorBoundary onReset={discardCachedData}>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </QueryClientProvider>
            </BackendContext>
          </AdaptersProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
