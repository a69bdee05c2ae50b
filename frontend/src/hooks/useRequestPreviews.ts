import { MINUTE_MS, type RequestPreview } from '@farelane/domain';

import { sendCommand } from '../services/callables';
import type { Loadable } from './useLiveData';
import { useServerQuery } from './useServerQuery';
import { useOperatorProfile } from './useUser';

/** The open requests that a pending operator may see. The rules allow that role no listener. */
export function useRequestPreviews(): Loadable<RequestPreview[]> {
  const { userId, status, serviceCentre, serviceRadiusKm } = useOperatorProfile();
  return useServerQuery({
    queryKey: ['requestPreviews', userId, serviceCentre, serviceRadiusKm],
    fetchData:
      status === 'pending'
        ? async (client) => (await sendCommand(client, 'listRequestPreviews', {})).requests
        : null,
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
  });
}
