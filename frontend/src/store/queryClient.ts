import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { toFailure } from '../services/failures';
import { requestConnectionCheck } from './connectionStore';

/** A failed call can be the first sign of a lost connection. */
function checkConnectionOnError(error: unknown): void {
  if (toFailure(error).reason === 'unreachable') requestConnectionCheck();
}

export function createQueryClient(): QueryClient {
  // The app's own connection state decides when to send; a paused mutation would fire unannounced.
  return new QueryClient({
    queryCache: new QueryCache({ onError: checkConnectionOnError }),
    mutationCache: new MutationCache({ onError: checkConnectionOnError }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
