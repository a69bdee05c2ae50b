import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../adapters/AdaptersContext';
import type { PermissionStatus } from '../adapters/types';
import { subscribeToForeground } from '../services/appState';

interface Permission {
  /** Undefined while it is being read. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
}

/** Read again on each return to the app, since the user may have changed it in the settings. */
export function usePermission(kind: 'location' | 'notifications'): Permission {
  const adapter = useAdapters()[kind];
  const queryClient = useQueryClient();
  const queryKey = ['permission', kind];
  const { data: status, refetch } = useQuery({ queryKey, queryFn: () => adapter.getPermission() });

  useEffect(() => subscribeToForeground(() => void refetch()), [refetch]);

  async function request(): Promise<PermissionStatus> {
    const newStatus = await adapter.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, request };
}
