import { useIsFocused } from '@react-navigation/native';

import { countSentQuotes } from '../services/requestReads';
import { getNotificationsSource } from '../services/sources/notificationSources';
import { useLiveData } from './useLiveData';
import { useServerQuery } from './useServerQuery';
import { useUser } from './useUser';

/** A count query has no listener, so it runs again on each notification and each return to the screen. */
export function useQuoteCount(requestId: string, isEnabled: boolean): number | undefined {
  const isFocused = useIsFocused();
  const { data: newestNotifications } = useLiveData(getNotificationsSource(useUser().id, 1));
  const canFetch = isEnabled && isFocused && newestNotifications !== undefined;
  return useServerQuery({
    queryKey: ['quoteCount', requestId, newestNotifications?.[0]?.id],
    fetchData: canFetch ? (client) => countSentQuotes(client, requestId) : null,
    keepsPreviousData: true,
  }).data;
}
