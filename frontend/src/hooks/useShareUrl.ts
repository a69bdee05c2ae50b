import { getTripSecretsSource } from '../services/sources/tripSources';
import { useBackend } from './useBackend';
import { type Loadable, useLiveData } from './useLiveData';

/** The address of a trip's share page. It changes when the rider replaces the link. */
export function useShareUrl(tripId: string): Loadable<string> {
  const { shareBaseUrl } = useBackend();
  const secrets = useLiveData(getTripSecretsSource(tripId));
  return {
    ...secrets,
    data: secrets.data ? `${shareBaseUrl}/share/${secrets.data.shareToken}` : undefined,
  };
}
