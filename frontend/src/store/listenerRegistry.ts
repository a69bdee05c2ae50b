import { type Failure, toFailure } from '../services/failures';
import type { FirebaseClient } from '../services/firebase';
import type { Source } from '../services/sources/source';
import { getBackOffDelayMs } from './backOff';
import { markOnline, requestConnectionCheck } from './connectionStore';
import { cacheSnapshot, readCachedSnapshot } from './snapshotCache';

export interface LiveState<Data> {
  /** Undefined until it is known. It keeps its last value through failures. */
  data: Data | undefined;
  failure: Failure | null;
}

/** The shape that `useSyncExternalStore` takes. */
export interface SharedListener<Data> {
  getState: () => LiveState<Data>;
  subscribe: (onChange: () => void) => () => void;
  restart: () => void;
}

/** A listener outlives its last screen by this long, so that going back and forth reads nothing again. */
const IDLE_TIMEOUT_MS = 30_000;
/** A listener is briefly out of sync whenever it starts from the cache or its stream reconnects. */
const OUT_OF_SYNC_TIMEOUT_MS = 3000;

function createSharedListener<Data>({ firestore }: FirebaseClient, source: Source<Data>) {
  const subscribers = new Set<() => void>();
  const getInitialState = (): LiveState<Data> => ({
    data: source.isPersisted ? (readCachedSnapshot(source.key) as Data | undefined) : undefined,
    failure: null,
  });
  let state = getInitialState();
  let failureCount = 0;
  let unsubscribe: (() => void) | null = null;
  const timers: Partial<Record<'idle' | 'retry' | 'outOfSync', ReturnType<typeof setTimeout>>> = {};

  function setState(nextState: LiveState<Data>): void {
    state = nextState;
    subscribers.forEach((onChange) => onChange());
  }

  /** Only the server's answer ends a failure; a restarted listener first repeats its cached data. */
  function handleSynced(): void {
    failureCount = 0;
    markOnline();
    if (state.failure) setState({ data: state.data, failure: null });
  }

  function restart(): void {
    clearTimeout(timers.retry);
    unsubscribe?.();
    unsubscribe = source.subscribe(firestore, {
      onData: (data) => {
        if (source.isPersisted) cacheSnapshot(source.key, data);
        setState({ data, failure: state.failure });
      },
      onSyncChange: (isSynced) => {
        clearTimeout(timers.outOfSync);
        if (isSynced) handleSynced();
        else timers.outOfSync = setTimeout(requestConnectionCheck, OUT_OF_SYNC_TIMEOUT_MS);
      },
      onError: (error) => {
        failureCount += 1;
        timers.retry = setTimeout(restart, getBackOffDelayMs(failureCount));
        setState({ data: state.data, failure: toFailure(error) });
      },
    });
  }

  function stop(): void {
    Object.values(timers).forEach(clearTimeout);
    unsubscribe?.();
    unsubscribe = null;
    state = getInitialState();
  }

  function subscribe(onChange: () => void): () => void {
    clearTimeout(timers.idle);
    subscribers.add(onChange);
    if (!unsubscribe) restart();
    return () => {
      subscribers.delete(onChange);
      if (subscribers.size === 0 && unsubscribe) timers.idle = setTimeout(stop, IDLE_TIMEOUT_MS);
    };
  }

  return { getState: () => state, subscribe, restart, stop };
}

/** One Firestore listener for each source key, shared by every screen that shows it. */
export function createListenerRegistry(client: FirebaseClient) {
  const listenerByKey = new Map<string, SharedListener<unknown> & { stop: () => void }>();
  return {
    getListener<Data>(source: Source<Data>): SharedListener<Data> {
      const listener = listenerByKey.get(source.key) ?? createSharedListener(client, source);
      listenerByKey.set(source.key, listener);
      return listener as SharedListener<Data>;
    },
    stopAll(): void {
      listenerByKey.forEach((listener) => listener.stop());
      listenerByKey.clear();
    },
  };
}

export type ListenerRegistry = ReturnType<typeof createListenerRegistry>;
