import { AppState } from 'react-native';

/** Calls `onForeground` on each return to the app. Returns the function that unsubscribes. */
export function subscribeToForeground(onForeground: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') onForeground();
  });
  return () => subscription.remove();
}
