import { keepPreviousData, type QueryKey, skipToken, useQuery } from '@tanstack/react-query';

import { toFailure } from '../services/failures';
import type { FirebaseClient } from '../services/firebase';
import { useBackend } from './useBackend';
import type { Loadable } from './useLiveData';

interface ServerQueryOptions<Data> {
  /** Must hold every input of `fetchData`, so that a stale reply never replaces a newer one. */
  queryKey: QueryKey;
  /** Null fetches nothing. */
  fetchData: ((client: FirebaseClient) => Promise<Data>) | null;
  staleTime?: number;
  refetchInterval?: number;
  /** Shows the result of the previous key until the new one arrives. */
  keepsPreviousData?: boolean;
}

/** A one-off read, such as a callable's result or a count. It runs again when the connection returns. */
export function useServerQuery<Data>({
  fetchData,
  keepsPreviousData,
  ...options
}: ServerQueryOptions<Data>): Loadable<Data> & { isFetching: boolean } {
  const { client } = useBackend();
  const query = useQuery<Data>({
    ...options,
    queryFn: fetchData ? () => fetchData(client) : skipToken,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  return {
    data: query.data,
    failure: query.isError ? toFailure(query.error) : null,
    isFetching: query.isFetching,
    retry: () => void query.refetch(),
  };
}
