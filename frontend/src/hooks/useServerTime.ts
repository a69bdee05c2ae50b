import { DAY_MS, type EpochMs } from '@farelane/domain';
import { useCallback, useSyncExternalStore } from 'react';

import { getServerNow, useClockStore } from '../store/clockStore';

/** The server's time, rounded down to `intervalMs`. Use it in the smallest component that shows it. */
export function useServerNow(intervalMs: number): EpochMs {
  const subscribe = useCallback(
    (onChange: () => void) => subscribeToClock(onChange, (now) => intervalMs - (now % intervalMs)),
    [intervalMs],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(getServerNow() / intervalMs) * intervalMs,
  );
}

/** Renders once more, when the server's time reaches `time`. Null never passes. */
export function useHasPassed(time: EpochMs | null): boolean {
  const subscribe = useCallback(
    (onChange: () => void) =>
      // Timers overflow past 24 days, and a deadline can be 90 days away.
      subscribeToClock(onChange, (now) =>
        time !== null && now < time ? Math.min(time - now, DAY_MS) : DAY_MS,
      ),
    [time],
  );
  return useSyncExternalStore(subscribe, () => time !== null && getServerNow() >= time);
}

/** Calls `onChange` after each delay, and whenever the clock is set, as it is on each return to the app. */
function subscribeToClock(onChange: () => void, getDelayMs: (now: EpochMs) => number): () => void {
  let timer = setTimeout(handleTick, getDelayMs(getServerNow()));
  function handleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(handleTick, getDelayMs(getServerNow()));
    onChange();
  }
  const unsubscribe = useClockStore.subscribe(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
