import { useState, useSyncExternalStore } from 'react';

import type { Source } from '../services/sources/source';
import { requestConnectionCheck } from '../store/connectionStore';
import type { LiveState, SharedListener } from '../store/listenerRegistry';
import { useBackend } from './useBackend';

export interface Loadable<Data> extends LiveState<Data> {
  retry: () => void;
}

const idleState: LiveState<never> = { data: undefined, failure: null };
const idleListener: SharedListener<never> = {
  getState: () => idleState,
  subscribe: () => () => {},
  restart: () => {},
};

/** Follows a source; null follows nothing. The source needs no memoisation, as its key identifies it. */
export function useLiveData<Data>(source: Source<Data> | null): Loadable<Data> {
  const { listeners } = useBackend();
  const listener = source ? listeners.getListener(source) : idleListener;
  const state = useSyncExternalStore<LiveState<Data>>(listener.subscribe, listener.getState);
  const retry = () => {
    listener.restart();
    requestConnectionCheck();
  };
  return { ...state, retry };
}

export interface PagedList<Model> extends Loadable<Model[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/** A live list that grows by one page at a time, and keeps its rows while the next page loads. */
export function usePagedLiveData<Model>(
  createSource: (maxCount: number) => Source<Model[]> | null,
  pageSize = 20,
): PagedList<Model> {
  const listKey = createSource(pageSize)?.key;
  const [paging, setPaging] = useState<{ listKey?: string; loadedModels?: Model[] }>({});
  const loadedModels = paging.listKey === listKey ? paging.loadedModels : undefined;
  const maxCount = (loadedModels?.length ?? 0) + pageSize;
  const page = useLiveData(createSource(maxCount));
  const data = page.data ?? loadedModels;
  const isPageFull = page.data?.length === maxCount;
  return {
    ...page,
    data,
    hasMore: isPageFull || data !== page.data,
    loadMore: () => {
      if (isPageFull) setPaging({ listKey, loadedModels: page.data });
    },
  };
}
