import { createContext, use } from 'react';

import type { FirebaseClient } from '../services/firebase';
import type { ListenerRegistry } from '../store/listenerRegistry';

interface Backend {
  client: FirebaseClient;
  listeners: ListenerRegistry;
  /** A share link is `${shareBaseUrl}/share/${shareToken}`. */
  shareBaseUrl: string;
}

export const BackendContext = createContext<Backend | null>(null);

export function useBackend(): Backend {
  const backend = use(BackendContext);
  if (!backend) throw new Error('useBackend was called outside a BackendContext');
  return backend;
}
