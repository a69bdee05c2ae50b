import type { EpochMs } from '@farelane/domain';

interface TestClock {
  readonly now: EpochMs;
  advance(durationMs: number): void;
  set(time: EpochMs): void;
}

export function createTestClock(startTime: EpochMs): TestClock {
  let now = startTime;
  return {
    get now() {
      return now;
    },
    advance(durationMs) {
      now += durationMs;
    },
    set(time) {
      now = time;
    },
  };
}
