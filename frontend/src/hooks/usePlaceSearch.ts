import {
  callableSchemas,
  type Coordinates,
  getFieldErrors,
  type PlaceResult,
  roundCoordinates,
} from '@farelane/domain';
import { useEffect, useState } from 'react';

import { callFunction } from '../services/callables';
import type { Loadable } from './useLiveData';
import { useServerQuery } from './useServerQuery';

const DEBOUNCE_MS = 200;

export interface PlaceSearch extends Loadable<{ query: string; places: PlaceResult[] }> {
  /** Whether there is a valid query to search for. */
  isActive: boolean;
  /** False while `data` still answers an earlier query. */
  isCurrent: boolean;
  queryError: string | undefined;
}

export function usePlaceSearch(typedQuery: string, reference: Coordinates | null): PlaceSearch {
  const queryError = getFieldErrors(callableSchemas.searchAddress, { query: typedQuery }).query;
  const latestQuery = queryError ? '' : typedQuery.trim();
  const [query, setQuery] = useState(latestQuery);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(latestQuery), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [latestQuery]);

  const referenceLocation = reference && roundCoordinates(reference);
  const search = useServerQuery({
    queryKey: ['searchAddress', query, referenceLocation],
    fetchData: async (client) =>
      query === ''
        ? { query, places: [] }
        : { query, ...(await callFunction(client, 'searchAddress', { query, referenceLocation })) },
    staleTime: Infinity,
    keepsPreviousData: true,
  });

  return {
    ...search,
    isActive: latestQuery !== '',
    isCurrent: search.data?.query === latestQuery,
    queryError,
  };
}
