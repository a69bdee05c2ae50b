import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // The app's own connection state decides when to send; a paused mutation would fire unannounced.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
